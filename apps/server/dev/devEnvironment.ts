import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

const ENV_FILE_PATH = path.join(__dirname, '../../../.env');

const DEFAULT_VARIABLES = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/card_table',
  SESSION_SECRET: 'development-only-session-secret-0000',
  // The dev services derive share links from each request instead.
  PUBLIC_URL: 'http://localhost',
  LOG_LEVEL: 'warn',
};

/** Returns the process environment, over the repository's .env file, over the defaults. */
export function readDevEnvironment(): NodeJS.ProcessEnv & typeof DEFAULT_VARIABLES {
  const fileVariables = existsSync(ENV_FILE_PATH)
    ? parseEnv(readFileSync(ENV_FILE_PATH, 'utf8'))
    : {};
  return { ...DEFAULT_VARIABLES, ...fileVariables, ...process.env };
}
