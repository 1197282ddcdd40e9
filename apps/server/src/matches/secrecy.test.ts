import { createRange, deriveShuffleKey, GAMES } from '@card-table/engine';
import { PATCH_PROTOCOL_VERSION } from '@card-table/protocol';
import { findLeakedCards } from '../../test/findLeakedCards';
import { addWaitingPlayer, approveLatestDisplay, requestDisplay } from '../../test/gameNight';
import { isFinished, playPendingMoves, playUntil } from '../../test/playMatch';
import { ServerFixture } from '../../test/ServerFixture';

/** A longer match is abandoned here, which reveals its record as well. */
const MAX_RECORDED_MOVE_COUNT = 120;
const GUEST_SEAT_INDEX = 1;
const NO_LEAKS = { playerCards: [], viewerCards: [], secrets: [] };

const server = new ServerFixture();

/** Connects a display and a waiting player. */
async function addViewers({ host, code }) {
  const display = await server.signIn();
  await requestDisplay(display, code);
  await approveLatestDisplay(host);
  await display.connect();
  return [display, await addWaitingPlayer(server, code)];
}

const listPayloads = (client) => [...client.socket.messages, ...client.responses];

async function recordMatch(gameId, maxMoveCount) {
  const table = await server.createLobby({ gameId, botLevel: 'easy' });
  const { host, guest } = table;
  // The guest receives patches, and the viewers whole views.
  await guest.connect(PATCH_PROTOCOL_VERSION);
  await host.post('start');
  const viewers = await addViewers(table);
  await host.sendNonce();
  await guest.sendNonce();
  for (const seq of [0, maxMoveCount / 2, maxMoveCount]) {
    await playUntil(server.clock, [host, guest], (view) => isFinished(view) || view.seq >= seq);
    await Promise.all(viewers.map((viewer) => viewer.getState()));
  }
  const { matchId } = await guest.getMatch();
  await server.receiveEvents();
  const playerPayloads = listPayloads(guest);
  const viewerPayloads = viewers.flatMap(listPayloads);
  await host.post('leave');
  await guest.post('leave');
  const { record } = await guest.requestBody('GET', `/matches/${matchId}`);
  return { playerPayloads, viewerPayloads, record };
}

function findSecrets(payloads, { config }) {
  const secrets = [config.seed, deriveShuffleKey(config.seed, config.nonces)];
  const recording = JSON.stringify(payloads);
  return secrets.filter((secret) => recording.includes(secret));
}

/** A viewer without a seat may receive only the cards that every seat has seen. */
function findLeaks({ playerPayloads, viewerPayloads, record }) {
  const seatIndexes = createRange(record.config.seatCount);
  return {
    playerCards: findLeakedCards(playerPayloads, record, GUEST_SEAT_INDEX),
    viewerCards: seatIndexes.flatMap((index) => findLeakedCards(viewerPayloads, record, index)),
    secrets: findSecrets([...playerPayloads, ...viewerPayloads], record),
  };
}

test.each(GAMES.map((game) => game.id))(
  'in %s, a player, a display and a waiting player receive no hidden card and no seed',
  async (gameId) => {
    const recording = await recordMatch(gameId, MAX_RECORDED_MOVE_COUNT);

    expect(findLeaks(recording)).toEqual(NO_LEAKS);
  },
);

test('no client receives a hidden card or the seed in a whole match of Hearts', async () => {
  const recording = await recordMatch('hearts', Infinity);

  expect(findLeaks(recording)).toEqual(NO_LEAKS);
});

test('a display and a waiting player each receive the deal and every move', async () => {
  const { viewerPayloads } = await recordMatch('hearts', 2);

  const stateEvents = viewerPayloads.filter((payload) => payload.type === 'state');

  expect(stateEvents.map((event) => event.seq)).toEqual([0, 1, 2, 0, 1, 2]);
});

test("the leak check reports a hand that is checked against another seat's knowledge", async () => {
  const { playerPayloads, record } = await recordMatch('hearts', 0);

  expect(new Set(findLeakedCards(playerPayloads, record, 0)).size).toBe(13);
});

test("a player's move sends no hand event to a seat whose private view is unchanged", async () => {
  const { host, guest } = await server.startMatch({ gameId: 'hearts' });

  await playPendingMoves([host]);

  await server.receiveEvents();
  expect(guest.socket.listMessages('hand').map((event) => event.seq)).toEqual([0]);
});
