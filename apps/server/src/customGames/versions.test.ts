import { MAX_PENDING_GAME_COUNT } from '@card-table/protocol';
import { CommunityFixture, listOwnGames } from '../../test/CommunityFixture';
import {
  createDraft,
  editGame,
  playTestMatch,
  searchCommunity,
  sendDecision,
  sendSubmission,
  SHORT_RULES,
  submitGame,
} from '../../test/customGames';
import { isFinished, playUntil, toMatchView } from '../../test/playMatch';

const server = new CommunityFixture();

const EDITED_RULES = {
  ...SHORT_RULES,
  overrides: { ...SHORT_RULES.overrides, cardValues: { 7: 50 } },
};

function withdrawGame(author, { id, version }) {
  return author.requestBody('POST', `/me/games/${id}/withdraw`, { version });
}

function requestTable(host, game) {
  return host.request('POST', '/tables', { gameId: 'briscola', customGameId: game.id });
}

describe('a submission', () => {
  test('with a finished test match enters review', async () => {
    const { author, game } = await server.createDraft();

    expect((await submitGame(author, game)).status).toBe('pending');
  });

  test.each([
    [
      'that is unfinished',
      (match) => ({ ...match, moves: match.moves.slice(0, -1) }),
      'replayFailed',
    ],
    ['of another deal', (match) => ({ ...match, seed: '8'.repeat(64) }), 'replayFailed'],
    ['at an invalid seat count', (match) => ({ ...match, seatCount: 9 }), 'replayFailed'],
    ['of other rules', () => playTestMatch(EDITED_RULES), 'rulesChanged'],
  ])('is refused with a test match %s', async (_title, changeMatch, reason) => {
    const { author, game } = await server.createDraft();

    const { body } = await sendSubmission(author, game, changeMatch(playTestMatch(game.rules)));

    expect(body.error).toEqual({ code: 'testMatchRequired', params: { reason } });
  });

  test('is refused with the field that fails the word filter', async () => {
    const { author, game } = await server.createDraft({ tips: ['Lead low', 'Fuck the rest'] });

    const { body } = await sendSubmission(author, game);

    expect(body.error).toEqual({ code: 'textNotAllowed', params: { field: 'tips' } });
  });

  test('is refused for a premium base that the author lacks', async () => {
    const rules = { baseGameId: 'spades', options: {}, overrides: {} };
    const { author, game } = await server.createDraft({ rules });

    const { body } = await sendSubmission(author, game, playTestMatch(SHORT_RULES));

    expect(body.error.code).toBe('gameLocked');
  });

  test('is refused past the limit of games in review', async () => {
    const { author, game } = await server.createDraft();
    for (let index = 0; index < MAX_PENDING_GAME_COUNT; index += 1) {
      await submitGame(author, await createDraft(author));
    }

    expect((await sendSubmission(author, game)).body.error.code).toBe('reviewLimitReached');
  });
});

describe('a version', () => {
  test('stays published while its successor is in review', async () => {
    const { author, game } = await server.createPublishedGame();

    await submitGame(author, await editGame(author, game, { name: 'Luckier Sevens' }));

    expect(await searchCommunity(author)).toMatchObject([{ name: 'Lucky Sevens', version: 1 }]);
  });

  test('gives way to its approved successor', async () => {
    const { author, game } = await server.createPublishedGame();
    const update = await submitGame(author, await editGame(author, game, { name: 'Luckier' }));

    await sendDecision(server.moderator, update, 'approve');

    expect(await searchCommunity(author)).toMatchObject([{ name: 'Luckier', version: 2 }]);
  });

  test('is the latest again when an edit is undone', async () => {
    const { author, game } = await server.createPublishedGame();
    const draft = await editGame(author, game, { name: 'Luckier' });

    const reverted = await editGame(author, draft, { name: game.name });

    expect(reverted).toMatchObject({ status: 'published', version: 1 });
  });

  test('that a moderator saw cannot be swapped for other content', async () => {
    const { author, game } = await server.createPendingGame();
    await submitGame(author, await editGame(author, game, { name: 'Something else' }));

    const { body } = await sendDecision(server.moderator, game, 'approve');

    expect(body.error.code).toBe('gameStatusChanged');
  });

  test('that is withdrawn from the catalog becomes a draft', async () => {
    const { author, game } = await server.createPublishedGame();

    await withdrawGame(author, game);

    expect(await listOwnGames(author)).toMatchObject([{ status: 'draft', liveVersion: null }]);
  });

  test('stays published when its successor is withdrawn twice', async () => {
    const { author, game } = await server.createPublishedGame();
    const update = await submitGame(author, await editGame(author, game, { name: 'Luckier' }));

    await withdrawGame(author, update);
    await withdrawGame(author, update);

    expect(await listOwnGames(author)).toMatchObject([
      { name: 'Luckier', status: 'draft', liveVersion: { version: 1, status: 'published' } },
    ]);
  });
});

describe('a table', () => {
  async function startMatch(game) {
    const host = await server.signIn();
    await host.createTable({ gameId: 'briscola', customGameId: game.id });
    await host.post('bots', { botLevel: 'easy' });
    await host.post('start');
    await host.sendNonce();
    return host;
  }

  test('in progress keeps its version through an update and a restart', async () => {
    const { author, game } = await server.createPublishedGame();
    const host = await startMatch(game);
    const update = await submitGame(author, await editGame(author, game, { rules: EDITED_RULES }));
    await sendDecision(server.moderator, update, 'approve');
    await server.restart();

    await playUntil(server.clock, [host], isFinished);

    const state = await host.getState();
    const { record } = await host.requestBody('GET', `/matches/${state.match.matchId}`);
    expect(state.table.customGame.version).toBe(1);
    expect(record.config.rules.cardValues[7]).toBe(20);
  });

  test('in progress outlives its game and forgets a deleted author', async () => {
    const { author, game } = await server.createPublishedGame();
    const host = await startMatch(game);

    await author.requestBody('DELETE', '/me?removePublishedGames=true');

    const state = await host.getState();
    expect(state.table.customGame).toMatchObject({ name: 'Lucky Sevens', author: null });
    expect(toMatchView(state).phase).toBe('playing');
  });

  test('opens with its host’s own draft', async () => {
    const { author, game } = await server.createDraft();

    author.tableId = (await requestTable(author, game)).body.id;

    expect((await author.getState()).table.customGame.name).toBe('Lucky Sevens');
  });

  test('does not open with a draft that fails the word filter', async () => {
    const { author, game } = await server.createDraft({ name: 'Fuck this' });

    expect((await requestTable(author, game)).body.error.code).toBe('textNotAllowed');
  });

  test('does not open with another user’s unpublished game', async () => {
    const { game } = await server.createPendingGame();

    const { body } = await requestTable(await server.signIn(), game);

    expect(body.error.code).toBe('customGameNotFound');
  });

  test('of a community game needs the pass', async () => {
    const { game } = await server.createPublishedGame();

    expect((await requestTable(await server.signIn(), game)).body.error.code).toBe('passRequired');
  });
});
