import type { TableResponse, TableView } from '@card-table/protocol';
import { useMutation } from '@tanstack/react-query';

import { ApiError, getErrorCode, showErrorToast, useApi, type TableApi } from '../../api';
import { openShop } from '../shop';

export type TableRequest = (tableApi: TableApi) => Promise<TableResponse>;

/** A host who lacks the game or the pass goes to its page in the Shop, which then returns here. */
function handleRefusal(error: Error): void {
  const code = getErrorCode(error);
  const gameId = error instanceof ApiError && error.params.gameId;
  if (code === 'passRequired') openShop();
  else if (code === 'gameLocked' && typeof gameId === 'string') openShop(gameId);
  else showErrorToast(error);
}

/** Sends requests that change a table. Passes on the table that each returns, or shows its error. */
export function useTableRequest(
  tableId: string,
  onTableChange: (table: TableView) => void,
): { send: (request: TableRequest) => void; isPending: boolean } {
  const api = useApi();
  const { mutate, isPending } = useMutation({
    mutationFn: (request: TableRequest) => request(api.getTableApi(tableId)),
    onSuccess: (response) => onTableChange(response.table),
    onError: handleRefusal,
  });
  return { send: mutate, isPending };
}
