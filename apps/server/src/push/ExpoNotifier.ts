import { Expo } from 'expo-server-sdk';
import { Logger as WorkerLogger, run, type Runner } from 'graphile-worker';
import type { Logger } from 'pino';
import { Pool } from 'undici';
import { createExpoTasks, MAX_ATTEMPTS } from './expoTasks';
import type { Notifier, PushMessage, UnregisteredTokenListener } from './notifier';

export const EXPO_ORIGIN = 'https://exp.host';

const DEFAULT_TIMEOUT_MS = 10_000;
const CONCURRENT_JOB_COUNT = 4;
const LOG_LEVELS = { error: 'warn', warning: 'warn', info: 'debug', debug: 'debug' } as const;

interface ExpoNotifierOptions {
  /** Every request goes to this origin. */
  origin: string;
  accessToken?: string;
  databaseUrl: string;
  logger: Logger;
  /** For the connection, the response headers and the response body, each. */
  timeoutMs?: number;
}

/** Sends through Expo's push service, from a job queue in PostgreSQL that survives a restart. */
export class ExpoNotifier implements Notifier {
  private readonly httpAgent: Pool;
  private runner: Runner | null = null;

  constructor(private readonly options: ExpoNotifierOptions) {
    const { origin, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
    // The SDK sets no timeout of its own.
    this.httpAgent = new Pool(origin, {
      connectTimeout: timeoutMs,
      headersTimeout: timeoutMs,
      bodyTimeout: timeoutMs,
    });
  }

  async start(onUnregisteredToken: UnregisteredTokenListener): Promise<void> {
    const { accessToken, databaseUrl, logger } = this.options;
    const expo = new Expo({ accessToken, httpAgent: this.httpAgent });
    this.runner = await run({
      connectionString: databaseUrl,
      concurrency: CONCURRENT_JOB_COUNT,
      noHandleSignals: true,
      parsedCronItems: [],
      logger: new WorkerLogger(() => (level, message) => logger[LOG_LEVELS[level]](message)),
      taskList: createExpoTasks(expo, logger, onUnregisteredToken),
    });
  }

  async send(message: PushMessage): Promise<void> {
    if (!this.runner) throw new Error('ExpoNotifier.send was called before start');
    await this.runner.addJob('sendPush', message, { maxAttempts: MAX_ATTEMPTS });
  }

  async stop(): Promise<void> {
    await this.runner?.stop();
    await this.httpAgent.close();
  }
}
