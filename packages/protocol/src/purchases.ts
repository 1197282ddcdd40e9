import { GAMES } from '@card-table/engine';
import { PASS_ITEM_ID } from './entitlements';

export const STORES = ['apple', 'google'] as const;
export type Store = (typeof STORES)[number];

export const TERMS_PATH = '/terms';
export const PRIVACY_PATH = '/privacy';
export const SUPPORT_PATH = '/support';

/** The only auto-renewing subscription. Every other product is non-consumable. */
export const PASS_PRODUCT_ID = 'pass.monthly';

export const PREMIUM_GAMES = GAMES.filter((game) => game.catalog.tier === 'premium');
export const ITEM_IDS = [PASS_ITEM_ID, ...PREMIUM_GAMES.map((game) => game.id)];

/** Both stores use the same product ids. Google Play allows no capitals in them. */
export function getProductId(itemId: string): string {
  return itemId === PASS_ITEM_ID ? PASS_PRODUCT_ID : `game.${itemId.toLowerCase()}`;
}

export function findItemId(productId: string): string | undefined {
  return ITEM_IDS.find((itemId) => getProductId(itemId) === productId);
}

export interface Receipt {
  productId: string;
  /** Apple's signed transaction, or Google's purchase token. */
  token: string;
}

/** `POST /entitlements/verify` */
export interface VerifyPurchaseRequest extends Receipt {
  store: Store;
  /** Moves the transaction from the user who holds it. Restore sets this. */
  allowTransfer?: boolean;
}

/** `GET /entitlements/stores`: the stores whose receipts this server can verify. */
export interface StoresResponse {
  stores: Store[];
}
