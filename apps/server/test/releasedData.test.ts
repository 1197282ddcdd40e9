import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Client } from 'pg';
import { dropDatabase } from '../dev/databaseAdmin';
import { listFriends } from './friends';
import { ManualClock } from './ManualClock';
import { playUntil } from './playMatch';
import { TestClient } from './TestClient';
import { createTestDatabase, startTestServer } from './testServer';

const DUMP_PATH = path.join(__dirname, 'fixtures/schema004.sql');

const clock = new ManualClock();
let databaseUrl;
let server;
let camille;
let luca;

async function signIn(deviceId) {
  const client = await TestClient.signIn(server, { deviceId });
  client.tableId = (await client.requestBody('GET', '/me/table')).table.id;
  return client;
}

beforeAll(async () => {
  databaseUrl = await createTestDatabase();
  const connection = new Client(databaseUrl);
  await connection.connect();
  await connection.query(await readFile(DUMP_PATH, 'utf8'));
  await connection.end();
  server = await startTestServer({ databaseUrl, services: { clock } });
  [camille, luca] = [await signIn('a'.repeat(64)), await signIn('b'.repeat(64))];
}, 60_000);

afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
});

describe('a database at migration 004', () => {
  test('keeps an account with its settings', async () => {
    expect(await camille.requestBody('GET', '/me')).toMatchObject({
      user: { displayName: 'Camille' },
      account: { email: 'camille@example.com' },
      settings: { fourColorDeck: true },
    });
  });

  test('keeps a friendship with its record', async () => {
    expect((await listFriends(camille)).friends).toMatchObject([
      { displayName: 'Luca', headToHead: { winCount: 1, lossCount: 0 } },
    ]);
  });

  test('lists its finished match in the history', async () => {
    expect((await luca.requestBody('GET', '/me/matches')).matches).toMatchObject([
      { gameId: 'briscola', outcome: 'loss', scores: [61, 59] },
    ]);
  });

  test('keeps the hand of a match in progress', async () => {
    expect((await camille.getMatch()).hand.zones).toEqual({ 'hand:0': ['10H', 'JS', '6S', 'QS'] });
  });

  test('plays on in a premium game that nobody has bought', async () => {
    await playUntil(clock, [camille, luca], (view) => view.roundPoints.length === 1);

    expect((await camille.getMatch()).view.phase).toBe('roundSummary');
  }, 30_000);
});
