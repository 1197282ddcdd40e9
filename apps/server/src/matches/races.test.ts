import { getCards, getHand, listPendingSeats } from '@card-table/engine';
import { playUntil, toMatchView } from '../../test/playMatch';
import { ServerFixture } from '../../test/ServerFixture';

const server = new ServerFixture();

const CHALLENGE_MOVE = { action: 'declare', cards: [] };

const getRound = async (client) => toMatchView(await client.getState()).round;

/** Plays until a race waits for both players. The clock then stands still, so no bot joins in. */
async function startRace(gameId) {
  const { host, guest } = await server.startMatch({ gameId });
  const isOpenToBoth = ({ prompt }) =>
    prompt?.kind === 'race' && [0, 1].every((seat) => listPendingSeats(prompt).includes(seat));
  await playUntil(server.clock, [host, guest], isOpenToBoth);
  return [host, guest];
}

/** Sends each client's move at once, as an answer to the same prompt. */
async function sendConcurrently(clients, moves) {
  const requests = await Promise.all(
    clients.map((client, index) => client.createMoveRequest(moves[index])),
  );
  return Promise.all(clients.map((client, index) => client.post('moves', requests[index])));
}

const listOutcomes = (responses) => responses.map(({ body }) => body.error?.code ?? 'accepted');

describe('two simultaneous Cheat challenges', () => {
  test('are one accepted and one stale', async () => {
    const clients = await startRace('cheat');

    const responses = await sendConcurrently(clients, [CHALLENGE_MOVE, CHALLENGE_MOVE]);

    expect(listOutcomes(responses).sort()).toEqual(['accepted', 'stalePrompt']);
  });

  test('reach the table as one call', async () => {
    const clients = await startRace('cheat');
    const { seq } = await clients[0].getMatch();

    await sendConcurrently(clients, [CHALLENGE_MOVE, CHALLENGE_MOVE]);

    await server.receiveEvents();
    const messages = clients[0].socket.listMessages('move').filter((message) => message.seq > seq);
    const events = messages.flatMap((message) => message.events);
    expect(events.filter((event) => event.kind === 'call')).toHaveLength(1);
  });
});

describe('two simultaneous Kems swaps', () => {
  /** Each player offers the first card of their hand for the centre card at their index. */
  async function raceSwaps(centerIndexes) {
    const clients = await startRace('kems');
    const roundsBefore = await Promise.all(clients.map(getRound));
    const moves = roundsBefore.map((round, seatIndex) => ({
      action: 'draw',
      cards: [getHand(round)[0]],
      targetCards: [getCards(round, 'center')[centerIndexes[seatIndex]]],
    }));
    const responses = await sendConcurrently(clients, moves);
    const roundsAfter = await Promise.all(clients.map(getRound));
    return { moves, responses, roundsBefore, roundsAfter };
  }

  test('for the same card give it to the first player', async () => {
    const { moves, responses, roundsAfter } = await raceSwaps([0, 0]);

    const firstIndex = listOutcomes(responses).indexOf('accepted');

    expect(getHand(roundsAfter[firstIndex])).toContain(moves[0].targetCards[0]);
  });

  test('for the same card tell the second player that it is taken', async () => {
    const { responses } = await raceSwaps([0, 0]);

    const errors = responses.flatMap(({ body }) => body.error ?? []);

    expect(errors).toEqual([{ code: 'illegalMove', params: { reason: { code: 'cardTaken' } } }]);
  });

  test('for the same card leave the second player’s hand as it was', async () => {
    const { responses, roundsBefore, roundsAfter } = await raceSwaps([0, 0]);

    const secondIndex = listOutcomes(responses).indexOf('illegalMove');

    expect(getHand(roundsAfter[secondIndex])).toEqual(getHand(roundsBefore[secondIndex]));
  });

  test('for different cards both succeed', async () => {
    const { moves, roundsAfter } = await raceSwaps([0, 1]);

    const lastCards = roundsAfter.map((round) => getHand(round).at(-1));

    expect(lastCards).toEqual(moves.map((move) => move.targetCards[0]));
  });
});
