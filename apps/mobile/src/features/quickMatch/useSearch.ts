import type { QuickMatchGroup } from '@card-table/protocol';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useApi, useLiveEvents } from '../../api';
import { i18n } from '../../i18n';
import { showToast } from '../../ui';
import { openTable } from '../lobby';
import { startSearch } from './startSearch';

interface Search {
  /** Null until the server first answers. */
  group: QuickMatchGroup | null;
  /** Of the latest poll, or null. */
  error: unknown;
}

/** Waits in the queue while the screen has focus, and opens the table when the match starts. */
export function useSearch(gameId: string | null): Search {
  const api = useApi();
  const isFocused = useIsFocused();
  const [search, setSearch] = useState<Search>({ group: null, error: null });
  const [tableId, setTableId] = useState<string | null>(null);
  const hasOpenedTable = useRef(false);

  // The event precedes the next poll, which leaves the table screen time to send its nonce.
  useLiveEvents((message) => {
    if (message.type === 'quick-match') setTableId(message.tableId);
  });

  useEffect(() => {
    if (tableId === null) return;
    hasOpenedTable.current = true;
    openTable(tableId);
  }, [tableId]);

  useEffect(() => {
    if (!isFocused) return;
    const stopSearch = startSearch(api, gameId, {
      onResponse: (response) => {
        if (response.status === 'matched') setTableId(response.tableId);
        if (response.status === 'waiting') setSearch({ group: response.group, error: null });
      },
      onError: (error) => setSearch(({ group }) => ({ group, error })),
    });

    function handleStop(startedTableId: string | null): void {
      if (startedTableId === null || hasOpenedTable.current) return;
      showToast({ message: i18n.t('quickMatch.cancelledTooLate') });
      openTable(startedTableId);
    }
    return () => void stopSearch().then(handleStop);
  }, [api, gameId, isFocused]);

  return search;
}
