import type { Round, RoundData } from '../round/round';
import { shuffleZone, transferCards } from '../round/transferCards';
import { DISCARD_ZONE, STOCK_ZONE, getCards } from '../round/zones';

/** Says whether the stock holds a card, or would after `refillStock`. */
export function canDrawFromStock(round: RoundData): boolean {
  return getCards(round, STOCK_ZONE).length > 0 || getCards(round, DISCARD_ZONE).length > 1;
}

/** If the stock is empty, shuffles all discards but the top one into a new stock. */
export function refillStock(round: Round): void {
  const cards = getCards(round, DISCARD_ZONE).slice(0, -1);
  if (getCards(round, STOCK_ZONE).length > 0 || cards.length === 0) return;
  transferCards(round, DISCARD_ZONE, STOCK_ZONE, cards);
  shuffleZone(round, STOCK_ZONE);
}
