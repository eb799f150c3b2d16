/** What goes wrong for each recipient, so that tests which share a fake don't disturb each other. */
export interface Faults<Fault> {
  /** The next attempts meet these, one each. */
  next(recipient: string, ...faults: Fault[]): void;
  always(recipient: string, fault: Fault): void;
  take(recipient: string): Fault | undefined;
  attempts(recipient: string): number;
}

export function createFaults<Fault>(): Faults<Fault> {
  const queued = new Map<string, Fault[]>();
  const lasting = new Map<string, Fault>();
  const counts = new Map<string, number>();
  return {
    next: (recipient, ...faults) => void queued.set(recipient, faults),
    always: (recipient, fault) => void lasting.set(recipient, fault),
    take(recipient) {
      counts.set(recipient, (counts.get(recipient) ?? 0) + 1);
      return queued.get(recipient)?.shift() ?? lasting.get(recipient);
    },
    attempts: (recipient) => counts.get(recipient) ?? 0,
  };
}
