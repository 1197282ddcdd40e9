import { HEARTBEAT_TIMEOUT_MS, MAX_WAITING_PLAYER_COUNT } from '@card-table/protocol';
import { signInWithEmail, createEmail } from '../../test/accounts';
import { blockPlayer } from '../../test/friends';
import {
  addWaitingPlayer,
  finishMatch,
  getTable,
  joinAndWait,
  takeOverSeat,
} from '../../test/gameNight';
import { isFinished, playUntil } from '../../test/playMatch';
import { ServerFixture } from '../../test/ServerFixture';

const server = new ServerFixture();

/** A bot holds seat 2. */
async function startMatchWithLatecomer(gameId = 'briscola') {
  const table = await server.startMatch({ gameId, seatCount: 3 });
  return { ...table, latecomer: await addWaitingPlayer(server, table.code) };
}

function listOutcomes(client) {
  const query = server.database.selectFrom('match_results').select(['outcome', 'score']);
  return query.where('user_id', '=', client.user.id).execute();
}

describe('a takeover', () => {
  test('waits for the host', async () => {
    const { latecomer } = await startMatchWithLatecomer();

    await latecomer.post('seat-request', { seatIndex: 2 });

    expect((await latecomer.getState()).seatIndex).toBeNull();
  });

  test("gives the latecomer the bot's seat and hand", async () => {
    const { host, latecomer } = await startMatchWithLatecomer('hearts');

    await takeOverSeat(host, latecomer, 2);

    const { table, match } = await latecomer.getState();
    expect([table.seats[2], Object.keys(match.hand.zones)]).toMatchObject([
      { player: latecomer.user, botLevel: null, isConnected: true },
      ['hand:2'],
    ]);
  });

  test('cannot be approved by another player', async () => {
    const { guest, latecomer } = await startMatchWithLatecomer();

    expect((await takeOverSeat(guest, latecomer, 2)).body.error.code).toBe('notHost');
  });

  test("of a player's seat is refused", async () => {
    const { latecomer } = await startMatchWithLatecomer();

    const { error } = (await latecomer.post('seat-request', { seatIndex: 1 })).body;

    expect(error.code).toBe('seatTaken');
  });

  test('that the host declined cannot be requested again', async () => {
    const { host, latecomer } = await startMatchWithLatecomer();
    await latecomer.post('seat-request', { seatIndex: 2 });
    await host.post(`waiting-players/${latecomer.user.id}/answer`, { isApproved: false });

    const { error } = (await latecomer.post('seat-request', { seatIndex: 2 })).body;

    expect(error.code).toBe('takeoverNotAllowed');
  });

  test('leads to a result and to the record of the match, without a nonce', async () => {
    const { host, guest, latecomer } = await startMatchWithLatecomer();
    await takeOverSeat(host, latecomer, 2);

    await playUntil(server.clock, [host, guest, latecomer], isFinished);

    const { matchId, view } = await latecomer.getMatch();
    const { record } = await latecomer.requestBody('GET', `/matches/${matchId}`);
    expect([await listOutcomes(latecomer), record.config.nonces]).toMatchObject([
      [{ score: view.scores[2] }],
      [expect.any(String), expect.any(String), null],
    ]);
  });

  test('of a seat that a player left keeps both forfeits', async () => {
    const { host, guest, latecomer } = await startMatchWithLatecomer();
    await guest.post('leave');
    await takeOverSeat(host, latecomer, 1);

    await latecomer.post('leave');

    const forfeit = { outcome: 'loss', score: null };
    expect([await listOutcomes(guest), await listOutcomes(latecomer)]).toEqual([
      [forfeit],
      [forfeit],
    ]);
  });
});

describe('a second hand of one match is refused', () => {
  async function requestSeatAgain(client, code, seatIndex) {
    await joinAndWait(client, code);
    return (await client.post('seat-request', { seatIndex })).body.error?.code;
  }

  test('to a player who left and came back', async () => {
    const { guest, code } = await startMatchWithLatecomer();
    await guest.post('leave');

    expect(await requestSeatAgain(guest, code, 2)).toBe('takeoverNotAllowed');
  });

  test('to a latecomer who left and came back', async () => {
    const { host, guest, latecomer, code } = await startMatchWithLatecomer();
    await takeOverSeat(host, latecomer, 2);
    await Promise.all([latecomer.post('leave'), guest.post('leave')]);

    expect(await requestSeatAgain(latecomer, code, 1)).toBe('takeoverNotAllowed');
  });

  test('to a player who left and signed in to an account', async () => {
    const { guest, code } = await startMatchWithLatecomer();
    const email = createEmail();
    await server.signInAccount({}, email);
    await guest.post('leave');

    const account = await signInWithEmail(guest, email);

    expect(await requestSeatAgain(account, code, 2)).toBe('takeoverNotAllowed');
  });
});

