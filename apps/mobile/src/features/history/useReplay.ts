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

/** Returns null unless this version's rules accept the whole log. */
function* tryBuildTimeline(record: MatchRecord): Generator<null, Timeline | null> {
  const { gameId, rulesVersion } = record.config;
  if (findGame(gameId)?.rulesVersion !== rulesVersion) return null;
  try {
    return yield* buildTimeline(record);
  } catch {
    return null;
  }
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
    const timeline = await new Promise<Timeline | null>((resolve) => {
      runInSlices(tryBuildTimeline(stored.record), resolve);
    });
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
