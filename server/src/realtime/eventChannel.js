import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import sql from 'sql-template-tag';

const CHANNEL = 'rifqa_events';
const RECONNECT_DELAY_MS = 500;
// The listener never writes, so only TCP keepalive detects a dead peer. Its default is two hours.
const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};
// A NOTIFY payload must be shorter than 8,000 bytes, header included.
const CHUNK_PATTERN = /.{1,7900}/g;

/**
 * Sends `{accountIds, event, data}` envelopes to the sockets of every server process. Without
 * `accountIds` an envelope goes to all sockets. Inside a transaction, PostgreSQL delivers them at
 * the commit and in commit order, so an event is never lost to a crash or sent for a rollback.
 */
export async function publishEvents({ db }, envelopes) {
  if (envelopes.length === 0) return;
  const chunks = Buffer.from(JSON.stringify(envelopes)).toString('base64').match(CHUNK_PATTERN);
  // PostgreSQL drops a payload that repeats within a transaction; the id makes each one unique.
  const batchId = randomUUID();
  const payloads = chunks.map((chunk, index) => `${batchId} ${chunks.length - index} ${chunk}`);
  await db.execute(
    sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) payload`,
  );
}

export const publishEvent = (services, accountId, event, data = {}) =>
  publishEvents(services, [{ accountIds: [accountId], event, data }]);

/** Receives published envelopes, and calls `onInterrupt` when some may have been missed. */
export async function listenForEvents({ settings, logger }, { onEnvelopes, onInterrupt }) {
  let activeClient = null;
  let isClosed = false;

  async function connect() {
    const client = new pg.Client({ connectionString: settings.databaseUrl, ...CONNECTION_OPTIONS });
    let encodedBatch = '';
    client.on('error', error => logger.warn({ err: error }, 'Event listener disconnected'));
    client.on('notification', ({ payload }) => {
      const [, remainingCount, chunk] = payload.split(' ');
      encodedBatch += chunk;
      if (remainingCount !== '1') return;
      const envelopes = JSON.parse(Buffer.from(encodedBatch, 'base64'));
      encodedBatch = '';
      onEnvelopes(envelopes);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    client.once('end', reconnect);
    activeClient = client;
    if (isClosed) await client.end();
  }

  async function reconnect() {
    activeClient = null;
    onInterrupt();
    while (!isClosed && !activeClient) {
      await connect().catch(() => delay(RECONNECT_DELAY_MS));
    }
  }

  await connect();
  return {
    isListening: () => activeClient !== null,
    async close() {
      isClosed = true;
      await activeClient?.end();
    },
  };
}
