import { createPublicView, hashSeed, replayMatch } from '@card-table/engine';
import { isFinished, playUntil } from '../../test/playMatch';
import { ServerFixture } from '../../test/ServerFixture';

const HOST_NONCE = 'a'.repeat(64);
const GUEST_NONCE = 'b'.repeat(64);

const server = new ServerFixture();

async function startCollectingNonces() {
  const table = await server.createLobby();
  await table.host.post('start');
  return table;
}

async function finishMatch() {
  const table = await server.startMatch();
  await playUntil(server.clock, [table.host, table.guest], isFinished);
  return { ...table, match: await table.host.getMatch() };
}

describe('nonce collection', () => {
  test('publishes the seed hash, then the nonces, then the deal', async () => {
    const { host, guest } = await server.createLobby();
    await server.receiveEvents();
    const startIndex = guest.socket.messages.length;

    await host.post('start');
    await host.sendNonce(HOST_NONCE);
    await guest.sendNonce(GUEST_NONCE);

    await server.receiveEvents();
    const seedHash = expect.stringMatching(/^[0-9a-f]{64}$/);
    expect(guest.socket.messages.slice(startIndex)).toMatchObject([
      { type: 'seat-update', table: { match: { seedHash, nonces: null } } },
      { type: 'seat-update', table: { match: { nonces: [HOST_NONCE, GUEST_NONCE] } } },
      { type: 'hand', seq: 0 },
      { type: 'move', seq: 0 },
      { type: 'state', seq: 0 },
      { type: 'pong' },
    ]);
  });

  test('waits for a missing nonce for under 3 s', async () => {
    const { host } = await startCollectingNonces();
    await host.sendNonce(HOST_NONCE);

    await server.advanceTime(2_999);

    expect((await host.getState()).match).toBeNull();
  });

  test('deals without a missing nonce after 3 s', async () => {
    const { host } = await startCollectingNonces();
    await host.sendNonce(HOST_NONCE);

    await server.advanceTime(3_000);

    expect(await host.getState()).toMatchObject({
      table: { match: { nonces: [HOST_NONCE, null] } },
      match: { seq: 0 },
    });
  });

  test('refuses a nonce after the deal', async () => {
    const { guest } = await startCollectingNonces();
    await server.advanceTime(3_000);

    expect((await guest.sendNonce()).body.error.code).toBe('nonceRejected');
  });

  test('refuses a second, different nonce from a seat', async () => {
    const { host } = await startCollectingNonces();
    await host.sendNonce(HOST_NONCE);

    expect((await host.sendNonce(GUEST_NONCE)).body.error.code).toBe('nonceRejected');
  });

  test('accepts a retry of the nonce that completed the collection', async () => {
    const { host, guest } = await startCollectingNonces();
    await host.sendNonce(HOST_NONCE);
    await guest.sendNonce(GUEST_NONCE);

    expect((await guest.sendNonce(GUEST_NONCE)).status).toBe(204);
  });

  test('continues after a restart', async () => {
    const { host } = await startCollectingNonces();
    await host.sendNonce(HOST_NONCE);

    await server.restart();
    await server.advanceTime(3_000);

    expect((await host.getState()).table.match.nonces).toEqual([HOST_NONCE, null]);
  });
});

describe('the match record', () => {
  test('is refused during the match', async () => {
    const { host } = await server.startMatch();
    const { matchId } = await host.getMatch();

    expect((await host.request('GET', `/matches/${matchId}`)).body.error.code).toBe(
      'matchInProgress',
    );
  });

  test('is refused to a player who left while the others play on', async () => {
    const { guest } = await server.startMatch();
    const { matchId } = await guest.getMatch();
    await guest.post('leave');

    expect((await guest.request('GET', `/matches/${matchId}`)).body.error.code).toBe(
      'matchInProgress',
    );
  });

  test('reveals the seed of the published hash', async () => {
    const { guest, match } = await finishMatch();

    const { record } = await guest.requestBody('GET', `/matches/${match.matchId}`);

    expect(hashSeed(record.config.seed)).toBe((await guest.getState()).table.match.seedHash);
  });

  test('replays to the final state', async () => {
    const { guest, match } = await finishMatch();

    const { record } = await guest.requestBody('GET', `/matches/${match.matchId}`);

    expect(createPublicView(replayMatch(record))).toEqual(match.view);
  });

  test('is available once the match is abandoned', async () => {
    const { host, guest } = await server.startMatch();
    const { matchId } = await host.getMatch();
    await guest.post('leave');
    await host.post('leave');

    expect((await guest.requestBody('GET', `/matches/${matchId}`)).status).toBe('abandoned');
  });

  test('is hidden from anyone who did not play', async () => {
    const { match } = await finishMatch();
    const outsider = await server.signIn();

    expect((await outsider.request('GET', `/matches/${match.matchId}`)).body.error.code).toBe(
      'matchNotFound',
    );
  });
});
