import { serializeError } from './logging/redaction';
import { StartupError } from './StartupError';

export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : serializeError(error));
  process.exit(1);
}

/** Runs a server as this process: SIGINT or SIGTERM stops it, and a failed start exits with 1. */
export function runProcess(startServer: () => Promise<{ stop(): Promise<void> }>): void {
  // Node's own report prints every property of the error, such as a row that PostgreSQL quotes.
  process.on('uncaughtException', exitWithError);
  startServer()
    .then(async (server) => {
      await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
      await server.stop();
      process.exit(0);
    })
    .catch(exitWithError);
}
