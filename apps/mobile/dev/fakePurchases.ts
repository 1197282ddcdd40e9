import { findItemId, PASS_PRODUCT_ID } from '@card-table/protocol';
import { z } from 'zod';

import { createFakeReceipt, FAKE_PASS_DURATION_MS } from '../../server/dev/fakeReceipt';
import type { KeyValueStorage } from '../src/services';
import type {
  Prices,
  PurchaseResult,
  PurchaseService,
  StoreTransaction,
} from '../src/services/purchaseService';
import { createStorageItem } from '../src/services/storageItem';

const PASS_PRICE = '$3.99';
const GAME_PRICE = '$1.99';
const ID_RADIX = 36;

const behaviorSchema = z.enum(['purchased', 'pending', 'cancelled', 'failed', 'down']);
export type FakeStoreBehavior = z.infer<typeof behaviorSchema>;

const recordSchema = z.object({
  productId: z.string(),
  token: z.string(),
  isFinished: z.boolean(),
});
type TransactionRecord = z.infer<typeof recordSchema>;

const behaviorItem = createStorageItem({
  key: 'fakeStoreBehavior',
  version: 1,
  schema: behaviorSchema,
});
const recordsItem = createStorageItem({
  key: 'fakeTransactions',
  version: 1,
  schema: z.array(recordSchema),
});

/**
 * Replaces expo-iap, which Expo Go and the browser lack. `storage` is the store account: it holds
 * the transactions and how the next payment sheet ends. Only the dev server accepts the receipts.
 */
export class FakePurchaseService implements PurchaseService {
  readonly store = 'apple';
  private listener: ((transaction: StoreTransaction) => void) | null = null;

  constructor(private readonly storage: KeyValueStorage) {}

  setBehavior(behavior: FakeStoreBehavior): Promise<void> {
    return behaviorItem.write(this.storage, behavior);
  }

  async getPrices(productIds: string[]): Promise<Prices> {
    await this.connect();
    return Object.fromEntries(
      productIds.map((id) => [id, id === PASS_PRODUCT_ID ? PASS_PRICE : GAME_PRICE]),
    );
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    const behavior = await this.connect();
    if (behavior === 'failed') throw new Error(`The payment for productId ${productId} failed`);
    if (behavior !== 'purchased') return { status: behavior };
    const isOwned = (await this.readRecords()).some((record) => record.productId === productId);
    if (isOwned && productId !== PASS_PRODUCT_ID) return { status: 'alreadyOwned' };
    return { status: 'purchased', transaction: await this.createTransaction(productId) };
  }

  /** Completes a pending purchase, as a parent's approval does. */
  async approvePurchase(productId: string): Promise<void> {
    const transaction = await this.createTransaction(productId);
    this.listener?.(transaction);
  }

  async listUnfinished(): Promise<StoreTransaction[]> {
    await this.connect();
    const records = await this.readRecords();
    return records.filter(({ isFinished }) => !isFinished).map(this.toTransaction);
  }

  async restore(): Promise<StoreTransaction[]> {
    await this.connect();
    return (await this.readRecords()).map(this.toTransaction);
  }

  subscribeToTransactions(listener: (transaction: StoreTransaction) => void): () => void {
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }

  openSubscriptionSettings(): Promise<void> {
    return Promise.reject(new Error('The fake store has no subscription settings'));
  }

  private async connect(): Promise<Exclude<FakeStoreBehavior, 'down'>> {
    const behavior = (await behaviorItem.read(this.storage)) ?? 'purchased';
    if (behavior === 'down') throw new Error('The fake store is down');
    return behavior;
  }

  private async readRecords(): Promise<TransactionRecord[]> {
    return (await recordsItem.read(this.storage)) ?? [];
  }

  private async createTransaction(productId: string): Promise<StoreTransaction> {
    const itemId = findItemId(productId);
    if (itemId === undefined) throw new Error(`productId ${productId} is not for sale`);
    const transactionId = Math.random().toString(ID_RADIX).replace('.', '');
    const receipt = createFakeReceipt(itemId, transactionId, Date.now() + FAKE_PASS_DURATION_MS);
    const record = { ...receipt, isFinished: false };
    await recordsItem.write(this.storage, [...(await this.readRecords()), record]);
    return this.toTransaction(record);
  }

  private readonly toTransaction = ({ productId, token }: TransactionRecord): StoreTransaction => ({
    productId,
    token,
    finish: async () => {
      const records = (await this.readRecords()).map((record) =>
        record.token === token ? { ...record, isFinished: true } : record,
      );
      await recordsItem.write(this.storage, records);
    },
  });
}
