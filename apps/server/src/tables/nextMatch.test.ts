import { createCustomRules } from '@card-table/engine';
import { QUICK_MATCH_BOT_DELAY_MS } from '@card-table/protocol';
import { randomUUID } from 'node:crypto';
import { addWaitingPlayer, finishMatch, getTable, requestDisplay } from '../../test/gameNight';
import { isFinished, playUntil } from '../../test/playMatch';
import { grantGame, grantPass } from '../../test/purchases';
import { ServerFixture } from '../../test/ServerFixture';

const server = new ServerFixture();

const listOccupants = (table) => table.seats.map((seat) => seat.player?.id ?? seat.botLevel);

async function saveCustomGame(author, { id = randomUUID(), baseRevision = null, name }) {
  const rules = { ...createCustomRules('hearts'), overrides: { direction: 'counterClockwise' } };
  const body = { id, baseRevision, name, notes: '', tips: [], rules };
  return (await author.requestBody('POST', '/me/games', body)).game;
}

describe('a change of game', () => {
  test('after a match keeps the code and the seats, and opens the lobby', async () => {
    const { host, guest, code } = await finishMatch(server);

    await host.post('game', { gameId: 'hearts', seatCount: 4, houseRuleSetName: 'Sunday rules' });

    const { table, match } = await guest.getState();
    expect({ ...table, occupants: listOccupants(table), match }).toMatchObject({
      code,
      status: 'lobby',
      gameId: 'hearts',
      houseRuleSetName: 'Sunday rules',
      occupants: [host.user.id, guest.user.id, null, null],
      match: null,
    });
  });

  test('to fewer seats drops bots and no player', async () => {
    const { host, guest } = await server.createLobby({ gameId: 'hearts', botLevel: 'easy' });
    await host.post('seats/swap', { firstSeatIndex: 1, secondSeatIndex: 3 });

    const { table } = (await host.post('game', { gameId: 'war', seatCount: 2 })).body;

    expect(listOccupants(table)).toEqual([host.user.id, guest.user.id]);
  });

  test('is refused when the game has too few seats for the players', async () => {
    const { host, code } = await server.createLobby({ gameId: 'hearts' });
    await (await server.signIn()).join(code);

    const { error } = (await host.post('game', { gameId: 'ginRummy' })).body;

    expect(error).toEqual({ code: 'tooManyPlayers', params: { playerCount: 3, seatCounts: [2] } });
  });

  test('is refused during a match', async () => {
    const { host } = await server.startMatch();

    expect((await host.post('game', { gameId: 'hearts' })).body.error.code).toBe('matchInProgress');
  });

  test("is the host's alone", async () => {
    const { guest } = await server.createLobby();

    expect((await guest.post('game', { gameId: 'hearts' })).body.error.code).toBe('notHost');
  });

  test('to a custom game keeps the chosen version through later edits', async () => {
    const { host, guest } = await server.createLobby();
    const { id, revision } = await saveCustomGame(host, { name: 'Backward Hearts' });
    await host.post('game', { gameId: 'hearts', customGameId: id });

    await saveCustomGame(host, { id, baseRevision: revision, name: 'Renamed Hearts' });

    expect((await getTable(guest)).customGame.name).toBe('Backward Hearts');
  });

  test('to a custom game deals the next match under its rules', async () => {
    const { host } = await server.createLobby();
    const { id } = await saveCustomGame(host, { name: 'Backward Hearts' });
    await host.post('game', { gameId: 'hearts', customGameId: id });

    const { table } = (await host.post('start', { botLevel: 'easy' })).body;

    const query = server.database.selectFrom('matches').select('rules');
    const { rules } = await query.where('id', '=', table.match.id).executeTakeFirst();
    expect(rules.direction).toBe('counterClockwise');
  });
});

