import { deriveShuffleKey, GAMES } from '@card-table/engine';
import { findLeakedCards } from '../../test/findLeakedCards';
import { isFinished, playPendingMoves, playUntil } from '../../test/playMatch';
import { ServerFixture } from '../../test/ServerFixture';

/** A longer match is abandoned here, which reveals its record as well. */
const MAX_RECORDED_MOVE_COUNT = 120;

const server = new ServerFixture();

async function recordMatch(gameId, maxMoveCount) {
  const { host, guest } = await server.startMatch({ gameId });
  await playUntil(
    server.clock,
    [host, guest],
    (view) => isFinished(view) || view.seq >= maxMoveCount,
  );
  const { matchId } = await guest.getMatch();
  await server.receiveEvents();
  const payloads = [...guest.socket.messages, ...guest.responses];
  await host.post('leave');
  await guest.post('leave');
  const { record } = await guest.requestBody('GET', `/matches/${matchId}`);
  return { payloads, record };
}

function findSecrets(payloads, { config }) {
  const secrets = [config.seed, deriveShuffleKey(config.seed, config.nonces)];
  const recording = JSON.stringify(payloads);
  return secrets.filter((secret) => recording.includes(secret));
}

test.each(GAMES.map((game) => game.id))(
  'a client of %s receives no hidden card and no seed',
  async (gameId) => {
    const { payloads, record } = await recordMatch(gameId, MAX_RECORDED_MOVE_COUNT);

    expect([...findLeakedCards(payloads, record, 1), ...findSecrets(payloads, record)]).toEqual([]);
  },
);

test('a client receives no hidden card and no seed in a whole match of Hearts', async () => {
  const { payloads, record } = await recordMatch('hearts', Infinity);

  expect([...findLeakedCards(payloads, record, 1), ...findSecrets(payloads, record)]).toEqual([]);
});

test("the leak check reports a hand that is checked against another seat's knowledge", async () => {
  const { payloads, record } = await recordMatch('hearts', 0);

  expect(new Set(findLeakedCards(payloads, record, 0)).size).toBe(13);
});

test("a player's move sends no hand event to a seat whose private view is unchanged", async () => {
  const { host, guest } = await server.startMatch({ gameId: 'hearts' });

  await playPendingMoves([host]);

  await server.receiveEvents();
  expect(guest.socket.listMessages('hand').map((event) => event.seq)).toEqual([0]);
});
