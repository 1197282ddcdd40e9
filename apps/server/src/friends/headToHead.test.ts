import { getGame } from '@card-table/engine';
import { listFriends, makeFriends, sendFriendRequest } from '../../test/friends';
import { chooseEasyMove, isFinished, playUntil } from '../../test/playMatch';
import { ServerFixture } from '../../test/ServerFixture';
import { findPairWinner } from './headToHead';

const server = new ServerFixture();

const NEW_RECORD = { winCount: 0, lossCount: 0, streak: 0 };

describe('findPairWinner', () => {
  const highestWins = { winningScore: 'highest', targetScore: 100, roundCount: null };
  const leader = { userId: 'leader', sideIndex: 0, score: 60, hasLeft: false };
  const trailer = { userId: 'trailer', sideIndex: 1, score: 40, hasLeft: false };

  test('picks the higher score', () => {
    expect(findPairWinner(highestWins, trailer, leader)).toBe(leader);
  });

  test('picks the lower score where the lowest wins', () => {
    expect(findPairWinner({ ...highestWins, winningScore: 'lowest' }, leader, trailer)).toBe(
      trailer,
    );
  });

  test('picks nobody in a tie', () => {
    expect(findPairWinner(highestWins, leader, { ...trailer, score: leader.score })).toBeNull();
  });

  test('picks the player who stayed, whatever the scores', () => {
    expect(findPairWinner(highestWins, { ...leader, hasLeft: true }, trailer)).toBe(trailer);
  });

  test('picks nobody when both left', () => {
    const [first, second] = [leader, trailer].map((player) => ({ ...player, hasLeft: true }));

    expect(findPairWinner(highestWins, first, second)).toBeNull();
  });
});

async function createFriends() {
  const [first, second] = await Promise.all([server.signInAccount(), server.signInAccount()]);
  await makeFriends(first, second);
  return [first, second];
}

async function startMatch(host, guest, { gameId = 'war', guestSeatIndex = 1 } = {}) {
  const houseRules = { matchLength: getGame(gameId).optionValues.matchLength[0] };
  await guest.join(await host.createTable({ gameId, houseRules }));
  if (guestSeatIndex !== 1) {
    await host.post('seats/swap', { firstSeatIndex: 1, secondSeatIndex: guestSeatIndex });
  }
  await host.post('bots', { botLevel: 'easy' });
  await host.post('start');
  await host.sendNonce();
  await guest.sendNonce();
}

async function winByForfeit(winner, loser, options) {
  await startMatch(winner, loser, options);
  await loser.post('leave');
  await playUntil(server.clock, [winner], isFinished);
}

async function getRecord(client) {
  return (await listFriends(client)).friends[0].headToHead;
}

/** Plays for both clients until the match ends, and returns the final move's sender and body. */
async function playToFinalMove(clients) {
  for (;;) {
    for (const client of clients) {
      const move = chooseEasyMove(await client.getState());
      if (!move) continue;
      const request = await client.createMoveRequest(move);
      await client.post('moves', request);
      if ((await client.getMatch()).view.phase === 'finished') return { client, request };
    }
  }
}

test('a match counts once for the higher score, even if its final move is sent again', async () => {
  const [host, guest] = await createFriends();
  await startMatch(host, guest);
  const { client, request } = await playToFinalMove([host, guest]);

  await Promise.all([client.post('moves', request), client.post('moves', request)]);

  const [hostScore, guestScore] = (await host.getMatch()).view.scores;
  expect(await getRecord(host)).toMatchObject({
    winCount: Number(hostScore > guestScore),
    lossCount: Number(hostScore < guestScore),
  });
});

test('consecutive wins make a streak, which each side sees as its own', async () => {
  const [first, second] = await createFriends();

  await winByForfeit(second, first);
  await winByForfeit(second, first);

  expect(await getRecord(second)).toEqual({ winCount: 2, lossCount: 0, streak: 2 });
  expect(await getRecord(first)).toEqual({ winCount: 0, lossCount: 2, streak: -2 });
});

test('a loss ends the streak', async () => {
  const [first, second] = await createFriends();
  await winByForfeit(first, second);

  await winByForfeit(second, first);

  expect(await getRecord(first)).toEqual({ winCount: 1, lossCount: 1, streak: -1 });
});

test('a changed record is announced on the socket', async () => {
  const [winner, loser] = await createFriends();
  await winner.openSocket();

  await winByForfeit(winner, loser);
  await server.receiveEvents();

  expect(winner.socket.listMessages('friends-changed')).toHaveLength(1);
});

test('a match played as partners does not count', async () => {
  const [host, partner] = await createFriends();

  await winByForfeit(host, partner, { gameId: 'euchre', guestSeatIndex: 2 });

  expect(await getRecord(host)).toEqual(NEW_RECORD);
});

test('a match played before the request was accepted does not count', async () => {
  const [first, second] = await Promise.all([server.signInAccount(), server.signInAccount()]);
  await sendFriendRequest(first, second);

  await winByForfeit(first, second);
  await makeFriends(first, second);

  expect(await getRecord(first)).toEqual(NEW_RECORD);
});
