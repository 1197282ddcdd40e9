import { once } from 'node:events';
import { createServer } from 'node:net';
import { createDatabaseIfMissing } from './databaseAdmin';
import { readDevEnvironment } from './devEnvironment';

const ADVICE = 'DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.';

test('an unreachable database gives one line on what to set', async () => {
  const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const host = `127.0.0.1:${listener.address().port}`;

  const creation = createDatabaseIfMissing(`postgres://user:secret@${host}/card_table`).finally(
    () => listener.close(),
  );

  await expect(creation).rejects.toMatchObject({
    message: `Cannot connect to PostgreSQL at ${host}. Start it, or set ${ADVICE}`,
  });
});

test('a refused login gives one line with the reason', async () => {
  const url = new URL(readDevEnvironment().DATABASE_URL);
  url.username = 'unknown_test_role';

  await expect(createDatabaseIfMissing(url.href)).rejects.toThrow(
    /^PostgreSQL at \S+ refused the request \(.*unknown_test_role.*\)\. Set DATABASE_URL .*$/,
  );
});
