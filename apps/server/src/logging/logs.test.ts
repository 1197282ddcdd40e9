import { sql } from 'kysely';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createEmail } from '../../test/accounts';
import { chooseEasyMove, playPendingMoves } from '../../test/playMatch';
import { ServerFixture } from '../../test/ServerFixture';
import { createRandomValue } from '../../test/TestClient';
import { createLogger } from './createLogger';

let output = '';
const logger = createLogger({ logLevel: 'debug' }, { write: (line) => (output += line) });
const server = new ServerFixture({ services: { logger } });

beforeEach(() => {
  output = '';
});

/** Makes PostgreSQL refuse every new row of `table` while `task` runs, quoting that row. */
async function runWithFailingInserts(table, task) {
  const alterTable = (action) => sql.raw(`alter table ${table} ${action}`).execute(server.database);
  await alterTable('add constraint always_fails check (false) not valid');
  await task();
  await alterTable('drop constraint always_fails');
}

test('a sign-in and a move log nothing', async () => {
  await server.signInAccount();
  const { host, guest } = await server.startMatch();

  await playPendingMoves([host, guest]);

  expect(output).toBe('');
});

test("a failed insert logs the constraint, but not the row's email", async () => {
  const [client, email] = [await server.signIn(), createEmail()];

  await runWithFailingInserts('email_codes', () => client.request('POST', '/auth/code', { email }));

  expect(JSON.parse(output).err).toMatchObject({ code: '23514', constraint: 'always_fails' });
  expect(output).not.toContain(email);
});

test("a failed move logs no card and not its player's token", async () => {
  const { host } = await server.startMatch({ gameId: 'hearts' });
  const move = chooseEasyMove(await host.getState());

  await runWithFailingInserts('moves', () => host.sendMove(move));

  expect(output).toContain('always_fails');
  expect(output).not.toMatch(new RegExp(`\\b(${move.cards.join('|')})\\b`));
  expect(output).not.toContain(host.token);
});

test('an SMTP refusal logs neither the recipient nor the code that it quotes', async () => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      const [subject] = /^Subject: .*$/m.exec(await text(stream));
      callback(new Error(`Spam for <${envelope.rcptTo[0].address.toUpperCase()}>: ${subject}`));
    },
  });
  const tcpServer = smtpServer.listen(0, '127.0.0.1');
  await once(tcpServer, 'listening');
  await server.restart({ variables: { SMTP_URL: `smtp://127.0.0.1:${tcpServer.address().port}` } });

  await (await server.signIn()).request('POST', '/auth/code', { email: createEmail() });

  smtpServer.close();
  expect(JSON.parse(output).reason).toMatch(/Spam for \[redacted\] Subject: \[redacted\] is your/);
});

test('a PostgreSQL message loses the value that it quotes', async () => {
  const error = await sql`select ${'Camille'}::uuid`
    .execute(server.database)
    .catch((cause) => cause);

  logger.error({ err: error }, 'Request failed');

  expect(JSON.parse(output).err.message).toBe('invalid input syntax for type uuid: [redacted]');
});

test.each([
  ['a session token', 'eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiIxIn0.c2lnbmF0dXJlLW9mLXRoZS10b2tlbg'],
  ['a push token', 'ExponentPushToken[phone]'],
  ['a seed', createRandomValue()],
  ['a table code', 'K7QM2X'],
  ['an email', 'camille@example.com'],
  ['a card', 'QS'],
  ['a password', 'postgres://app:hunter2@localhost/card_table'],
])('%s stays out of a message, a reason, an error and its cause', (_title, value) => {
  const error = new Error(`Bad ${value}`, { cause: new Error(`Bad\n${value}`) });

  logger.error({ err: Object.assign(error, { request: { value } }), reason: value }, value);

  expect(output).not.toContain(value);
});
