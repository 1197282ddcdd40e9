import { ServerFixture } from '../../test/ServerFixture';

const server = new ServerFixture();

test('changing the name keeps the avatar', async () => {
  const client = await server.signIn({ avatarId: 'owl' });

  await client.request('PATCH', '/me', { displayName: '山田  太郎' });

  expect((await client.requestBody('GET', '/me')).user).toMatchObject({
    displayName: '山田 太郎',
    avatarId: 'owl',
  });
});

test.each([
  ['', 'nameTooShort'],
  ['A'.repeat(21), 'nameTooLong'],
  ['Ann\u0000', 'nameInvalid'],
  ['sh1t', 'nameNotAllowed'],
])('the name %j is refused with %s', async (displayName, expectedCode) => {
  const client = await server.signIn();

  expect((await client.request('PATCH', '/me', { displayName })).body.error.code).toBe(
    expectedCode,
  );
});

test("a new profile and its card back are published to the user's table", async () => {
  const { host, guest } = await server.createLobby();

  await guest.request('PATCH', '/me', { displayName: 'Luca', avatarId: 'owl' });

  await server.receiveEvents();
  expect(host.socket.listMessages('seat-update').at(-1).table.seats[1]).toMatchObject({
    player: { displayName: 'Luca', avatarId: 'owl' },
    cosmeticIds: { back: 'blue' },
  });
});
