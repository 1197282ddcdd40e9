import type { CardRanking } from '../mechanics/cardRanking';
import { findWinningPlay, getLedSuit, type TrickState } from '../mechanics/tricks';
import type { Message } from '../round/message';
import type { SeatView } from '../round/round';
import { getHand } from '../round/zones';
import type { TrickArea } from './tableDescription';

/** Describes the current trick, with the card that is winning it outlined. */
export function describeTrickArea(view: SeatView<TrickState>, ranking: CardRanking): TrickArea {
  const winningPlay = findWinningPlay(view.state.trick, ranking);
  return { kind: 'trick', highlightedCards: winningPlay ? [winningPlay.card] : [] };
}

/** Tells the seat in turn to lead, to follow suit, or that it is void. */
export function describeTrickInstruction(
  view: SeatView<TrickState>,
  ranking: CardRanking,
): Message {
  const suit = getLedSuit(view.state.trick, ranking);
  if (suit === null) return { code: 'leadCard' };
  const canFollow = getHand(view).some((card) => ranking.getSuit(card) === suit);
  return canFollow ? { code: 'followSuit', suit } : { code: 'playAnyCard' };
}
