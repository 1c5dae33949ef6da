import pg from 'pg';
import { DEADLOCK_DETECTED } from './errorCodes.js';

const POOL_SIZE = 12;
const CONNECT_TIMEOUT_MS = 5000;
const KEEPALIVE_DELAY_MS = 10_000;
const MAX_TRANSACTION_ATTEMPTS = 3;
const SESSION_OPTIONS = [
  // JIT compilation costs more than any of this server's queries takes to run.
  '-c jit=off',
  // Frees the locks of a server process that lost its network in mid-transaction.
  '-c idle_in_transaction_session_timeout=60s',
];

// A birth date is a calendar date: parsing it into a Date would apply the server's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, text => text);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const toCamelCase = name => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

function createQueries(client) {
  async function queryRows({ text, values }) {
    const { fields, rows } = await client.query({ text, values, rowMode: 'array' });
    const names = fields.map(column => toCamelCase(column.name));
    return rows.map(row => Object.fromEntries(names.map((name, index) => [name, row[index]])));
  }

  return {
    queryRows,
    queryRow: async statement => (await queryRows(statement))[0],
    execute: async ({ text, values }) => (await client.query(text, values)).rowCount,
  };
}

/** Statements are `sql` template literals. Rows are returned with camelCase keys. */
export function createDatabase(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // Without keepalive, a query to an unreachable host never settles.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
    options: SESSION_OPTIONS.join(' '),
  });
  // An `error` event without a listener would end the process when PostgreSQL restarts.
  const logConnectionError = error => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  async function attemptTransaction(callback) {
    const client = await pool.connect();
    const transaction = { ...createQueries(client), transact: nested => nested(transaction) };
    try {
      await client.query('begin');
      const result = await callback(transaction);
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch(logConnectionError);
      throw error;
    } finally {
      client.release();
    }
  }

  /** Retries after a deadlock, so `callback` must be safe to repeat after a rollback. */
  async function transact(callback) {
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await attemptTransaction(callback);
      } catch (error) {
        if (error.code !== DEADLOCK_DETECTED || attemptCount === MAX_TRANSACTION_ATTEMPTS) {
          throw error;
        }
        logger.warn({ err: error }, 'Retrying a deadlocked transaction');
      }
    }
  }

  return { ...createQueries(pool), transact, pool };
}

/** Calls `callback` with services whose `db` is one transaction. A nested call joins it. */
export const runInTransaction = (services, callback) =>
  services.db.transact(db => callback({ ...services, db }));

/** Wraps a function of `(services, ...args)` so that each call runs in a transaction. */
export const withTransaction =
  operation =>
  (services, ...args) =>
    runInTransaction(services, transactionServices => operation(transactionServices, ...args));
