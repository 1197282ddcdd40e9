import type { CustomRules } from '@card-table/engine';
import type { CustomGameContent, ErrorDetail, OwnGame } from '@card-table/protocol';
import { ref } from 'valtio';
import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

// Rules and server responses are checked only for their outline, so that no draft is ever dropped.
const rulesOutline = z.object({
  baseGameId: z.string(),
  options: z.object({}),
  overrides: z.object({}),
});

const contentSchema = z.object({
  name: z.string(),
  notes: z.string(),
  tips: z.array(z.string()),
  rules: z.custom<CustomRules>((value) => rulesOutline.safeParse(value).success),
});

export const editSchema = z.object({
  id: z.string(),
  content: contentSchema,
  baseRevision: z.number().nullable(),
  updatedAt: z.string(),
});

export const unsentDraftSchema = editSchema.extend({
  refusal: z.custom<ErrorDetail | null>(),
  replacedContentHashes: z.array(z.string()).default([]),
});

/** A game's content as the author changed it, starting from the server's `baseRevision`. */
export interface GameEdit {
  id: string;
  content: CustomGameContent;
  baseRevision: number | null;
  /** ISO 8601. */
  updatedAt: string;
}

export interface UnsentDraft extends GameEdit {
  /** Set once the server has refused the draft. It is then sent only on the author's request. */
  refusal: ErrorDetail | null;
  /** Of the unsent drafts that this one replaced. After a lost reply, the server holds one. */
  replacedContentHashes: string[];
}

export interface GameLibrary {
  /** The server's latest list; null until it has answered once. */
  serverGames: OwnGame[] | null;
  unsentDrafts: UnsentDraft[];
  /** Deleted on this device, and not yet on the server. */
  deletedIds: string[];
}

const librarySchema = z.object({
  serverGames: z
    .array(z.custom<OwnGame>((value) => contentSchema.safeParse(value).success))
    .nullable(),
  unsentDrafts: z.array(unsentDraftSchema),
  deletedIds: z.array(z.string()),
});

const EMPTY_LIBRARY: GameLibrary = { serverGames: null, unsentDrafts: [], deletedIds: [] };

// The values of both stores are immutable and untracked: the engine caches by object identity.
export const libraryStore = createPersistedStore({
  key: 'myGames',
  version: 1,
  schema: z.object({ library: librarySchema.transform((value: GameLibrary) => ref(value)) }),
  initialState: { library: ref(EMPTY_LIBRARY) },
});

/** What the editor holds and the author has not saved, valid or not. It never leaves the device. */
export const workingCopiesStore = createPersistedStore({
  key: 'workingCopies',
  version: 1,
  schema: z.object({ copies: z.array(editSchema).transform((value: GameEdit[]) => ref(value)) }),
  initialState: { copies: ref<GameEdit[]>([]) },
});

export function getLibrary(): GameLibrary {
  return libraryStore.state.library;
}

export function updateLibrary(changes: Partial<GameLibrary>): void {
  libraryStore.state.library = ref({ ...getLibrary(), ...changes });
}

export function getWorkingCopies(): GameEdit[] {
  return workingCopiesStore.state.copies;
}

export function setWorkingCopies(copies: GameEdit[]): void {
  workingCopiesStore.state.copies = ref(copies);
}

export function clearMyGames(): void {
  updateLibrary(EMPTY_LIBRARY);
  setWorkingCopies([]);
}
