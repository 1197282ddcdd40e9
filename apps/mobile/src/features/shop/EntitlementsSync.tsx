import { useEffect, type ReactNode } from 'react';

import { getErrorCode, type ApiErrorCode } from '../../api';
import { entitlementsState } from '../../state/entitlements';
import { deliverTransaction } from './purchaseFlow';
import { startReceiptRetries } from './receiptRetries';
import { useEntitlements } from './useEntitlements';
import { useEntitlementsQuery } from './useEntitlementsQuery';
import { usePurchaseContext } from './usePurchaseContext';

const ACCESS_REFUSALS: ApiErrorCode[] = ['gameLocked', 'passRequired'];

/**
 * Refreshes the cached entitlements. As an active query, it runs at launch, on resume and when the
 * user changes. It also runs when the pass expires, when the server refuses a table, and on a timer
 * while a receipt is unverified.
 */
export function EntitlementsSync(): ReactNode {
  const context = usePurchaseContext();
  const { hasPass } = useEntitlements();
  const { refetch } = useEntitlementsQuery();

  useEffect(() => startReceiptRetries(() => void refetch({ cancelRefetch: false })), [refetch]);

  useEffect(() => {
    if (!hasPass && entitlementsState.pass) void refetch({ cancelRefetch: false });
  }, [hasPass, refetch]);

  useEffect(
    () =>
      context.queryClient.getMutationCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'error') return;
        if (ACCESS_REFUSALS.includes(getErrorCode(event.action.error))) void refetch();
      }),
    [context, refetch],
  );

  useEffect(
    () =>
      context.purchases.subscribeToTransactions((transaction) => {
        // A failure leaves the transaction unfinished, and schedules a retry.
        deliverTransaction(context, transaction, false).catch(() => undefined);
      }),
    [context],
  );

  return null;
}
