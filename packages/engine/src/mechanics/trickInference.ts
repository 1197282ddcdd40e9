import type { HoldConstraint } from '../bots/sampleRound';
import type { CardSuit } from '../cards/card';
import { getItem } from '../collections/arrays';
import type { RoundData } from '../round/round';
import { listSeats } from '../round/seats';
import type { CardRanking } from './cardRanking';
import { getLedSuit, type TrickState } from './tricks';

/** Lists, for each seat, the suits that it has failed to follow. */
function listVoidSuits(view: RoundData<TrickState>, ranking: CardRanking): Set<CardSuit>[] {
  const voidSuits = listSeats(view).map(() => new Set<CardSuit>());
  for (const trick of [...view.state.completedTricks, view.state.trick]) {
    const ledSuit = getLedSuit(trick, ranking);
    if (ledSuit === null) continue;
    trick.cards.forEach((card, index) => {
      const suit = ranking.getSuit(card);
      if (suit === ledSuit || suit === 'none') return;
      getItem(voidSuits, getItem(trick.seatIndexes, index)).add(ledSuit);
    });
  }
  return voidSuits;
}

/** For games in which following suit is compulsory. */
export function createVoidConstraint(
  view: RoundData<TrickState>,
  ranking: CardRanking,
): HoldConstraint {
  const voidSuits = listVoidSuits(view, ranking);
  return (seatIndex, card) => !getItem(voidSuits, seatIndex).has(ranking.getSuit(card));
}
