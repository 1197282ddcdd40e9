import type { HouseRuleSet, HouseRuleSetsResponse } from '@card-table/protocol';
import { useQuery } from '@tanstack/react-query';
import { snapshot, useSnapshot } from 'valtio';

import { useApi, type ApiClient } from '../../api';
import { HOUSE_RULE_SETS_PATH, houseRuleSets, isHouseRuleSetWrite, writeQueue } from '../../state';

/** Replaces the stored sets with the server's, unless the player changed one during the request. */
async function refreshHouseRuleSets(api: ApiClient, signal: AbortSignal): Promise<null> {
  const previous = snapshot(houseRuleSets);
  const { sets } = await api.request<HouseRuleSetsResponse>('GET', HOUSE_RULE_SETS_PATH);
  if (!signal.aborted && previous === snapshot(houseRuleSets)) houseRuleSets.sets = sets;
  return null;
}

/** Returns the player's sets for one game. The stored ones show while the server is out of reach. */
export function useHouseRuleSets(gameId: string): HouseRuleSet[] {
  const api = useApi();
  const { writes } = useSnapshot(writeQueue);
  useQuery({
    queryKey: ['houseRuleSets'],
    queryFn: ({ signal }) => refreshHouseRuleSets(api, signal),
    // Until the queued changes have arrived, the server's list lacks them.
    enabled: !writes.some(isHouseRuleSetWrite),
  });
  return useSnapshot(houseRuleSets).sets.filter((set) => set.gameId === gameId);
}