describe('a waiting player', () => {
  test('cannot move or pause', async () => {
    const { latecomer } = await startMatchWithLatecomer();

    const responses = [
      await latecomer.sendMove({ action: 'pass', cards: [] }),
      await latecomer.post('pause', { isPaused: true }),
    ];

    expect(responses.map(({ body }) => body.error.code)).toEqual(['notMember', 'notMember']);
  });

  test('gets a seat at a change of game', async () => {
    const { host, guest, latecomer } = await startMatchWithLatecomer();
    await playUntil(server.clock, [host, guest], isFinished);

    await host.post('game', { gameId: 'hearts' });

    expect((await latecomer.getState()).seatIndex).toBe(2);
  });

  test('leaves the list by opening another table', async () => {
    const { host, latecomer } = await startMatchWithLatecomer();

    await latecomer.createTable({ gameId: 'war' });

    expect((await getTable(host)).waitingPlayers).toEqual([]);
  });

  test('leaves the list when a quick match starts', async () => {
    const { host, latecomer } = await startMatchWithLatecomer();
    const opponent = await server.signIn();
    await opponent.request('POST', '/quick-match', { gameId: 'war' });

    await latecomer.request('POST', '/quick-match', { gameId: 'war' });

    expect((await getTable(host)).waitingPlayers).toEqual([]);
  });

  test('leaves the list by deleting their account', async () => {
    const { host, latecomer } = await startMatchWithLatecomer();

    await latecomer.request('DELETE', '/me');

    await host.socket.ping();
    expect(host.socket.listMessages('seat-update').at(-1).table.waitingPlayers).toEqual([]);
  });

  test('keeps their position after signing in to an account', async () => {
    const { host, latecomer } = await startMatchWithLatecomer();
    const email = createEmail();
    const account = await server.signInAccount({}, email);

    await signInWithEmail(latecomer, email);

    expect((await getTable(host)).waitingPlayers).toMatchObject([{ player: account.user }]);
  });

  test('is refused when the list is full', async () => {
    const { code } = await server.startMatch();
    for (let count = 0; count < MAX_WAITING_PLAYER_COUNT; count += 1) {
      await joinAndWait(await server.signIn(), code);
    }

    expect((await joinAndWait(await server.signIn(), code)).body.error.code).toBe('tableFull');
  });
});

describe('a disconnected waiting player', () => {
  /** A bot holds seat 2. */
  async function finishMatchWithAbsentPlayer() {
    const table = await finishMatch(server, { gameId: 'briscola', seatCount: 3 });
    const absentPlayer = await addWaitingPlayer(server, table.code);
    await server.disconnect(absentPlayer, table.host);
    return { ...table, absentPlayer };
  }

  test('is passed over for the next in the list', async () => {
    const { host, code } = await finishMatchWithAbsentPlayer();
    const nextPlayer = await addWaitingPlayer(server, code);

    await host.post('rematch');

    expect((await nextPlayer.getState()).seatIndex).toBe(2);
  });

  test('stays in the list through a rematch', async () => {
    const { host, absentPlayer } = await finishMatchWithAbsentPlayer();

    const { table } = (await host.post('rematch')).body;

    expect(table.waitingPlayers).toMatchObject([{ player: absentPlayer.user }]);
  });

  test("takes a lobby's free seat on returning", async () => {
    const { host, absentPlayer } = await finishMatchWithAbsentPlayer();
    await host.post('game', { gameId: 'hearts' });

    await absentPlayer.connect();

    expect((await absentPlayer.getState()).seatIndex).toBe(2);
  });

  test('is noticed even if no process reported the close of their socket', async () => {
    const { host, code } = await finishMatch(server);
    await joinAndWait(await server.signIn(), code);
    await server.database.updateTable('waiting_players').set({ is_connected: true }).execute();

    await server.advanceTime(2 * HEARTBEAT_TIMEOUT_MS);

    expect((await getTable(host)).waitingPlayers).toMatchObject([{ isConnected: false }]);
  });
});

describe('joining again', () => {
  const removeGuest = (host) => host.request('DELETE', `/tables/${host.tableId}/seats/1`);

  test('is refused to a player whom the host removed from the lobby', async () => {
    const { host, guest, code } = await server.createLobby();
    await removeGuest(host);

    expect((await guest.join(code)).body.error.code).toBe('joinNotAllowed');
  });

  test('is refused to a waiting player whom the host removed', async () => {
    const { host, latecomer, code } = await startMatchWithLatecomer();
    await host.request('DELETE', `/tables/${host.tableId}/waiting-players/${latecomer.user.id}`);

    expect((await joinAndWait(latecomer, code)).body.error.code).toBe('joinNotAllowed');
  });

  test('is refused to a player whom the host has blocked', async () => {
    const { host, guest, code } = await server.createLobby();
    await blockPlayer(host, guest);
    await guest.post('leave');

    expect((await guest.join(code)).body.error.code).toBe('joinNotAllowed');
  });

  test('works once the host lets the removed player back in', async () => {
    const { host, guest, code } = await server.createLobby();
    await removeGuest(host);

    await host.request('DELETE', `/tables/${host.tableId}/removed-players/${guest.user.id}`);

    expect((await guest.join(code)).status).toBe(200);
  });

  test('works for a player whom a bot replaced during a match', async () => {
    const { host, guest, code } = await server.startMatch();
    await server.disconnect(guest, host);
    await removeGuest(host);

    expect((await joinAndWait(guest, code)).status).toBe(200);
  });
});
