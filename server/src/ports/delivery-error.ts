import type { Reason } from '@careslot/core/delivery';

/** How a provider turned a message down. It carries nothing that the provider said, so it is safe to log. */
export class DeliveryError extends Error {
  constructor(
    readonly code: Reason,
    readonly temporary: boolean,
    readonly retryAfterMs = 0,
  ) {
    super(code);
  }
}

export const unreachable = (): DeliveryError => new DeliveryError('unreachable', true);
