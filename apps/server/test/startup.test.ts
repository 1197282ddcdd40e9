import { sql } from 'kysely';
import { pino } from 'pino';
import { dropDatabase } from '../dev/databaseAdmin';
import { createTestDatabase, startTestServer } from './testServer';
import { ExpoNotifier } from '../src/push/ExpoNotifier';

const SERVER_COUNT = 3;

jest.setTimeout(120_000);

test("servers that start together on an empty database migrate it and the job queue's schema", async () => {
  const databaseUrl = await createTestDatabase();
  const logger = pino({ level: 'silent' });
  const startServer = () => {
    // No push is sent, so nothing connects to this origin.
    const notifier = new ExpoNotifier({ origin: 'http://127.0.0.1', databaseUrl, logger });
    return startTestServer({ databaseUrl, services: { notifier } });
  };

  const servers = await Promise.all(Array.from({ length: SERVER_COUNT }, startServer));

  const query = sql`select from graphile_worker.jobs, users`.execute(servers[0].services.database);
  await expect(query).resolves.toMatchObject({ rows: [] });
  await Promise.all(servers.map((server) => server.stop()));
  await dropDatabase(databaseUrl);
});
