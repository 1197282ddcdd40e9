import type { BotContext } from '../../bots/bot';
import type { HoldConstraint } from '../../bots/sampleRound';
import { getPointMargin, listCandidates, searchMove } from '../../bots/searchMove';
import { listCandidateCards } from '../../bots/trickCandidates';
import { listHigherCards } from '../../bots/trickCounting';
import type { Card } from '../../cards/card';
import { getItem } from '../../collections/arrays';
import { beatsCard } from '../../mechanics/cardRanking';
import { isPlayedForTricks } from '../../mechanics/roundGoal';
import { getPartner } from '../../mechanics/sideCards';
import { isBidding } from '../../mechanics/trickBidding';
import { createVoidConstraint } from '../../mechanics/trickInference';
import { countTricks, findWinningPlay } from '../../mechanics/tricks';
import { createPlayMove, type Move } from '../../round/move';
import { chooseBid, chooseBlindMove, chooseExchange, estimateBid } from './bidTactics';
import { chooseCard, createTactics, mustCoverNil } from './cardTactics';
import { listLegalMoves, listPlayableCards } from './legalMoves';
import { applyMove, getPrompt } from './round';
import { NIL_BID } from './rules';
import { BAG_LIMIT, BAG_PENALTY, scoreRound } from './scoring';
import {
  getRanking,
  hasUnseenCards,
  isExchanging,
  isNil,
  type SpadesRound,
  type SpadesView,
} from './state';

/** Hard considers a nil when its hand would otherwise bid at most this. */
const MAX_NIL_ESTIMATE = 2;
/** Nobody bids nil after seeing one of this many top trumps. */
const TOP_TRUMP_COUNT = 2;
/** In points. A smaller gain over Easy's move is mostly sampling noise. */
const MIN_ADVANTAGE = 1;

export function chooseEasyMove(view: SpadesView): Move {
  if (hasUnseenCards(view, view.seatIndex)) return chooseBlindMove(view);
  if (isBidding(view)) return chooseBid(view);
  return isExchanging(view) ? chooseExchange(view) : createPlayMove(chooseCard(view));
}

/** Lists the legal cards, but only those that cover a partner's nil if it is in plain danger. */
function listSoundCards(view: SpadesView): readonly Card[] {
  const cards = listPlayableCards(view);
  const ranking = getRanking(view);
  const winningPlay = findWinningPlay(view.state.trick, ranking);
  if (!winningPlay || isNil(view, view.seatIndex) || !mustCoverNil(view, countTricks(view))) {
    return cards;
  }
  const isPartnerWinning = winningPlay.seatIndex === getPartner(view, view.seatIndex);
  const isTrickLow = ranking.getStrength(winningPlay.card) < view.rules.rankOrder.length / 2;
  const coveringCards = cards.filter((card) => beatsCard(card, winningPlay.card, ranking));
  return (isPartnerWinning || isTrickLow) && coveringCards.length > 0 ? coveringCards : cards;
}

function listSearchMoves(view: SpadesView): Move[] {
  if (hasUnseenCards(view, view.seatIndex) || isExchanging(view)) return [chooseEasyMove(view)];
  if (!isBidding(view)) {
    const cards = listCandidateCards(
      view,
      chooseCard(view),
      listSoundCards(view),
      createTactics(view),
    );
    return cards.map(createPlayMove);
  }
  const estimate = estimateBid(view);
  const bidMoves = listLegalMoves(view).filter(({ bidValue = NIL_BID }) =>
    bidValue === NIL_BID ? estimate <= MAX_NIL_ESTIMATE : Math.abs(bidValue - estimate) <= 1,
  );
  return listCandidates(chooseBid(view), bidMoves);
}

function createHoldConstraint(view: SpadesView): HoldConstraint {
  const ranking = getRanking(view);
  const followsSuit = createVoidConstraint(view, ranking);
  const isTopTrump = (card: Card): boolean =>
    ranking.getSuit(card) === ranking.trump &&
    listHigherCards(view, card, ranking).length < TOP_TRUMP_COUNT;
  return (seatIndex, card) =>
    followsSuit(seatIndex, card) && !(isNil(view, seatIndex) && isTopTrump(card));
}

/** Charges each carried bag its share of the penalty to come. */
function evaluateRound(view: SpadesView, round: SpadesRound): number {
  const { points, carryOver } = scoreRound(round);
  const bagCost = BAG_PENALTY / BAG_LIMIT;
  const values = points.map((value, teamIndex) => value - bagCost * getItem(carryOver, teamIndex));
  return getPointMargin(view, values);
}

export function chooseHardMove(view: SpadesView, context: BotContext): Generator<Move, Move> {
  const hasBags = !isPlayedForTricks(view.rules);
  return searchMove(view, context, {
    candidates: listSearchMoves(view),
    minAdvantage: hasBags ? MIN_ADVANTAGE : 0,
    getPrompt,
    applyMove,
    choosePlayoutMove: chooseEasyMove,
    canHold: createHoldConstraint(view),
    evaluate: hasBags ? (round) => evaluateRound(view, round) : undefined,
  });
}
