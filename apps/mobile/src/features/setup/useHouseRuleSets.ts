import type { HouseRuleSet, HouseRuleSetsResponse } from '@card-table/protocol';
import { useQuery } from '@tanstack/react-query';
import { useSnapshot } from 'valtio';

import { useApi, type ApiClient } from '../../api';
import { HOUSE_RULE_SETS_PATH, houseRuleSets, writeQueue } from '../../state';

/** Replaces the stored sets with the server's, unless the device has changes that those lack. */
async function refreshHouseRuleSets(api: ApiClient, signal: AbortSignal): Promise<null> {
  const { lastWriteId } = writeQueue;
  if (writeQueue.writes.some(({ path }) => path.startsWith(HOUSE_RULE_SETS_PATH))) return null;
  const { sets } = await api.request<HouseRuleSetsResponse>('GET', HOUSE_RULE_SETS_PATH);
  if (!signal.aborted && lastWriteId === writeQueue.lastWriteId) houseRuleSets.sets = sets;
  return null;
}

/** Returns the player's sets for one game. The stored ones show while the server is out of reach. */
export function useHouseRuleSets(gameId: string): HouseRuleSet[] {
  const api = useApi();
  useQuery({
    queryKey: ['houseRuleSets'],
    queryFn: ({ signal }) => refreshHouseRuleSets(api, signal),
  });
  return useSnapshot(houseRuleSets).sets.filter((set) => set.gameId === gameId);
}
