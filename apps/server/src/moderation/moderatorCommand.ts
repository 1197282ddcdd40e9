import { parseEmail, type Role } from '@card-table/protocol';
import { sql } from 'kysely';
import { pino } from 'pino';
import { createConnectionError, createDatabase } from '../database/connection';
import type { Database } from '../database/schema';
import { StartupError } from '../StartupError';
import { listActionLines } from './actionLog';
import { listModeratorEmails, setRole } from './roles';

const USAGE = 'Usage: moderator grant EMAIL | revoke EMAIL | list | log';

async function changeRole(
  database: Database,
  input: string | undefined,
  role: Role,
): Promise<string> {
  if (input === undefined) throw new StartupError(USAGE);
  const email = parseEmail(input);
  if (email === null) throw new StartupError(`${JSON.stringify(input)} is not an email address.`);
  if (await setRole(database, email, role, new Date())) return `${email} is now a ${role}.`;
  throw new StartupError(`No account has the email ${email}. Sign in with it in the app first.`);
}

async function runSubcommand(database: Database, [name, email]: string[]): Promise<string[]> {
  switch (name) {
    case 'grant':
      return [await changeRole(database, email, 'moderator')];
    case 'revoke':
      return [await changeRole(database, email, 'player')];
    case 'list':
      return listModeratorEmails(database);
    case 'log':
      return listActionLines(database);
    default:
      throw new StartupError(USAGE);
  }
}

/** Returns the lines to print. A `StartupError` explains a mistake in the arguments or the setup. */
export async function runModeratorCommand(
  databaseUrl: string | undefined,
  commandArguments: string[],
): Promise<string[]> {
  if (!databaseUrl) throw new StartupError('Set DATABASE_URL to the address of the database.');
  const database = createDatabase(databaseUrl, pino());
  try {
    await sql`select 1`.execute(database).catch((cause: unknown) => {
      throw createConnectionError(databaseUrl, cause);
    });
    return await runSubcommand(database, commandArguments);
  } finally {
    await database.destroy();
  }
}
