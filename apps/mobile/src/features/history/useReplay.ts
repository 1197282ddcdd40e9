import { buildTimeline, findGame, type MatchRecord, type Timeline } from '@card-table/engine';
import type { PastSeat } from '@card-table/protocol';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../api';
import { useServices, type KeyValueStorage } from '../../services';
import { soloHistoryStore } from '../../state/soloHistory';
import { runInSlices } from '../solo/runInSlices';
import { getSoloRecordItem } from './soloHistory';

export interface Replay {
  timeline: Timeline;
  seats: PastSeat[];
}

type StoredMatch = { record: MatchRecord; seats: PastSeat[] };

async function readSoloMatch(
  storage: KeyValueStorage,
  { id, seats }: { id: string; seats: PastSeat[] },
): Promise<StoredMatch | null> {
  const record = await getSoloRecordItem(id).read(storage);
  return record && { record, seats };
}

/** Resolves to null unless this version's rules accept the whole log. */
function loadTimeline(record: MatchRecord): Promise<Timeline | null> {
  const { gameId, rulesVersion, rules } = record.config;
  const game = findGame(gameId);
  const isPlayable = game?.rulesVersion === rulesVersion && game.validateRules(rules).length === 0;
  if (!isPlayable) return Promise.resolve(null);
  return new Promise((resolve) => {
    runInSlices(buildTimeline(record), resolve);
  });
}

/** Resolves to null for a match whose log is gone, or that this version cannot play back. */
export function useReplay(matchId: string): UseQueryResult<Replay | null> {
  const api = useApi();
  const { storage } = useServices();

  async function loadReplay(): Promise<Replay | null> {
    const soloMatch = soloHistoryStore.state.matches.find(({ id }) => id === matchId);
    const stored = await (soloMatch
      ? readSoloMatch(storage, soloMatch)
      : api.getMatchRecord(matchId));
    if (!stored) return null;
    const timeline = await loadTimeline(stored.record);
    return timeline && { timeline, seats: stored.seats };
  }

  return useQuery({
    queryKey: ['replay', matchId],
    queryFn: loadReplay,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
}
