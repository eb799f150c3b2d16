import pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from './database';

const RETRY_MS = 500;

interface Listener extends Pick<Database, 'listen'> {
  close(): Promise<void>;
}

/** One connection for every LISTEN, which comes back by itself when it is lost. */
export function createListener(connection: pg.ClientConfig, log: Logger): Listener {
  const subscriptions: { channel: string; onMessage(payload: string): void; onReconnect(): void }[] = [];
  let current: Promise<pg.Client> | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  const listenOn = (client: pg.Client, channel: string) =>
    client.query(`listen ${client.escapeIdentifier(channel)}`);

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client(connection);
    client.on('error', (err) => log.warn({ err }, 'notification connection lost'));
    client.on('notification', ({ channel, payload = '' }) => {
      for (const subscription of subscriptions)
        if (subscription.channel === channel) subscription.onMessage(payload);
    });
    await client.connect();
    client.once('end', reconnectSoon);
    return client;
  }

  async function resubscribe(): Promise<void> {
    current = connect();
    const client = await current;
    for (const { channel } of subscriptions) await listenOn(client, channel);
    for (const { onReconnect } of subscriptions) onReconnect();
  }

  function reconnectSoon(): void {
    clearTimeout(retry);
    if (!closed) retry = setTimeout(() => resubscribe().catch(reconnectSoon), RETRY_MS);
  }

  return {
    async listen(channel, onMessage, onReconnect) {
      subscriptions.push({ channel, onMessage, onReconnect });
      current ??= connect();
      await listenOn(await current, channel);
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await current?.then((client) => client.end()).catch(() => {});
    },
  };
}
