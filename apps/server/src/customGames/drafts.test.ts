import { MAX_OWN_GAME_COUNT } from '@card-table/protocol';
import { sql } from 'kysely';
import { createEmail, readEmailedCode, signInWithEmail } from '../../test/accounts';
import { CommunityFixture, listOwnGames } from '../../test/CommunityFixture';
import {
  createDraft,
  editGame,
  publishGame,
  searchCommunity,
  sendDraft,
  SHORT_RULES,
} from '../../test/customGames';

const server = new CommunityFixture();

describe('a draft', () => {
  test('is stored with its text normalized', async () => {
    const { author } = await server.createDraft({
      name: ' Lucky\u0000  Sevens ',
      tips: [' ', 'Hi'],
    });

    expect(await listOwnGames(author)).toMatchObject([
      { name: 'Lucky Sevens', tips: ['Hi'], status: 'draft', version: 1, rules: SHORT_RULES },
    ]);
  });

  test('is unchanged by a repeated save', async () => {
    const { author, game } = await server.createDraft();

    const { body } = await sendDraft(author, { id: game.id });

    expect(body.game).toEqual(game);
  });

  test('is not overwritten by an edit of an older revision', async () => {
    const { author, game } = await server.createDraft();
    await editGame(author, game, { name: 'From the phone' });

    const { body } = await sendDraft(author, { id: game.id, baseRevision: game.revision });

    expect(body.error.code).toBe('draftConflict');
  });

  test('is not overwritten by another user', async () => {
    const { game } = await server.createDraft();
    const fields = { id: game.id, baseRevision: game.revision, name: 'Taken over' };

    const { body } = await sendDraft(await server.signIn(), fields);

    expect(body.error.code).toBe('draftConflict');
  });

  test('is not deleted by another user', async () => {
    const { author, game } = await server.createDraft();

    await (await server.signIn()).request('DELETE', `/me/games/${game.id}`);

    expect(await listOwnGames(author)).toHaveLength(1);
  });

  test('is deleted by its author, also twice', async () => {
    const { author, game } = await server.createDraft();
    await author.requestBody('DELETE', `/me/games/${game.id}`);

    await author.requestBody('DELETE', `/me/games/${game.id}`);

    expect(await listOwnGames(author)).toEqual([]);
  });

  test('is refused with the field whose text is too long', async () => {
    const { body } = await sendDraft(await server.signIn(), { name: 'x'.repeat(41) });

    expect(body.error).toEqual({
      code: 'invalidGameText',
      params: { field: 'name', problem: 'tooLong', limit: 40 },
    });
  });

  test('is refused past the limit of games', async () => {
    const author = await server.signIn();
    await sql`
      insert into custom_games (id, author_id, updated_at)
      select gen_random_uuid(), ${author.user.id}, now() from generate_series(1, ${MAX_OWN_GAME_COUNT})
    `.execute(server.database);

    expect((await sendDraft(author)).body.error.code).toBe('gameLimitReached');
  });

  test('follows a guest into an existing account', async () => {
    const email = createEmail();
    const account = await server.signInAccount({}, email);
    const { author: guest, game } = await server.createDraft();

    await signInWithEmail(guest, email);

    expect(await listOwnGames(account)).toMatchObject([{ id: game.id, author: account.user }]);
  });
});

describe('deleting an author', () => {
  test('leaves the published game up without an author', async () => {
    const { author, game } = await server.createPublishedGame();

    await author.requestBody('DELETE', '/me');

    expect(await searchCommunity(server.moderator)).toMatchObject([{ id: game.id, author: null }]);
  });

  test('erases the drafts, including that of a published game', async () => {
    const { author, game } = await server.createPublishedGame();
    await editGame(author, game, { name: 'Next version' });
    await createDraft(author, { name: 'Another game' });

    await author.requestBody('DELETE', '/me');

    const rows = await server.database
      .selectFrom('custom_games')
      .leftJoin('game_defs', 'game_id', 'id')
      .select('name')
      .execute();
    expect(rows).toEqual([{ name: 'Lucky Sevens' }]);
  });

  test('removes the published game on request', async () => {
    const { author } = await server.createPublishedGame();

    await author.requestBody('DELETE', '/me?removePublishedGames=true');

    expect(await searchCommunity(server.moderator)).toEqual([]);
  });

  test.each([
    [{}, 1],
    [{ removePublishedGames: 'true' }, 0],
  ])('on the web page with %j leaves %i games', async (fields, expectedCount) => {
    const email = createEmail();
    await publishGame(await server.signInAccount({}, email), server.moderator);
    const postForm = (path, form) =>
      fetch(server.url + path, { method: 'POST', body: new URLSearchParams(form) });
    await postForm('/account/delete', { email });
    const code = await readEmailedCode(server.url, email);

    const response = await postForm('/account/delete/confirm', { email, code, ...fields });

    expect(await response.text()).toContain('Account deleted');
    expect(await searchCommunity(server.moderator)).toHaveLength(expectedCount);
  });
});
