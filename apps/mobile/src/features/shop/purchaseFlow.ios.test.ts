import { NO_ENTITLEMENTS } from '@card-table/protocol';
import { QueryClient } from '@tanstack/react-query';

import { createPurchaseStorage } from '../../../test/purchases';
import { createMemoryStorage, createTestServices } from '../../../test/testServices';
import { ApiError } from '../../api';
import { entitlementsState, setEntitlements } from '../../state/entitlements';
import { confirmItem, purchaseItem, syncEntitlements } from './purchaseFlow';
import { cancelReceiptRetry, startReceiptRetries } from './receiptRetries';

const HOUR_MS = 3_600_000;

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

describe('a paid receipt whose verification fails', () => {
  let stopRetries;

  beforeEach(() => {
    jest.useFakeTimers();
    cancelReceiptRetry();
  });

  afterEach(() => {
    stopRetries();
    jest.useRealTimers();
  });

  /** Buys a game from a server whose first `failureCount` verifications fail with `errorCode`. */
  async function buyGame(failureCount, errorCode = 'purchasesUnavailable') {
    const context = createContext([]);
    const startTime = Date.now();
    const attemptSeconds = [];
    context.api.request.mockImplementation(async (_method, path) => {
      if (path !== '/entitlements/verify') return NO_ENTITLEMENTS;
      attemptSeconds.push((Date.now() - startTime) / 1000);
      if (attemptSeconds.length <= failureCount) throw new ApiError(errorCode);
      return NO_ENTITLEMENTS;
    });
    stopRetries = startReceiptRetries(() => {
      syncEntitlements(context, new AbortController().signal).catch(() => undefined);
    });
    await purchaseItem(context, 'spades');
    return { ...context, attemptSeconds };
  }

  test.each(['purchasesUnavailable', 'offline'])(
    'with %s is sent again after doubling delays',
    async (errorCode) => {
      const { attemptSeconds } = await buyGame(3, errorCode);

      await jest.advanceTimersByTimeAsync(HOUR_MS);

      expect(attemptSeconds).toEqual([0, 5, 15, 35]);
    },
  );

  test('is sent at least every ten minutes', async () => {
    const { attemptSeconds } = await buyGame(Infinity);

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(attemptSeconds.at(-1) - attemptSeconds.at(-2)).toBe(600);
  });

  test('is finished although the store was down at the first retry', async () => {
    const { purchases } = await buyGame(1);
    jest.spyOn(purchases, 'listUnfinished').mockRejectedValueOnce(new Error('The store is down'));

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(await purchases.listUnfinished()).toEqual([]);
  });

  test('causes no further request once it is verified', async () => {
    const { api } = await buyGame(1);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    api.request.mockClear();

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(api.request).not.toHaveBeenCalled();
  });
});
