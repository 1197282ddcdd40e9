import type { ActiveTable, ActiveTableResponse } from '@card-table/protocol';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect, usePathname } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

import { useApi } from '../../api';
import { openTable } from './tableNavigation';

export const ACTIVE_TABLE_QUERY_KEY = ['activeTable'];

function useActiveTableQuery(): UseQueryResult<ActiveTableResponse> {
  const api = useApi();
  return useQuery({ queryKey: ACTIVE_TABLE_QUERY_KEY, queryFn: api.getActiveTable });
}

/** Returns the table where the player has a seat. Null when there is none or it is unknown. */
export function useActiveTable(): ActiveTable | null {
  const { data, refetch } = useActiveTableQuery();
  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
    }, [refetch]),
  );
  return data?.table ?? null;
}

/** Opens the player's table once per launch, unless a link or a tap has already led elsewhere. */
export function useReturnToActiveTable(): void {
  const { data, isFetched } = useActiveTableQuery();
  const pathname = usePathname();
  const isHandled = useRef(false);

  useEffect(() => {
    if (!isFetched || isHandled.current) return;
    isHandled.current = true;
    if (data?.table && pathname === '/') openTable(data.table.id);
  }, [data, isFetched, pathname]);
}
