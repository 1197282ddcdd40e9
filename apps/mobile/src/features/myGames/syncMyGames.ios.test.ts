import { createCustomRules } from '@card-table/engine';

import { ApiError } from '../../api/apiError';
import { clearMyGames, getLibrary, getWorkingCopies } from '../../state/myGames';
import { deleteGame, keepWorkingCopy, saveDraft } from './libraryActions';
import { listMyGames } from './myGame';
import { syncMyGames } from './syncMyGames';

beforeEach(clearMyGames);

function createContent(name) {
  return { name, notes: '', tips: [], rules: createCustomRules('hearts') };
}

/** Syncs with a server that stores every draft. `onFirstSave` runs while that request is open. */
async function runSync(onFirstSave = () => undefined) {
  const games = new Map();
  const saves = [];
  const request = async (method, path, body) => {
    if (method === 'GET') return { games: [...games.values()] };
    if (method === 'DELETE') return void games.delete(path.split('/').at(-1));
    if (saves.push(body) === 1) onFirstSave();
    const revision = (body.baseRevision ?? 0) + 1;
    games.set(body.id, { ...body, revision, status: 'draft', updatedAt: '' });
    return { game: games.get(body.id) };
  };
  await syncMyGames({ request }, { signal: new AbortController().signal, onRefusal: jest.fn() });
  return { saves, games };
}

function listGames() {
  return listMyGames(getLibrary(), getWorkingCopies());
}

test('a save during a request is sent next, based on the revision that it created', async () => {
  saveDraft('a', createContent('First'));

  const { saves } = await runSync(() => saveDraft('a', createContent('Second')));

  expect(saves.at(-1)).toMatchObject({ name: 'Second', baseRevision: 1 });
});

test('an unsaved edit is based on the revision that its draft created', async () => {
  saveDraft('a', createContent('First'));
  keepWorkingCopy('a', createContent('Second'));

  await runSync();

  expect(getWorkingCopies()).toMatchObject([{ baseRevision: 1, content: { name: 'Second' } }]);
});

test('a game deleted during its first save is deleted on the server', async () => {
  saveDraft('a', createContent('First'));

  const { games } = await runSync(() => deleteGame('a'));

  expect(games.size).toBe(0);
});

test('a refused draft stays on the device, and the next one is sent', async () => {
  saveDraft('a', createContent('Refused'));
  saveDraft('b', createContent('Accepted'));

  await runSync(() => {
    throw new ApiError('gameLimitReached');
  });

  expect(listGames()).toMatchObject([
    { id: 'a', isUnsent: true, refusal: { code: 'gameLimitReached' } },
    { id: 'b', isUnsent: false },
  ]);
});

test.each(['offline', 'internalError', 'rateLimited'])(
  'a draft waits for the next sync after the error %s',
  async (code) => {
    saveDraft('a', createContent('First'));

    const sync = runSync(() => {
      throw new ApiError(code);
    });

    await expect(sync).rejects.toThrow(code);
    expect(listGames()).toMatchObject([{ isUnsent: true, refusal: null }]);
  },
);
