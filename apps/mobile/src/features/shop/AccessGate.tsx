import type { AccessRequest } from '@card-table/protocol';
import type { ReactNode } from 'react';

import { PurchaseScreen } from './PurchaseScreen';
import { getUnlockingItemId } from './shopNavigation';
import { useEntitlements } from './useEntitlements';

/** Guards a screen that a link can open: it shows the purchase page until the lock is lifted. */
export function AccessGate({
  children,
  ...request
}: AccessRequest & { children: ReactNode }): ReactNode {
  const reason = useEntitlements().getLockReason(request);
  if (reason === null) return children;
  return <PurchaseScreen itemId={getUnlockingItemId(request, reason)} />;
}
