import { createRange } from '@card-table/engine';
import { MAX_HOUSE_RULE_SETS_PER_GAME } from '@card-table/protocol';
import { randomUUID } from 'node:crypto';
import { createEmail, signInWithEmail } from '../../test/accounts';
import { ServerFixture } from '../../test/ServerFixture';

const server = new ServerFixture();
const PATH = '/me/house-rule-sets';

function createSet(fields = {}) {
  const overrides = { matchLength: 50, noPassing: true };
  return { id: randomUUID(), gameId: 'hearts', name: 'Sunday rules', overrides, ...fields };
}

async function signInWithSet() {
  const [client, set] = [await server.signIn(), createSet()];
  await client.requestBody('POST', PATH, set);
  return { client, set };
}

async function listSets(client) {
  return (await client.requestBody('GET', PATH)).sets;
}

test('stores a set once when its request is repeated', async () => {
  const { client, set } = await signInWithSet();

  await client.requestBody('POST', PATH, set);

  expect(await listSets(client)).toEqual([set]);
});

test('normalizes the spaces of a new name', async () => {
  const { client, set } = await signInWithSet();

  await client.requestBody('PATCH', `${PATH}/${set.id}`, { name: '  Chez   Mamie ' });

  expect(await listSets(client)).toEqual([{ ...set, name: 'Chez Mamie' }]);
});

test('a rename does not restore a deleted set', async () => {
  const { client, set } = await signInWithSet();
  await client.requestBody('DELETE', `${PATH}/${set.id}`);

  await client.requestBody('PATCH', `${PATH}/${set.id}`, { name: 'Monday rules' });

  expect(await listSets(client)).toEqual([]);
});

test.each([
  ['PATCH', { name: 'Mine' }],
  ['DELETE', {}],
])('%s leaves the set of another user unchanged', async (method, body) => {
  const { client, set } = await signInWithSet();
  const otherClient = await server.signIn();

  await otherClient.requestBody(method, `${PATH}/${set.id}`, body);

  expect(await listSets(client)).toEqual([set]);
});

test.each([
  [{ gameId: 'chess' }, 'gameNotFound'],
  [{ overrides: { matchLength: 7 } }, 'invalidHouseRules'],
  [{ name: 'x'.repeat(31) }, 'invalidRequest'],
  [{ name: 'a\0b' }, 'invalidRequest'],
])('refuses %j with %s', async (fields, expectedCode) => {
  const client = await server.signIn();

  const response = await client.request('POST', PATH, createSet(fields));

  expect(response.body.error.code).toBe(expectedCode);
});

test('concurrent requests cannot exceed the limit for a game', async () => {
  const client = await server.signIn();

  await Promise.all(
    createRange(MAX_HOUSE_RULE_SETS_PER_GAME + 2).map(() =>
      client.request('POST', PATH, createSet()),
    ),
  );

  expect(await listSets(client)).toHaveLength(10);
});

test('an existing account inherits the sets of the guest who signs in', async () => {
  const email = createEmail();
  await server.signInAccount({}, email);
  const { client, set } = await signInWithSet();

  const account = await signInWithEmail(client, email);

  expect(await listSets(account)).toEqual([set]);
});

test('deleting a user deletes their sets', async () => {
  const { client, set } = await signInWithSet();

  await client.requestBody('DELETE', '/me');

  const query = server.database.selectFrom('house_rule_sets').selectAll().where('id', '=', set.id);
  expect(await query.execute()).toEqual([]);
});
