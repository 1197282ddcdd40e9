import type { Entitlements } from '@card-table/protocol';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ENTITLEMENTS_QUERY_KEY, syncEntitlements } from './purchaseFlow';
import { usePurchaseContext } from './usePurchaseContext';

/** Runs `syncEntitlements`. Screens read its result through `useEntitlements`. */
export function useEntitlementsQuery(): UseQueryResult<Entitlements> {
  const context = usePurchaseContext();
  return useQuery({
    queryKey: ENTITLEMENTS_QUERY_KEY,
    queryFn: ({ signal }) => syncEntitlements(context, signal),
  });
}
