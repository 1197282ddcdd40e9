import { COSMETICS } from '@card-table/progression';
import { signInWithEmail } from '../../test/accounts';
import { createTestMatch } from '../../../../packages/progression/test/events';
import { syncEvents } from '../../test/progress';
import { grantPass } from '../../test/purchases';
import { ServerFixture } from '../../test/ServerFixture';

const server = new ServerFixture();

const HOUR_MS = 3_600_000;

function equip(client, body) {
  return client.request('PATCH', '/me/cosmetics', body);
}

async function getEquipped(client) {
  return (await client.requestBody('GET', '/me/cosmetics')).equipped;
}

async function getHostDesigns(viewer) {
  return (await viewer.getState()).table.seats[0].cosmeticIds;
}

/** A first win earns the Harlequin back. */
function earnHarlequin(client) {
  return syncEvents(client, [createTestMatch('2030-01-01', { outcome: 'win' })]);
}

test('the cosmetics table holds the catalog', async () => {
  const rows = await server.database.selectFrom('cosmetics').selectAll().execute();

  expect(new Set(rows)).toEqual(
    new Set(COSMETICS.map(({ id, type, rarity }) => ({ id, type, rarity }))),
  );
});

test('anyone can equip a starter design', async () => {
  const guest = await server.signIn();

  await equip(guest, { back: 'purple', mat: 'wine' });

  expect(await getEquipped(guest)).toEqual({ back: 'purple', face: null, mat: 'wine' });
});

test('a change replaces only the types that it names', async () => {
  const guest = await server.signIn();
  await equip(guest, { back: 'purple', face: 'classic', mat: 'wine' });

  await equip(guest, { back: 'blue', mat: null });

  expect(await getEquipped(guest)).toEqual({ back: 'blue', face: 'classic', mat: null });
});

test('a design that is not earned is refused', async () => {
  const { status, body } = await equip(await server.signInAccount(), { back: 'foil' });

  expect([status, body.error]).toEqual([
    403,
    { code: 'cosmeticLocked', params: { cosmeticId: 'back:foil' } },
  ]);
});

test('a refused request keeps the earlier choices', async () => {
  const guest = await server.signIn();
  await equip(guest, { back: 'purple' });

  await equip(guest, { back: 'blue', face: 'midnight' });

  expect(await getEquipped(guest)).toEqual({ back: 'purple', face: null, mat: null });
});

test.each([[{ back: 'midnight' }], [{ earnedIds: ['back:unknown'] }], [{}]])(
  'the body %j is invalid',
  async (body) => {
    expect((await equip(await server.signIn(), body)).body.error.code).toBe('invalidRequest');
  },
);

test('the end of the pass unequips only what was not earned', async () => {
  const account = await server.signInAccount();
  await earnHarlequin(account);
  await grantPass(account, server.clock.now() + HOUR_MS);
  await account.requestBody('PATCH', '/me/cosmetics', { back: 'harlequin', face: 'midnight' });

  server.clock.skip(HOUR_MS);

  expect(await getEquipped(account)).toEqual({ back: 'harlequin', face: null, mat: null });
});

test('an account cannot declare a design as earned', async () => {
  const response = await equip(await server.signInAccount(), {
    back: 'foil',
    earnedIds: ['back:foil'],
  });

  expect(response.body.error.code).toBe('cosmeticLocked');
});

test('what a guest declared does not carry into the account', async () => {
  const guest = await server.signIn();
  await guest.requestBody('PATCH', '/me/cosmetics', { back: 'foil', earnedIds: ['back:foil'] });

  const account = await signInWithEmail(guest);

  expect((await getEquipped(account)).back).toBeNull();
});

test("a guest's choice returns once the new account has synced what earned it", async () => {
  const guest = await server.signIn();
  await equip(guest, { back: 'harlequin', earnedIds: ['back:harlequin'] });
  const account = await signInWithEmail(guest);

  await earnHarlequin(account);

  expect((await getEquipped(account)).back).toBe('harlequin');
});

describe('at a table', () => {
  async function createLobbyWithHostPass() {
    const host = await server.signIn({ avatarId: 'owl' });
    const guest = await server.signIn();
    await grantPass(host, server.clock.now() + HOUR_MS);
    await equip(host, { back: 'foil', face: 'midnight', mat: 'walnut' });
    await guest.join(await host.createTable({ gameId: 'war' }));
    return { host, guest };
  }

  test("the other players get a player's back and faces, and not the mat", async () => {
    const { host, guest } = await createLobbyWithHostPass();

    await host.post('start');

    expect(await getHostDesigns(guest)).toEqual({ back: 'foil', face: 'midnight' });
  });

  test('a match that starts after the pass has ended shows the defaults', async () => {
    const { host, guest } = await createLobbyWithHostPass();
    server.clock.skip(HOUR_MS);

    await host.post('start');

    expect(await getHostDesigns(guest)).toEqual({ back: 'blue' });
  });

  test('a profile change during a match keeps the designs', async () => {
    const { host, guest } = await createLobbyWithHostPass();
    await host.post('start');

    await host.requestBody('PATCH', '/me', { avatarId: 'fox' });

    expect(await getHostDesigns(guest)).toEqual({ back: 'foil', face: 'midnight' });
  });

  test("a guest's earned design shows as soon as it is equipped", async () => {
    const { host, guest } = await server.startMatch();

    await equip(host, { back: 'waves', earnedIds: ['back:waves'] });

    expect(await getHostDesigns(guest)).toEqual({ back: 'waves' });
  });
});
