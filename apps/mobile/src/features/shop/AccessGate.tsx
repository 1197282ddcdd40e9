import type { AccessRequest } from '@card-table/protocol';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { getUnlockingItemId } from './shopNavigation';
import { useEntitlements } from './useEntitlements';

/** Guards a screen that a link can open. */
export function AccessGate({
  children,
  ...request
}: AccessRequest & { children: ReactNode }): ReactNode {
  const reason = useEntitlements().getLockReason(request);
  if (reason === null) return children;
  return <Redirect href={`/shop/${getUnlockingItemId(request, reason)}`} />;
}
