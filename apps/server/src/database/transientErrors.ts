import { DatabaseError } from 'pg';

/** Connection exceptions, too many connections, a shutdown or start, a deadlock, and a standby. */
const TRANSIENT_SQLSTATE = /^(08...|53300|57P0[123]|40P01|25006)$/;

const NETWORK_ERROR_CODES: unknown[] = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];

/** pg raises these without a code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Returns true when PostgreSQL is unreachable or overloaded, so that a retry may succeed. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof DatabaseError) return TRANSIENT_SQLSTATE.test(error.code ?? '');
  if (typeof error !== 'object' || error === null) return false;
  if ('code' in error) return NETWORK_ERROR_CODES.includes(error.code);
  return error instanceof Error && CONNECTION_ERROR_MESSAGE.test(error.message);
}
