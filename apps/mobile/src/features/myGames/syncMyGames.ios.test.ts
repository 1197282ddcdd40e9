import { createCustomRules } from '@card-table/engine';

import { ApiError } from '../../api/apiError';
import { clearMyGames, getLibrary, getWorkingCopies } from '../../state/myGames';
import { deleteGame, keepWorkingCopy, saveDraft } from './libraryActions';
import { listMyGames } from './myGame';
import { syncMyGames } from './syncMyGames';

const serverGames = new Map();

beforeEach(() => {
  clearMyGames();
  serverGames.clear();
});

function createContent(name) {
  return { name, notes: '', tips: [], rules: createCustomRules('hearts') };
}

function saveOnServer({ id, baseRevision, ...content }) {
  const storedRevision = serverGames.get(id)?.revision ?? null;
  if (baseRevision !== storedRevision) throw new ApiError('draftConflict');
  const revision = (storedRevision ?? 0) + 1;
  serverGames.set(id, { ...content, id, revision, status: 'draft', updatedAt: '' });
  return { game: serverGames.get(id) };
}

/** `handleFirstSave` replaces the server's handling of the first save request. */
function runSync(handleFirstSave = saveOnServer) {
  const handleSave = jest.fn(saveOnServer).mockImplementationOnce(handleFirstSave);
  async function request(method, path, body) {
    if (method === 'GET') return { games: [...serverGames.values()] };
    if (method === 'POST') return handleSave(body);
    serverGames.delete(path.split('/').at(-1));
  }
  const options = { signal: new AbortController().signal, onRefusal: jest.fn() };
  return syncMyGames({ createGuardedRequester: () => request }, options);
}

function syncWithActionDuringSave(runAction) {
  return runSync((body) => {
    runAction();
    return saveOnServer(body);
  });
}

function syncWithSaveError(code) {
  return runSync(() => Promise.reject(new ApiError(code)));
}

function syncWithLostReply() {
  const sync = runSync((body) => {
    saveOnServer(body);
    throw new ApiError('offline');
  });
  return sync.catch(() => undefined);
}

function listGames() {
  return listMyGames(getLibrary(), getWorkingCopies());
}

test('a save during a request is sent next', async () => {
  saveDraft('a', createContent('First'));

  await syncWithActionDuringSave(() => saveDraft('a', createContent('Second')));

  expect(serverGames.get('a')).toMatchObject({ name: 'Second', revision: 2 });
});

test('an unsaved edit is based on the revision that its draft created', async () => {
  saveDraft('a', createContent('First'));
  keepWorkingCopy('a', createContent('Second'));

  await runSync();

  expect(getWorkingCopies()).toMatchObject([{ baseRevision: 1, content: { name: 'Second' } }]);
});

test('a game deleted during its first save is deleted on the server', async () => {
  saveDraft('a', createContent('First'));

  await syncWithActionDuringSave(() => deleteGame('a'));

  expect(serverGames.size).toBe(0);
});

test('a refused draft stays on the device, and the next one is sent', async () => {
  saveDraft('a', createContent('Refused'));
  saveDraft('b', createContent('Accepted'));

  await syncWithSaveError('gameLimitReached');

  expect(listGames()).toMatchObject([
    { id: 'a', isUnsent: true, refusal: { code: 'gameLimitReached' } },
    { id: 'b', isUnsent: false },
  ]);
});

test.each(['offline', 'internalError', 'rateLimited', 'unauthorized'])(
  'a draft waits for the next sync after the error %s',
  async (code) => {
    saveDraft('a', createContent('First'));

    await expect(syncWithSaveError(code)).rejects.toThrow(code);

    expect(listGames()).toMatchObject([{ isUnsent: true, refusal: null }]);
  },
);

describe('after a save whose reply was lost', () => {
  beforeEach(() => {
    saveDraft('a', createContent('First'));
    return syncWithLostReply();
  });

  test('later saves reach the server without a conflict', async () => {
    saveDraft('a', createContent('Second'));
    saveDraft('a', createContent('Third'));

    await runSync();

    expect(serverGames.get('a').name).toBe('Third');
  });

  test("a later save still conflicts with another device's edit", async () => {
    saveDraft('a', createContent('Second'));
    saveOnServer({ id: 'a', baseRevision: 1, ...createContent('From the tablet') });

    await runSync();

    expect(listGames()).toMatchObject([{ refusal: { code: 'draftConflict' } }]);
  });
});
