import { createCustomRules } from '@card-table/engine';

import { createMemoryStorage } from '../../test/testServices';
import {
  clearMyGames,
  getLibrary,
  getWorkingCopies,
  libraryStore,
  setWorkingCopies,
  updateLibrary,
} from './myGames';
import { restoreEdits, retainedEditsStore, retainEdits } from './retainedEdits';
import { enqueueWrite, writeQueue } from './writeQueue';

const FRIEND_CODE = 'K7QM2XAB';

let storage;

function createEdit(id) {
  const content = { name: 'Night Hearts', notes: '', tips: [], rules: createCustomRules('hearts') };
  return { id, content, baseRevision: 3, updatedAt: '2027-01-01T00:00:00.000Z' };
}

function throwError(error) {
  throw error;
}

async function revokeSessionAndRelaunch() {
  retainEdits(FRIEND_CODE);
  writeQueue.writes = [];
  clearMyGames();
  // valtio notifies the subscriber that writes to storage in a microtask.
  await Promise.resolve();
  await retainedEditsStore.hydrate(storage, throwError);
}

beforeEach(() => {
  clearMyGames();
  storage = createMemoryStorage();
  return retainedEditsStore.hydrate(storage, throwError);
});

test("restores a working copy beside the guest's", async () => {
  setWorkingCopies([createEdit('account')]);
  await revokeSessionAndRelaunch();
  setWorkingCopies([createEdit('guest')]);

  restoreEdits(FRIEND_CODE);

  expect(getWorkingCopies()).toEqual([createEdit('guest'), createEdit('account')]);
});

test('restores the queued write of a house-rule set', async () => {
  const write = { method: 'POST', path: '/me/house-rule-sets', body: { name: 'Sunday rules' } };
  enqueueWrite(write);
  await revokeSessionAndRelaunch();

  restoreEdits(FRIEND_CODE);

  expect(writeQueue.writes).toMatchObject([write]);
});

test('restores a deletion only once', async () => {
  updateLibrary({ deletedIds: ['deleted'] });
  await revokeSessionAndRelaunch();

  restoreEdits(FRIEND_CODE);
  restoreEdits(FRIEND_CODE);

  expect(getLibrary().deletedIds).toEqual(['deleted']);
});

test('restores nothing to another account', async () => {
  setWorkingCopies([createEdit('account')]);
  await revokeSessionAndRelaunch();

  restoreEdits('ZZZZ2222');

  expect(getWorkingCopies()).toEqual([]);
});

test('restores a draft that version 1.1.0 stored', async () => {
  const draft = { ...createEdit('account'), refusal: null };
  const library = { serverGames: null, unsentDrafts: [draft], deletedIds: [] };
  await libraryStore.hydrate(
    createMemoryStorage({ myGames: { version: 1, value: { library } } }),
    throwError,
  );
  await revokeSessionAndRelaunch();

  restoreEdits(FRIEND_CODE);

  expect(getLibrary().unsentDrafts).toEqual([{ ...draft, replacedContentHashes: [] }]);
});
