export interface EventStream {
  events: { id: string; data: any }[];
  /** Where a client would catch up from. */
  lastId: string | undefined;
  /** Resolves when the server ends the stream, or it is closed. */
  ended: Promise<void>;
  close(): void;
}

/** Opens /api/events and collects what arrives. */
export async function openEventStream(url: string, headers: Record<string, string>): Promise<EventStream> {
  const abort = new AbortController();
  const response = await fetch(`${url}/api/events`, { headers, signal: abort.signal });
  if (!response.ok || !response.body) throw new Error(`The stream answered ${response.status}`);
  const opened = Promise.withResolvers<void>();
  const text = response.body.pipeThrough(new TextDecoderStream());

  async function collect(): Promise<void> {
    let pending = '';
    for await (const chunk of text) {
      const blocks = (pending + chunk).split('\n\n');
      pending = blocks.pop() ?? '';
      for (const block of blocks) {
        stream.lastId = /^id: (.*)$/m.exec(block)?.[1] ?? stream.lastId;
        const data = /^data: (.*)$/m.exec(block)?.[1];
        if (data) stream.events.push({ id: stream.lastId ?? '', data: JSON.parse(data) });
        opened.resolve();
      }
    }
  }

  const stream: EventStream = {
    events: [],
    lastId: undefined,
    ended: collect().catch(() => {}),
    close: () => abort.abort(),
  };
  await Promise.race([opened.promise, stream.ended]);
  return stream;
}
