import { createRandomValue, sendRequest } from '../../test/TestClient';
import { ServerFixture } from '../../test/ServerFixture';

const DAY_MS = 24 * 3_600_000;

const server = new ServerFixture();

function signIn(body) {
  return sendRequest(`${server.url}/auth/guest`, { method: 'POST', body });
}

test('a device id alone creates a guest with a generated profile', async () => {
  const { body } = await signIn({ deviceId: createRandomValue() });

  expect(body.user.displayName).toMatch(/^Guest \d{4}$/);
});

test('a new guest takes the profile that the app sends', async () => {
  const { body } = await signIn({
    deviceId: createRandomValue(),
    displayName: ' Inès ',
    avatarId: 'owl',
  });

  expect(body.user).toMatchObject({ displayName: 'Inès', avatarId: 'owl' });
});

test('concurrent sign-ins of one device give one guest', async () => {
  const deviceId = createRandomValue();

  const responses = await Promise.all([1, 2, 3].map(() => signIn({ deviceId })));

  const { user } = responses[0].body;
  expect(responses).toMatchObject([{ status: 200 }, { body: { user } }, { body: { user } }]);
});

test('the device id is not stored', async () => {
  const deviceId = createRandomValue();

  await signIn({ deviceId });

  const sessions = await server.database.selectFrom('sessions').selectAll().execute();
  expect(JSON.stringify(sessions)).not.toContain(deviceId);
});

test.each(['/me', '/me/table', '/tables/1/state', '/matches/1'])(
  '%s needs a token',
  async (path) => {
    expect(await sendRequest(server.url + path)).toEqual({
      status: 401,
      body: { error: { code: 'unauthorized', params: {} } },
    });
  },
);

test('a token signed with another secret is refused', async () => {
  const client = await server.signIn();

  await server.restart({ variables: { SESSION_SECRET: createRandomValue() } });

  expect((await client.request('GET', '/me')).status).toBe(401);
});

test('a token expires after 90 days', async () => {
  const client = await server.signIn();

  server.clock.skip(90 * DAY_MS);

  expect((await client.request('GET', '/me')).status).toBe(401);
});

test('a revoked session is refused once its cache entry has expired', async () => {
  const client = await server.signIn();
  await client.request('GET', '/me');

  await server.database.updateTable('sessions').set({ revoked_at: new Date() }).execute();
  server.clock.skip(30_001);

  expect((await client.request('GET', '/me')).status).toBe(401);
});
