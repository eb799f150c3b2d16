export class ApiError extends Error {
  /** `code` is the server's, or else `offline` or `timeout`. The message is in the user's language. */
  constructor(
    readonly code: string,
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }

  /** The same request may work a moment later. */
  get isPassing(): boolean {
    return ['offline', 'timeout', 'unavailable'].includes(this.code);
  }
}
