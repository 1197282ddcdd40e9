import {
  createEmail,
  createIncorrectCode,
  listDeliveries,
  readEmailedCode,
  requestCode,
} from '../../test/accounts';
import { isFinished, playUntil } from '../../test/playMatch';
import { ServerFixture } from '../../test/ServerFixture';

const server = new ServerFixture();

async function hasUserRow({ user }) {
  const rows = await server.database.selectFrom('users').select('id').execute();
  return rows.some((row) => row.id === user.id);
}

describe('DELETE /me', () => {
  test('deletes the guest who asks, and no other user', async () => {
    const { host, guest } = await server.createLobby();

    await guest.request('DELETE', '/me');

    expect([await hasUserRow(guest), await hasUserRow(host)]).toEqual([false, true]);
  });

  test("ends the sessions of an account's other devices", async () => {
    const email = createEmail();
    const phone = await server.signInAccount({}, email);
    const tablet = await server.signInAccount({}, email);
    await tablet.request('GET', '/me/table');

    await phone.request('DELETE', '/me');

    expect((await tablet.request('GET', '/me/table')).status).toBe(401);
  });

  test('frees the email for a new account', async () => {
    const email = createEmail();
    const client = await server.signInAccount({}, email);

    await client.request('DELETE', '/me');

    expect((await server.signInAccount({}, email)).user.id).not.toBe(client.user.id);
  });

  test('closes the table of a host who is alone', async () => {
    const [host, visitor] = [await server.signIn(), await server.signIn()];
    const code = await host.createTable({ gameId: 'war' });

    await host.requestBody('DELETE', '/me');

    expect((await visitor.join(code)).body.error.code).toBe('tableNotFound');
  });

  test('lets the other player finish the match, as host, against a bot', async () => {
    const { host, guest } = await server.startMatch();

    await host.requestBody('DELETE', '/me');
    await playUntil(server.clock, [guest], isFinished);

    expect((await guest.getState()).table).toMatchObject({
      hostId: guest.user.id,
      seats: [{ player: null, botLevel: 'easy' }, { player: guest.user }],
    });
  });
});

describe('the deletion page', () => {
  async function submitForm(path, fields, headers = {}) {
    const body = new URLSearchParams(fields);
    return (await fetch(server.url + path, { method: 'POST', body, headers })).text();
  }

  async function requestDeletionCode(email) {
    await submitForm('/account/delete', { email });
    return readEmailedCode(server.url, email);
  }

  function confirmDeletion(email, code) {
    return submitForm('/account/delete/confirm', { email, code });
  }

  test('deletes the account with the emailed code', async () => {
    const email = createEmail();
    const client = await server.signInAccount({}, email);

    const page = await confirmDeletion(email, await requestDeletionCode(email));

    expect(page).toContain('Account deleted');
    expect(await hasUserRow(client)).toBe(false);
  });

  test('keeps the account after an incorrect code', async () => {
    const email = createEmail();
    const client = await server.signInAccount({}, email);

    const page = await confirmDeletion(
      email,
      createIncorrectCode(await requestDeletionCode(email)),
    );

    expect(page).toContain('That code is not right');
    expect(await hasUserRow(client)).toBe(true);
  });

  test('does not accept a sign-in code', async () => {
    const email = createEmail();
    const client = await server.signInAccount({}, email);

    await confirmDeletion(email, await requestCode(client, email));

    expect(await hasUserRow(client)).toBe(true);
  });

  test('looks the same with and without an account until the code is entered', async () => {
    const email = createEmail();
    const expectedPage = await submitForm('/account/delete', { email });

    await server.signInAccount({}, email);

    expect(await submitForm('/account/delete', { email })).toBe(expectedPage);
  });

  test("sends the email in the browser's language", async () => {
    const email = createEmail();

    await submitForm(
      '/account/delete',
      { email },
      { 'Accept-Language': 'it-IT,it;q=0.9,en;q=0.8' },
    );

    expect((await listDeliveries(server.url, email))[0].subject).toContain('eliminare');
  });

  test('shows an invalid address again as text', async () => {
    const page = await submitForm('/account/delete', { email: '"><b>ana' });

    expect(page).toContain('value="&quot;&gt;&lt;b&gt;ana"');
  });
});
