import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from '../dev/databaseAdmin';
import { readDevEnvironment } from '../dev/devEnvironment';
import { createDevServices } from '../dev/devServices';
import { parseConfig } from '../src/config';
import { createServer } from '../src/createServer';
import type { Services } from '../src/services';
import { FakeNotifier } from './fakeNotifier';
import { createModeratorMiddleware } from './moderatorMiddleware';
import { startTestMailbox } from './testMailbox';

const DATABASE_SUFFIX_BYTES = 6;
const TEST_PLAYOUT_BUDGET_SCALE = 0.01;
const UNREACHABLE_LIMIT = '1000000';

export interface TestServerOptions {
  /** Multiplies bot delays and animation time. Defaults to 0. */
  paceScale?: number;
  /** Multiplies the Hard bots' playout budgets. Defaults to 0.01. */
  playoutBudgetScale?: number;
  /** Environment variables, as in docs/deployment.md. By default no rate limit is reached. */
  variables?: Record<string, string>;
  /** Replaces services, such as the clock. */
  services?: Partial<Services>;
  /** An existing database to use. By default the server creates one and drops it on stop. */
  databaseUrl?: string;
}

export interface TestServer {
  url: string;
  services: Services;
  stop(): Promise<void>;
}

export async function createTestDatabase(): Promise<string> {
  const databaseName = `card_table_test_${randomBytes(DATABASE_SUFFIX_BYTES).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(readDevEnvironment().DATABASE_URL, databaseName);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

/** Starts the real server in this process, with the dev services, on a free port. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { paceScale = 0, playoutBudgetScale = TEST_PLAYOUT_BUDGET_SCALE } = options;
  const databaseUrl = options.databaseUrl ?? (await createTestDatabase());
  const mailbox = await startTestMailbox();
  const config = parseConfig({
    PORT: '0',
    DATABASE_URL: databaseUrl,
    SESSION_SECRET: 'session-secret-of-the-test-server',
    PUBLIC_URL: 'https://cardtable.example',
    SMTP_URL: mailbox.url,
    LOG_LEVEL: 'error',
    GUESTS_PER_HOUR: UNREACHABLE_LIMIT,
    CODES_PER_EMAIL_PER_HOUR: UNREACHABLE_LIMIT,
    CODES_PER_CLIENT_PER_HOUR: UNREACHABLE_LIMIT,
    FAILED_LOOKUPS_PER_MINUTE: UNREACHABLE_LIMIT,
    FRIEND_REQUESTS_PER_HOUR: UNREACHABLE_LIMIT,
    REPORTS_PER_HOUR: UNREACHABLE_LIMIT,
    INVITES_PER_HOUR: UNREACHABLE_LIMIT,
    QUICK_MATCH_POLLS_PER_MINUTE: UNREACHABLE_LIMIT,
    DRAFT_SAVES_PER_HOUR: UNREACHABLE_LIMIT,
    RULES_CHECKS_PER_HOUR: UNREACHABLE_LIMIT,
    SEARCHES_PER_MINUTE: UNREACHABLE_LIMIT,
    PROGRESS_SYNCS_PER_MINUTE: UNREACHABLE_LIMIT,
    EMOJIS_PER_MINUTE: UNREACHABLE_LIMIT,
    LIVE_MESSAGES_PER_MINUTE: UNREACHABLE_LIMIT,
    ...options.variables,
  });
  const services = createDevServices(config, playoutBudgetScale, {
    paceScale,
    notifier: new FakeNotifier(),
    getPublicUrl: () => config.publicUrl,
    ...options.services,
  });
  services.middleware.push(mailbox.middleware, createModeratorMiddleware(services.database));
  const server = await createServer(services);
  return {
    url: `http://127.0.0.1:${server.port}`,
    services,
    async stop() {
      await server.stop();
      await mailbox.stop();
      if (options.databaseUrl === undefined) await dropDatabase(databaseUrl);
    },
  };
}
