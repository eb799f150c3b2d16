export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, otherwise the text. */
  body: any;
}

type Send = (path: string, body?: unknown, headers?: Record<string, string>) => Promise<Answer>;

export interface Client {
  get(path: string, headers?: Record<string, string>): Promise<Answer>;
  post: Send;
  put: Send;
  patch: Send;
  delete: Send;
  /** The headers that it always sends. */
  headers: Record<string, string>;
}

/** Real HTTP. Bytes and forms are sent as they are, and any other body as JSON. Redirects are not followed. */
export function createClient(url: string, always: Record<string, string> = {}): Client {
  const send =
    (method: string): Send =>
    async (path, body, headers) => {
      const isJson = body !== undefined && !(body instanceof Uint8Array || body instanceof URLSearchParams);
      const response = await fetch(new URL(path, url), {
        method,
        redirect: 'manual',
        headers: { ...(isJson && { 'content-type': 'application/json' }), ...always, ...headers },
        body: isJson ? JSON.stringify(body) : (body as RequestInit['body']),
      });
      const text = await response.text();
      const parsed = text && response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text;
      return { status: response.status, headers: response.headers, body: parsed };
    };
  return {
    get: (path, headers) => send('GET')(path, undefined, headers),
    post: send('POST'),
    put: send('PUT'),
    patch: send('PATCH'),
    delete: send('DELETE'),
    headers: always,
  };
}

/** The body of a request that a test's set-up needs to succeed. */
export async function ok(request: Promise<Answer>): Promise<any> {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`Expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
}
