import type { LoggedMove, MatchConfig, MatchRecord } from '@card-table/engine';
import { z } from 'zod';

import { showErrorToast } from '../../api';
import { createStorageItem, type KeyValueStorage, type StorageItem } from '../../services';
import { profile } from '../../state';
import { soloHistoryStore } from '../../state/soloHistory';
import type { SavedMatch } from '../../state/soloMatch';
import { summarizeSoloMatch } from './summarizeSoloMatch';

const MAX_SOLO_HISTORY_COUNT = 30;

// A replay validates every move, so the engine's own data is not checked here.
const recordSchema = z.object({
  config: z.custom<MatchConfig>((value) => typeof value === 'object'),
  moves: z.custom<LoggedMove[]>(Array.isArray),
});

export function getSoloRecordItem(matchId: string): StorageItem<MatchRecord> {
  return createStorageItem({ key: `soloRecord.${matchId}`, version: 1, schema: recordSchema });
}

/** Adds a finished match to the history, and drops the oldest beyond `MAX_SOLO_HISTORY_COUNT`. */
export function archiveSoloMatch(storage: KeyValueStorage, saved: SavedMatch): void {
  const summary = summarizeSoloMatch(saved, profile, new Date());
  const matches = [summary, ...soloHistoryStore.state.matches];
  soloHistoryStore.state.matches = matches.slice(0, MAX_SOLO_HISTORY_COUNT);

  const record = { config: saved.match.config, moves: saved.moves };
  const expiredMatches = matches.slice(MAX_SOLO_HISTORY_COUNT);
  Promise.all([
    getSoloRecordItem(summary.id).write(storage, record),
    ...expiredMatches.map(({ id }) => getSoloRecordItem(id).remove(storage)),
  ]).catch(showErrorToast);
}
