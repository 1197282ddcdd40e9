import { StartupError } from './StartupError';

const MIN_DISTINCT_CHARACTER_COUNT = 8;
const PLACEHOLDER = /secret|password|change.?me|example|placeholder|development/i;
const REPETITION = /^(.+)\1+$/s;

/** For production only: whoever can guess the secret can sign a token for any session. */
export function requireRandomSecret(sessionSecret: string): void {
  const isGuessable =
    new Set(sessionSecret).size < MIN_DISTINCT_CHARACTER_COUNT ||
    PLACEHOLDER.test(sessionSecret) ||
    REPETITION.test(sessionSecret);
  if (!isGuessable) return;
  throw new StartupError(
    'Invalid environment: "SESSION_SECRET" must be random. Generate it with: openssl rand -hex 32',
  );
}
