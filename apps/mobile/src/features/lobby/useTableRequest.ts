import type { TableResponse, TableView } from '@card-table/protocol';
import { useMutation } from '@tanstack/react-query';

import { showErrorToast, useApi, type TableApi } from '../../api';

export type TableRequest = (tableApi: TableApi) => Promise<TableResponse>;

/** Sends requests that change a table. Passes on the table that each returns, or shows its error. */
export function useTableRequest(
  tableId: string,
  onTableChange: (table: TableView) => void,
): { send: (request: TableRequest) => void; isPending: boolean } {
  const api = useApi();
  const { mutate, isPending } = useMutation({
    mutationFn: (request: TableRequest) => request(api.getTableApi(tableId)),
    onSuccess: (response) => onTableChange(response.table),
    onError: showErrorToast,
  });
  return { send: mutate, isPending };
}
