// Device storage of an author, for tests and screenshots.
import type { CustomRules } from '@card-table/engine';
import type { CustomGameContent } from '@card-table/protocol';

import { playTestMatch } from '../../server/test/customGames';
import type { GameLibrary, UnsentDraft } from '../src/state/myGames';

export function createUnsentDraft(
  id: string,
  content: Partial<CustomGameContent> & { rules: CustomRules },
): UnsentDraft {
  return {
    id,
    content: { name: 'Lucky Sevens', notes: '', tips: [], ...content },
    baseRevision: null,
    updatedAt: new Date().toISOString(),
    refusal: null,
    replacedContentHashes: [],
  };
}

export function createDraftStorage(...unsentDrafts: UnsentDraft[]): Record<string, unknown> {
  const library: GameLibrary = { serverGames: null, unsentDrafts, deletedIds: [] };
  return { myGames: { version: 1, value: { library } } };
}

/** Holds a finished test match of `rules`. */
export function createTestRecordStorage(rules: CustomRules): Record<string, unknown> {
  return { testRecords: { version: 1, value: { records: [playTestMatch(rules)] } } };
}
