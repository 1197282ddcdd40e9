import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApi } from '../../api';
import { useServices } from '../../services';
import type { PurchaseContext } from './purchaseFlow';

export function usePurchaseContext(): PurchaseContext {
  const api = useApi();
  const { purchases } = useServices();
  const queryClient = useQueryClient();
  return useMemo(() => ({ api, purchases, queryClient }), [api, purchases, queryClient]);
}
