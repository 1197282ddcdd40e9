import type { CreateTableRequest } from '@card-table/protocol';

import { getErrorMessage } from '../../api';
import { useTakeSeat } from './useTakeSeat';

interface TableCreation {
  /** Opens the lobby on success. */
  createTable: (request: CreateTableRequest) => void;
  isCreating: boolean;
  errorMessage: string | null;
}

export function useCreateTable(): TableCreation {
  const { takeSeat, isPending, error } = useTakeSeat((api, request: CreateTableRequest) =>
    api.createTable(request),
  );
  return {
    createTable: takeSeat,
    isCreating: isPending,
    errorMessage: error && getErrorMessage(error),
  };
}
