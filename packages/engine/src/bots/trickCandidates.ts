// Narrows the cards that Hard searches in a trick game.
import type { Card } from '../cards/card';
import { excludeItems } from '../collections/arrays';
import { findWinningPlay, getLedSuit, type TrickState } from '../mechanics/tricks';
import type { SeatView } from '../round/round';
import { excludeEquivalentCards, isMasterCard } from './trickCounting';
import type { TrickTactics } from './trickTactics';

type CandidateTactics = Omit<TrickTactics, 'drawsTrumps'>;

function isLastToPlay(view: SeatView<TrickState>, tactics: CandidateTactics): boolean {
  return view.state.trick.cards.length === (tactics.trickSize ?? view.seatCount) - 1;
}

/** Says whether an ally is winning the trick with a card that no later seat can follow higher. */
function hasAllyWinner(view: SeatView<TrickState>, tactics: CandidateTactics): boolean {
  const { ranking } = tactics;
  const winningPlay = findWinningPlay(view.state.trick, ranking);
  if (!winningPlay || !tactics.isAlly(winningPlay.seatIndex)) return false;
  return isLastToPlay(view, tactics) || isMasterCard(view, winningPlay.card, ranking);
}

/**
 * Lists `preferredCard`, then the other legal `cards` that play differently. On an ally's winner,
 * it leaves out a needless trump, and a worthless card where the ally's trick could get points.
 * Neither gains often, and a partner always sees them as blunders.
 */
export function listCandidateCards(
  view: SeatView<TrickState>,
  preferredCard: Card,
  cards: readonly Card[],
  tactics: CandidateTactics,
): Card[] {
  const { ranking, getValue } = tactics;
  const isRuff = (card: Card): boolean =>
    ranking.getSuit(card) === ranking.trump &&
    getLedSuit(view.state.trick, ranking) !== ranking.trump;
  const isAllyWinning = hasAllyWinner(view, tactics);
  const keepsTrumps = isAllyWinning && !isRuff(preferredCard);
  const givesPoints =
    isAllyWinning &&
    isLastToPlay(view, tactics) &&
    getValue(preferredCard) > 0 &&
    !isMasterCard(view, preferredCard, ranking);
  const otherCards = excludeItems(cards, [preferredCard]).filter(
    (card) => !(keepsTrumps && isRuff(card)) && !(givesPoints && getValue(card) === 0),
  );
  return excludeEquivalentCards(view, [preferredCard, ...otherCards], ranking, getValue);
}
