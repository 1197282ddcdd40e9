import { listOutstandingCards } from '../../bots/trickCounting';
import { filterBySuit, type Card } from '../../cards/card';
import { excludeItems } from '../../collections/arrays';
import { beatsCard } from '../../mechanics/cardRanking';
import { findWinningPlay } from '../../mechanics/tricks';
import { listSeats } from '../../round/seats';
import { getHand } from '../../round/zones';
import { isAlly } from './cardTactics';
import { createHoldConstraint } from './inference';
import { PETIT, getRanking, type TarotView } from './state';

/** With this many cards left, giving the Petit up may be better than losing it on the last trick. */
const LAST_CHANCE_HAND_SIZE = 2;

function mayOpponentHoldTrump(view: TarotView): boolean {
  const canHold = createHoldConstraint(view);
  const trumps = filterBySuit(listOutstandingCards(view), 'T');
  return listSeats(view).some(
    (seatIndex) =>
      seatIndex !== view.seatIndex &&
      !isAlly(view, seatIndex) &&
      trumps.some((card) => canHold(seatIndex, card)),
  );
}

function isPetitExposed(view: TarotView): boolean {
  if (getHand(view).length <= LAST_CHANCE_HAND_SIZE) return false;
  const ranking = getRanking(view);
  const winningPlay = findWinningPlay(view.state.trick, ranking);
  if (winningPlay === null) return mayOpponentHoldTrump(view);
  return !isAlly(view, winningPlay.seatIndex) && !beatsCard(PETIT, winningPlay.card, ranking);
}

/** Leaves the Petit out of `cards` where it would be led into trumps, or played to a lost trick. */
export function excludeExposedPetit(view: TarotView, cards: readonly Card[]): readonly Card[] {
  const hasChoice = cards.length > 1 && cards.includes(PETIT);
  return hasChoice && isPetitExposed(view) ? excludeItems(cards, [PETIT]) : cards;
}
