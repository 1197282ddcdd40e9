import { PASS_ITEM_ID, PREMIUM_GAMES } from '@card-table/protocol';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '../fallback/NotFoundScreen';
import { GameOfferScreen } from './GameOfferScreen';
import { PassScreen } from './PassScreen';

interface PurchaseScreenProps {
  /** May come from a link, and be unknown. */
  itemId: string;
  /** Runs when a purchase or Restore on this screen unlocks the item. */
  onUnlocked?: () => void;
}

export function PurchaseScreen({ itemId, onUnlocked }: PurchaseScreenProps): ReactNode {
  if (itemId === PASS_ITEM_ID) return <PassScreen onUnlocked={onUnlocked} />;
  const game = PREMIUM_GAMES.find(({ id }) => id === itemId);
  return game ? <GameOfferScreen game={game} onUnlocked={onUnlocked} /> : <NotFoundScreen />;
}
