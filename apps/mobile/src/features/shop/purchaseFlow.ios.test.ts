import { NO_ENTITLEMENTS } from '@card-table/protocol';
import { QueryClient } from '@tanstack/react-query';

import { createPurchaseStorage } from '../../../test/purchases';
import { createMemoryStorage, createTestServices } from '../../../test/testServices';
import { ApiError } from '../../api';
import { entitlementsState, setEntitlements } from '../../state/entitlements';
import { confirmItem, syncEntitlements } from './purchaseFlow';

function createContext(unfinishedItemIds) {
  const storage = createMemoryStorage(createPurchaseStorage(unfinishedItemIds));
  return {
    api: { request: jest.fn(async () => NO_ENTITLEMENTS) },
    purchases: createTestServices({ storage }).purchases,
    queryClient: new QueryClient(),
  };
}

describe('confirmItem', () => {
  test('sends only the receipt of its item', async () => {
    const context = createContext(['scopa', 'spades']);

    await confirmItem(context, 'spades');

    const productIds = context.api.request.mock.calls.map(([, , body]) => body.productId);
    expect(productIds).toEqual(['game.spades']);
  });

  test('delivers an unfinished transaction without a restore', async () => {
    const context = createContext(['spades']);
    const restore = jest.spyOn(context.purchases, 'restore');

    await confirmItem(context, 'spades');

    expect(restore).not.toHaveBeenCalled();
  });

  test('finds a finished transaction through a restore', async () => {
    const context = createContext(['spades']);
    const [transaction] = await context.purchases.listUnfinished();
    await transaction.finish();

    expect(await confirmItem(context, 'spades')).toBe('purchased');
  });
});

test('syncEntitlements keeps the cache when a receipt gets no reply', async () => {
  const context = createContext(['spades']);
  context.api.request.mockRejectedValueOnce(new ApiError('offline'));
  setEntitlements({ gameIds: ['spades'], pass: null });

  await syncEntitlements(context, new AbortController().signal).catch(() => undefined);

  expect([...entitlementsState.gameIds]).toEqual(['spades']);
});
