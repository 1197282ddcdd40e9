import { Kysely, PostgresDialect } from 'kysely';
import { DatabaseError, Pool } from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../StartupError';
import type { Database, Schema } from './schema';

export const CONNECTION_TIMEOUT_MS = 5_000;
/** PostgreSQL then releases the row locks of a process that has frozen or lost its network. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // An `error` event without a listener ends the process. A client in use reports the same error
  // through its query, and the pool reports it for an idle client.
  pool.on('connect', (client) => client.on('error', () => undefined));
  pool.on('error', (error) => logger.warn({ reason: error.message }, 'Database connection lost'));
  return new Kysely<Schema>({ dialect: new PostgresDialect({ pool }) });
}

/** Describes a failure to connect to `databaseUrl`, without its password. */
export function createConnectionError(databaseUrl: string, cause: unknown): StartupError {
  const host = URL.parse(databaseUrl)?.host ?? 'an invalid address';
  const problem =
    cause instanceof DatabaseError
      ? `PostgreSQL at ${host} refused the request (${cause.message}). Set`
      : `Cannot connect to PostgreSQL at ${host}. Start it, or set`;
  return new StartupError(
    `${problem} DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
    { cause },
  );
}
