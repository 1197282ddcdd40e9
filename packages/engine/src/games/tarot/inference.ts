// What the play so far tells a seat about the cards that it cannot see.
import type { HoldConstraint, ZoneConstraint } from '../../bots/sampleRound';
import { EXCUSE, getSuit } from '../../cards/card';
import { getItem, repeatItem } from '../../collections/arrays';
import { createVoidConstraint } from '../../mechanics/trickInference';
import { getLedSuit } from '../../mechanics/tricks';
import { isChienTaken, isFreelyDiscardable } from './chien';
import { getRanking, type TarotView } from './state';

/** Returns, for each seat, a strength that none of its trumps exceeds; 0 if it has no trump. */
function listTrumpLimits(view: TarotView): number[] {
  const ranking = getRanking(view);
  const limits = repeatItem(Infinity, view.seatCount);
  for (const trick of [...view.state.completedTricks, view.state.trick]) {
    const ledSuit = getLedSuit(trick, ranking);
    let topStrength = 0;
    trick.cards.forEach((card, index) => {
      const seatIndex = getItem(trick.seatIndexes, index);
      const strength = ranking.getStrength(card);
      if (getSuit(card) !== 'T') {
        if (card !== EXCUSE && getSuit(card) !== ledSuit) limits[seatIndex] = 0;
      } else if (strength < topStrength) {
        limits[seatIndex] = Math.min(getItem(limits, seatIndex), topStrength);
      } else {
        topStrength = strength;
      }
    });
  }
  return limits;
}

export function createHoldConstraint(view: TarotView): HoldConstraint {
  const { chienCards, winningBid } = view.state;
  const ranking = getRanking(view);
  const followsSuit = createVoidConstraint(view, ranking);
  const trumpLimits = listTrumpLimits(view);
  return (seatIndex, card) => {
    if (chienCards.includes(card) && seatIndex !== winningBid?.takerIndex) return false;
    if (getSuit(card) !== 'T') return followsSuit(seatIndex, card);
    return ranking.getStrength(card) <= getItem(trumpLimits, seatIndex);
  };
}

/** A face-down card of the écart is never a king, an oudler or a trump. */
export function createZoneConstraint(view: TarotView): ZoneConstraint {
  const hasEcart = view.state.phase === 'playing' && isChienTaken(view);
  return (_zoneId, card) => !hasEcart || isFreelyDiscardable(card);
}
