import * as iap from 'expo-iap';
import { Platform } from 'react-native';

import { devicePurchaseService } from './devicePurchaseService';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap/build/types').ErrorCode,
  initConnection: async () => true,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  purchaseErrorListener: jest.fn(() => ({ remove: jest.fn() })),
  purchaseUpdatedListener: jest.fn(() => ({ remove: jest.fn() })),
  requestPurchase: jest.fn(),
}));

const PURCHASE = { productId: 'game.spades', purchaseToken: 'token', purchaseState: 'purchased' };

beforeEach(() => jest.clearAllMocks());

function emitOnRequest(addListener, event) {
  iap.requestPurchase.mockImplementation(async () => {
    for (const [listener] of addListener.mock.calls) listener(event);
  });
}

test('a purchase resolves with its transaction, which stays unfinished', async () => {
  emitOnRequest(iap.purchaseUpdatedListener, PURCHASE);

  const result = await devicePurchaseService.purchase('game.spades');

  expect(result).toMatchObject({ status: 'purchased', transaction: { token: 'token' } });
  expect(iap.finishTransaction).not.toHaveBeenCalled();
});

test('a pending purchase yields no transaction', async () => {
  emitOnRequest(iap.purchaseUpdatedListener, { ...PURCHASE, purchaseState: 'pending' });

  expect(await devicePurchaseService.purchase('game.spades')).toEqual({ status: 'pending' });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'alreadyOwned'],
])('the error code %s means %s', async (code, status) => {
  emitOnRequest(iap.purchaseErrorListener, { code });

  expect(await devicePurchaseService.purchase('game.spades')).toEqual({ status });
});

test('any other error rejects', async () => {
  emitOnRequest(iap.purchaseErrorListener, { code: 'network-error' });

  await expect(devicePurchaseService.purchase('game.spades')).rejects.toEqual({
    code: 'network-error',
  });
});

test('the pass is requested with Google Play’s offer token', async () => {
  const subscriptionOffers = [{ offerTokenAndroid: 'offer' }];
  iap.fetchProducts.mockResolvedValue([{ platform: 'android', subscriptionOffers }]);
  emitOnRequest(iap.purchaseErrorListener, { code: 'user-cancelled' });

  await devicePurchaseService.purchase('pass.monthly');

  expect(iap.requestPurchase.mock.calls[0][0].request.google.subscriptionOffers).toEqual([
    { sku: 'pass.monthly', offerToken: 'offer' },
  ]);
});

test('only paid and unfinished transactions are listed as unfinished', async () => {
  const pending = { ...PURCHASE, purchaseToken: 'pending', purchaseState: 'pending' };
  const finished = { ...PURCHASE, purchaseToken: 'finished', isAcknowledgedAndroid: true };
  iap.getAvailablePurchases.mockResolvedValue([PURCHASE, pending, finished]);
  iap.getPendingTransactionsIOS.mockResolvedValue(Platform.OS === 'ios' ? [PURCHASE] : []);

  const transactions = await devicePurchaseService.listUnfinished();

  expect(transactions.map(({ token }) => token)).toEqual(['token']);
});
