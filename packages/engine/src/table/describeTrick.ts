import type { CardRanking } from '../mechanics/cardRanking';
import { findWinningPlay, getLedSuit, type TrickState } from '../mechanics/tricks';
import type { Message, MoveRejection } from '../round/message';
import type { Move } from '../round/move';
import type { SeatView } from '../round/round';
import { getHand } from '../round/zones';
import { describeIdleHand, describePlayableHand, sortBySuit } from './describeHand';
import type { TableDescription } from './tableDescription';

function describeInstruction(view: SeatView<TrickState>, ranking: CardRanking): Message {
  const suit = getLedSuit(view.state.trick, ranking);
  if (suit === null) return { code: 'leadCard' };
  const canFollow = getHand(view).some((card) => ranking.getSuit(card) === suit);
  return canFollow ? { code: 'followSuit', suit } : { code: 'playAnyCard' };
}

/**
 * Describes the card play of any trick game. The instruction is the obligation that excludes a card
 * of the hand, other than following suit, and is absent unless it is the viewer's turn.
 */
export function describeTrickPlay<View extends SeatView<TrickState>>(
  view: View,
  ranking: CardRanking,
  validateMove: (view: View, move: Move) => MoveRejection | null,
): Pick<TableDescription, 'instruction' | 'areas' | 'hand' | 'forcedMove' | 'lastTrick'> {
  const { state } = view;
  const cards = sortBySuit(getHand(view), ranking);
  const isOwnTurn = state.currentSeatIndex === view.seatIndex && cards.length > 0;
  const winningPlay = findWinningPlay(state.trick, ranking);
  const hand = isOwnTurn
    ? describePlayableHand(cards, (move) => validateMove(view, move))
    : describeIdleHand(cards);
  const obligation = hand.cards
    .map(({ rejection }) => rejection)
    .find((rejection) => rejection !== null && rejection.code !== 'mustFollowSuit');
  const isLeading = state.trick.cards.length === 0;
  const instruction = obligation && !isLeading ? obligation : describeInstruction(view, ranking);
  return {
    instruction: isOwnTurn ? instruction : undefined,
    areas: [{ kind: 'trick', highlightedCards: winningPlay ? [winningPlay.card] : [] }],
    hand,
    forcedMove: (cards.length === 1 && hand.cards[0]?.move) || undefined,
    lastTrick: state.completedTricks.at(-1),
  };
}

export function describeTrump(ranking: CardRanking): Message {
  if (ranking.trump === 'T') return { code: 'jokersTrump' };
  return ranking.trump === null ? { code: 'noTrump' } : { code: 'trump', suit: ranking.trump };
}
