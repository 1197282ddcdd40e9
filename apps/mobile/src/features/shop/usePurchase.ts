import { PASS_ITEM_ID } from '@card-table/protocol';
import { useIsMutating, useMutation } from '@tanstack/react-query';

import { getErrorCode, getErrorMessage } from '../../api';
import { getGameText, i18n } from '../../i18n';
import { showToast } from '../../ui';
import { confirmItem, purchaseItem, restorePurchases, type PurchaseOutcome } from './purchaseFlow';
import { useEntitlements } from './useEntitlements';
import { usePurchaseContext } from './usePurchaseContext';

/** The store shows one sheet at a time, so purchases and Restore share a key. */
const STORE_MUTATION_KEY = ['store'];

function useIsStoreBusy(): boolean {
  return useIsMutating({ mutationKey: STORE_MUTATION_KEY }) > 0;
}

function showPurchaseToast(itemId: string): void {
  const message =
    itemId === PASS_ITEM_ID
      ? i18n.t('shop.purchased.pass')
      : i18n.t('shop.purchased.game', { game: getGameText(itemId).name });
  showToast({ message, tone: 'success' });
}

export interface PurchaseAction {
  /** After an `unconfirmed` outcome, retries that item instead, with no new payment. */
  buy: (itemId: string) => void;
  isBuying: boolean;
  /** Of the latest purchase, until a retry or an approval delivers its item. */
  outcome: PurchaseOutcome | undefined;
}

/** `onPurchased` is not called if the screen has closed meanwhile. */
export function usePurchase(onPurchased?: () => void): PurchaseAction {
  const context = usePurchaseContext();
  const isStoreBusy = useIsStoreBusy();
  const { hasItem } = useEntitlements();
  const { mutate, isPending, data, variables } = useMutation({
    mutationKey: STORE_MUTATION_KEY,
    mutationFn: ({ itemId, isPaid }: { itemId: string; isPaid: boolean }) =>
      isPaid ? confirmItem(context, itemId) : purchaseItem(context, itemId),
    onSuccess: (outcome, { itemId }) => {
      if (outcome === 'purchased') showPurchaseToast(itemId);
    },
  });

  const isDelivered = variables !== undefined && hasItem(variables.itemId);
  const latestOutcome = isDelivered ? undefined : data;

  function handleOutcome(outcome: PurchaseOutcome): void {
    if (outcome === 'purchased') onPurchased?.();
  }

  function buy(itemId: string): void {
    if (isStoreBusy) return;
    const isPaid = data === 'unconfirmed' && !isDelivered;
    mutate({ itemId: isPaid ? variables.itemId : itemId, isPaid }, { onSuccess: handleOutcome });
  }

  const isConfirming = isPending && variables.isPaid;
  return { buy, isBuying: isPending, outcome: isConfirming ? 'unconfirmed' : latestOutcome };
}

function showRestoreToast(itemIds: string[]): void {
  const count = itemIds.length;
  if (count === 0) showToast({ message: i18n.t('shop.restore.nothing') });
  else showToast({ message: i18n.t('shop.restore.done', { count }), tone: 'success' });
}

function showRestoreError(error: unknown): void {
  const isExplained = ['offline', 'rateLimited'].includes(getErrorCode(error));
  const message = isExplained ? getErrorMessage(error) : i18n.t('shop.restore.failed');
  showToast({ message, tone: 'danger' });
}

interface RestoreAction {
  restore: () => void;
  isRestoring: boolean;
}

export function useRestore(onRestored?: (itemIds: string[]) => void): RestoreAction {
  const context = usePurchaseContext();
  const isStoreBusy = useIsStoreBusy();
  const { mutate, isPending } = useMutation({
    mutationKey: STORE_MUTATION_KEY,
    mutationFn: () => restorePurchases(context),
    onSuccess: showRestoreToast,
    onError: showRestoreError,
  });
  return {
    restore: () => {
      if (!isStoreBusy) mutate(undefined, { onSuccess: (itemIds) => onRestored?.(itemIds) });
    },
    isRestoring: isPending,
  };
}
