import { createRange } from '@card-table/engine';
import { pino } from 'pino';
import {
  createEmail,
  createIncorrectCode,
  listDeliveries,
  readEmailedCode,
  requestCode,
} from '../../test/accounts';
import { ServerFixture } from '../../test/ServerFixture';
import { createRandomValue, sendRequest } from '../../test/TestClient';

const CODE_LIFETIME_MS = 600_000;

const server = new ServerFixture();

function post(path, body) {
  return sendRequest(server.url + path, { method: 'POST', body });
}

async function createCode() {
  const email = createEmail();
  return { email, code: await requestCode(await server.signIn(), email) };
}

function verifyConcurrently(request, attemptCount) {
  return Promise.all(createRange(attemptCount).map(() => post('/auth/verify', request)));
}

function guessIncorrectly({ email, code }, attemptCount) {
  return verifyConcurrently({ email, code: createIncorrectCode(code) }, attemptCount);
}

async function getErrorCode(request) {
  return (await post('/auth/verify', request)).body.error?.code;
}

describe('a code', () => {
  test('opens an account with a friend code', async () => {
    const request = await createCode();

    const { body } = await post('/auth/verify', request);

    expect(body.account).toEqual({
      email: request.email,
      friendCode: expect.stringMatching(/^[A-HJ-NP-Z2-9]{8}$/),
      role: 'player',
    });
  });

  test('is accepted as people type it', async () => {
    const { email, code } = await createCode();
    const request = { email: ` ${email.toUpperCase()} `, code: code.replace(/.../, '$& ') };

    expect((await post('/auth/verify', request)).status).toBe(200);
  });

  test('works until the end of its 10 minutes', async () => {
    const request = await createCode();

    server.clock.skip(CODE_LIFETIME_MS - 1);

    expect((await post('/auth/verify', request)).status).toBe(200);
  });

  test('expires after 10 minutes', async () => {
    const request = await createCode();

    server.clock.skip(CODE_LIFETIME_MS);

    expect(await getErrorCode(request)).toBe('codeExpired');
  });

  test('cannot be reused', async () => {
    const request = await createCode();

    await post('/auth/verify', request);

    expect(await getErrorCode(request)).toBe('codeExpired');
  });

  test('succeeds once among concurrent attempts', async () => {
    const responses = await verifyConcurrently(await createCode(), 5);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410, 410, 410, 410]);
  });

  test('works at the fifth attempt', async () => {
    const request = await createCode();

    await guessIncorrectly(request, 4);

    expect((await post('/auth/verify', request)).status).toBe(200);
  });

  test('fails at the sixth attempt', async () => {
    const request = await createCode();

    await guessIncorrectly(request, 5);

    expect(await getErrorCode(request)).toBe('codeExpired');
  });

  test('is compared with only 5 of 20 concurrent guesses', async () => {
    const responses = await guessIncorrectly(await createCode(), 20);

    const counts = responses.flatMap(({ body }) => body.error.params.remainingAttempts ?? []);
    expect(counts.sort()).toEqual([0, 1, 2, 3, 4]);
  });

  test('is replaced by a newer one, with new attempts', async () => {
    const request = await createCode();
    await guessIncorrectly(request, 5);

    const code = await requestCode(await server.signIn(), request.email);

    expect((await post('/auth/verify', { ...request, code })).status).toBe(200);
  });

  test('does not open another address', async () => {
    const { code } = await createCode();

    expect(await getErrorCode({ email: createEmail(), code })).toBe('codeExpired');
  });

  test('is stored under a hash that depends on the secret', async () => {
    const request = await createCode();

    await server.restart({ variables: { SESSION_SECRET: createRandomValue() } });

    expect(await getErrorCode(request)).toBe('codeIncorrect');
  });

  test('is deleted, with its address, after it expires', async () => {
    const { email } = await createCode();

    server.clock.skip(CODE_LIFETIME_MS);
    await server.clock.advance(0);

    const rows = await server.database.selectFrom('email_codes').select('email').execute();
    expect(rows).not.toContainEqual({ email });
  });
});

describe('a request for a code', () => {
  test('gets the same reply with and without an account', async () => {
    const email = createEmail();
    await server.signInAccount({}, email);

    expect(await post('/auth/code', { email })).toEqual(
      await post('/auth/code', { email: createEmail() }),
    );
  });

  test.each([
    ['en', 'Your sign-in code'],
    ['fr', 'Votre code de connexion'],
    ['it', 'Il tuo codice di accesso'],
    ['es', 'Tu código de acceso'],
    ['de', 'Dein Anmeldecode'],
  ])('in language %s delivers an email titled %j', async (language, expectedTitle) => {
    const email = createEmail();

    await post('/auth/code', { email, language });

    const [delivery] = await listDeliveries(server.url, email);
    expect(delivery.html).toContain(`${expectedTitle}</h1>`);
  });

  test('delivers the code in the subject, the text and the HTML', async () => {
    const { email } = await createCode();

    const [delivery] = await listDeliveries(server.url, email);

    const withCode = expect.stringContaining(await readEmailedCode(server.url, email));
    expect(delivery).toMatchObject({ subject: withCode, text: withCode, html: withCode });
  });

  test('is refused for a list of addresses', async () => {
    const { body } = await post('/auth/code', { email: 'ana@example.com, luca@example.com' });

    expect(body.error).toMatchObject({ code: 'invalidRequest', params: { field: 'email' } });
  });

  test.each([
    ['CODES_PER_EMAIL_PER_HOUR', 'ANA@example.com'],
    ['CODES_PER_CLIENT_PER_HOUR', 'luca@example.com'],
  ])('beyond %s says when to try again', async (variableName, secondEmail) => {
    await server.restart({ variables: { [variableName]: '1' } });
    await post('/auth/code', { email: 'ana@example.com' });

    const { body } = await post('/auth/code', { email: secondEmail });

    expect(body.error).toEqual({
      code: 'rateLimited',
      params: { retryAfterSeconds: expect.any(Number) },
    });
  });

  test('during an SMTP outage fails without using up the limit of the address', async () => {
    const mailer = { sendMail: () => Promise.reject(new Error('Connection refused')) };
    const variables = { CODES_PER_EMAIL_PER_HOUR: '1', LOG_LEVEL: 'silent' };
    await server.restart({ variables, services: { mailer } });
    await post('/auth/code', { email: 'ana@example.com' });

    const { body } = await post('/auth/code', { email: 'ana@example.com' });

    expect(body.error.code).toBe('mailUnavailable');
  });

  test('that the SMTP server refuses is logged without the address', async () => {
    const entries = [];
    const logger = pino({ level: 'error' }, { write: (entry) => entries.push(entry) });
    const refusal = Object.assign(new Error('550 <ana@example.com> is unknown'), {
      rejected: ['ana@example.com'],
    });
    await server.restart({
      services: { logger, mailer: { sendMail: () => Promise.reject(refusal) } },
    });

    await post('/auth/code', { email: 'ana@example.com' });

    expect(entries).toEqual([expect.not.stringContaining('ana@example.com')]);
  });
});
