import { getProductId, ITEM_IDS, type StoresResponse } from '@card-table/protocol';
import { useQuery } from '@tanstack/react-query';

import { ApiError, getErrorCode } from '../../api';
import type { Prices } from '../../services';
import type { PurchaseContext } from './purchaseFlow';
import { usePurchaseContext } from './usePurchaseContext';

const PRICES_QUERY_KEY = ['prices'];

type StoreStatus = 'loading' | 'ready' | 'offline' | 'down';

export interface StorePrices {
  status: StoreStatus;
  /** Undefined for an item that cannot be bought now. */
  getPrice: (itemId: string) => string | undefined;
  retry: () => void;
}

/** Nothing is offered unless the server could verify the payment. */
async function fetchPrices({ api, purchases }: PurchaseContext): Promise<Prices> {
  const { stores } = await api.request<StoresResponse>('GET', '/entitlements/stores');
  if (!stores.includes(purchases.store)) throw new ApiError('purchasesUnavailable');
  const prices = await purchases.getPrices(ITEM_IDS.map(getProductId));
  if (Object.keys(prices).length === 0) throw new ApiError('purchasesUnavailable');
  return prices;
}

export function usePrices(): StorePrices {
  const context = usePurchaseContext();
  const { data, error, refetch } = useQuery({
    queryKey: PRICES_QUERY_KEY,
    queryFn: () => fetchPrices(context),
  });

  function getStatus(): StoreStatus {
    if (error) return getErrorCode(error) === 'offline' ? 'offline' : 'down';
    return data ? 'ready' : 'loading';
  }

  return {
    status: getStatus(),
    getPrice: (itemId) => (error ? undefined : data?.[getProductId(itemId)]),
    retry: () => void refetch(),
  };
}