describe('entitlements', () => {
  test.each([
    [{ gameId: 'spades' }, 'gameLocked'],
    [{ gameId: 'president', seatCount: 7 }, 'passRequired'],
  ])('refuse a change of game to %j with %s', async (request, expectedCode) => {
    const { host } = await server.createLobby();

    expect((await host.post('game', request)).body.error.code).toBe(expectedCode);
  });

  test('allow a change to a game that the host has bought', async () => {
    const { host } = await server.createLobby();
    await grantGame(host, 'spades');

    expect((await host.post('game', { gameId: 'spades' })).body.table.gameId).toBe('spades');
  });

  test('are checked again at the next change of game', async () => {
    const { host } = await server.createLobby();
    await grantPass(host, server.clock.now() + 1_000);
    await host.requestBody('POST', `/tables/${host.tableId}/game`, { gameId: 'spades' });
    await server.advanceTime(1_000);

    expect((await host.post('game', { gameId: 'euchre' })).body.error.code).toBe('gameLocked');
  });

  test('of a new host are checked at the next start', async () => {
    const { host, guest } = await server.createLobby({ gameId: 'spades' });
    await host.post('leave');

    expect((await guest.post('start', { botLevel: 'easy' })).body.error.code).toBe('gameLocked');
  });
});

describe('a rematch', () => {
  test('can drop the seat of a player who left', async () => {
    const { host, guest } = await finishMatch(server, { gameId: 'briscola', seatCount: 3 });
    await guest.post('leave');

    const { table } = (await host.post('rematch', { dropsVacatedSeats: true })).body;

    expect(listOccupants(table)).toEqual([host.user.id, 'easy']);
  });

  test("cannot drop seats below the game's minimum", async () => {
    const { host, guest } = await finishMatch(server);
    await guest.post('leave');

    const { error } = (await host.post('rematch', { dropsVacatedSeats: true })).body;

    expect(error.code).toBe('invalidSeatCount');
  });

  test('takes back a player who left the finished table', async () => {
    const { guest, code } = await finishMatch(server);
    await guest.post('leave');

    await guest.join(code);

    expect((await guest.getState()).seatIndex).toBe(1);
  });

  test.each([
    ["gives a bot's seat", 3],
    ['adds a seat', 2],
  ])('%s for a waiting player', async (_title, seatCount) => {
    const { host, guest, code } = await finishMatch(server, { gameId: 'briscola', seatCount });
    const latecomer = await addWaitingPlayer(server, code);

    const { table } = (await host.post('rematch')).body;

    expect(listOccupants(table)).toEqual([host.user.id, guest.user.id, latecomer.user.id]);
  });
});

test('the tally adds up the wins of every match at the table', async () => {
  const { host, guest } = await finishMatch(server);
  const winningSides = [(await host.getMatch()).view.winningSideIndexes];
  await host.post('rematch');
  await server.advanceTime(3_000);
  await playUntil(server.clock, [host, guest], isFinished);
  winningSides.push((await host.getMatch()).view.winningSideIndexes);

  await server.receiveEvents();

  const { tally } = guest.socket.listMessages('seat-update').at(-1).table;
  const countWins = (side) => winningSides.filter((sides) => sides.join() === side).length;
  expect(tally).toEqual({
    matchCount: 2,
    entries: expect.arrayContaining([
      { player: host.user, winCount: countWins('0') },
      { player: guest.user, winCount: countWins('1') },
    ]),
  });
});

test('shuffling turns two opponents into partners', async () => {
  const { host } = await server.createLobby({ gameId: 'belote', seatCount: 4, botLevel: 'easy' });

  const { table } = (await host.post('seats/shuffle')).body;

  const playerSeats = table.seats.filter((seat) => seat.player !== null);
  expect(playerSeats[1].index - playerSeats[0].index).toBe(2);
});

test('a quick match table offers no pause, display or waiting list', async () => {
  const [player, visitor] = await Promise.all([server.signIn(), server.signIn()]);
  while (!player.tableId) {
    player.tableId = (await player.requestBody('POST', '/quick-match', { gameId: 'war' })).tableId;
    await server.clock.advance(QUICK_MATCH_BOT_DELAY_MS / 4);
  }
  const { code } = await getTable(player);

  const responses = [
    await player.post('pause', { isPaused: true }),
    await player.post('game', { gameId: 'hearts' }),
    await requestDisplay(visitor, code),
    await visitor.request('POST', '/tables/join', { code, canWait: true }),
  ];

  expect(responses.map(({ body }) => body.error.code)).toEqual([
    'notPrivateTable',
    'notPrivateTable',
    'notPrivateTable',
    'matchInProgress',
  ]);
});
