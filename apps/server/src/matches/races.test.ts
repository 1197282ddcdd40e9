import { createRange, getCards, getHand } from '@card-table/engine';
import { playUntil, toMatchView } from '../../test/playMatch';
import { ServerFixture } from '../../test/ServerFixture';

const CHALLENGE_MOVE = { action: 'declare', cards: [] };

const server = new ServerFixture();

/** Plays to the first race, and returns the clients that it waits for. */
async function startRace(request) {
  const clients = await Promise.all(createRange(request.seatCount).map(() => server.signIn()));
  const [host, ...guests] = clients;
  const code = await host.createTable(request);
  for (const guest of guests) await guest.join(code);
  await Promise.all(clients.map((client) => client.connect()));
  await host.post('start');
  await Promise.all(clients.map((client) => client.sendNonce()));
  await playUntil(server.clock, clients, (view) => view.prompt.kind === 'race');
  const { prompt } = (await host.getMatch()).view;
  return prompt.seatIndexes.map((seatIndex) => clients[seatIndex]);
}

function startKemsRace() {
  return startRace({ gameId: 'kems', seatCount: 4, houseRules: { realLifeSignals: true } });
}

async function createSwapMove(client, centerIndex) {
  const { round } = toMatchView(await client.getState());
  return {
    action: 'draw',
    cards: [getHand(round)[0]],
    targetCards: [getCards(round, 'center')[centerIndex]],
  };
}

/** Sends every client's move at once, and returns the sorted outcomes. */
async function sendConcurrently(clients, createMove) {
  const requests = await Promise.all(
    clients.map(async (client, index) => client.createMoveRequest(await createMove(client, index))),
  );
  const responses = await Promise.all(
    clients.map((client, index) => client.post('moves', requests[index])),
  );
  return responses
    .map(({ body: { error } }) => error?.params.reason?.code ?? error?.code ?? 'applied')
    .sort();
}

test('concurrent Kems swaps of different cards all apply', async () => {
  const clients = await startKemsRace();

  expect(await sendConcurrently(clients, createSwapMove)).toEqual([
    'applied',
    'applied',
    'applied',
    'applied',
  ]);
});

test('concurrent Kems swaps of one card give it to one player', async () => {
  const clients = await startKemsRace();

  const outcomes = await sendConcurrently(clients, (client) => createSwapMove(client, 0));

  expect(outcomes).toEqual(['applied', 'cardTaken', 'cardTaken', 'cardTaken']);
});

test('concurrent Cheat challenges at a table of ten resolve once', async () => {
  const clients = await startRace({ gameId: 'cheat', seatCount: 10 });

  const outcomes = await sendConcurrently(clients, () => CHALLENGE_MOVE);

  expect(outcomes).toEqual(['applied', ...Array(8).fill('stalePrompt')]);
});

test('a race expires with a pass for each pending seat, also with the turn timer off', async () => {
  const [client] = await startRace({ gameId: 'cheat', seatCount: 4, turnTimeoutSeconds: null });

  await server.advanceTime(5_000);

  expect(await client.getMatch()).toMatchObject({ seq: 4, view: { prompt: { kind: 'turn' } } });
});

test('an expired race marks nobody idle', async () => {
  const [client] = await startRace({ gameId: 'cheat', seatCount: 4 });

  await server.advanceTime(5_000);

  expect((await client.getState()).table.seats.filter((seat) => seat.isIdle)).toEqual([]);
});
