import type { BotContext } from '../../bots/bot';
import type { HoldConstraint } from '../../bots/sampleRound';
import { getPointMargin, listCandidates, searchMove } from '../../bots/searchMove';
import { chooseDuckingCard, chooseWinningCard } from '../../bots/trickBidTactics';
import { chooseTrickCard } from '../../bots/trickTactics';
import type { Card } from '../../cards/card';
import { getItem } from '../../collections/arrays';
import { isBidding, sumBids } from '../../mechanics/trickBidding';
import { createVoidConstraint } from '../../mechanics/trickInference';
import { countTricks, findWinningPlay } from '../../mechanics/tricks';
import { getPartner } from '../../mechanics/sideCards';
import { createPlayMove, type Move } from '../../round/move';
import { getNextSeat, getSeatSide } from '../../round/seats';
import { getHand } from '../../round/zones';
import { chooseBid, chooseBlindMove, chooseExchange, estimateBid } from './bidTactics';
import { listLegalMoves, listPlayableCards } from './legalMoves';
import { applyMove, getPrompt } from './round';
import { NIL_BID } from './rules';
import { BAG_LIMIT, BAG_PENALTY, scoreRound } from './scoring';
import {
  getContractProgress,
  getRanking,
  hasUnseenCards,
  isExchanging,
  isNil,
  type SpadesRound,
  type SpadesView,
} from './state';

/** With at most this many unbid tricks, setting the opponents is worth the risk of bags. */
const MAX_SPARE_TRICK_COUNT = 1;
/** A bot plays low at an opponent's nil while it holds more cards than this per missing trick. */
const CARDS_PER_MISSING_TRICK = 1.5;
/** Hard considers a nil when its hand would otherwise bid at most this. */
const MAX_NIL_ESTIMATE = 2;
/** Nobody bids nil after seeing one of this many top trumps. */
const TOP_TRUMP_COUNT = 2;

/** Returns how many more tricks the team of `seatIndex` needs for its contract. */
function countMissingTricks(
  view: SpadesView,
  seatIndex: number,
  trickCounts: readonly number[],
): number {
  const contract = getContractProgress(view, getSeatSide(view, seatIndex), trickCounts);
  return Math.max(0, contract.bid - contract.trickCount);
}

function needsTricks(view: SpadesView, trickCounts: readonly number[]): boolean {
  const isShort = (seatIndex: number): boolean =>
    countMissingTricks(view, seatIndex, trickCounts) > 0;
  if (isShort(view.seatIndex)) return true;
  const spareTrickCount = getHand(view).length + view.state.completedTricks.length - sumBids(view);
  return spareTrickCount <= MAX_SPARE_TRICK_COUNT && isShort(getNextSeat(view, view.seatIndex));
}

function chooseCard(view: SpadesView): Card {
  const { trick } = view.state;
  const ranking = getRanking(view);
  const cards = listPlayableCards(view);
  const trickCounts = countTricks(view);
  const hasLiveNil = (seatIndex: number): boolean =>
    isNil(view, seatIndex) && trickCounts[seatIndex] === 0;
  if (hasLiveNil(view.seatIndex)) return chooseDuckingCard(view, cards, ranking);

  const partnerIndex = getPartner(view, view.seatIndex);
  const winnerIndex = findWinningPlay(trick, ranking)?.seatIndex;
  const isPartnerAtRisk = winnerIndex === partnerIndex || !trick.seatIndexes.includes(partnerIndex);
  if (hasLiveNil(partnerIndex) && isPartnerAtRisk) return chooseWinningCard(view, cards, ranking);

  const exposesNil = (seatIndex: number): boolean => {
    if (!hasLiveNil(seatIndex)) return false;
    if (trick.seatIndexes.includes(seatIndex)) return seatIndex === winnerIndex;
    const missingCount = countMissingTricks(view, view.seatIndex, trickCounts);
    return getHand(view).length > CARDS_PER_MISSING_TRICK * missingCount;
  };
  const opponentIndex = getNextSeat(view, view.seatIndex);
  const attacksNil = exposesNil(opponentIndex) || exposesNil(getPartner(view, opponentIndex));
  if (attacksNil || !needsTricks(view, trickCounts)) {
    return chooseDuckingCard(view, cards, ranking);
  }
  return chooseTrickCard(view, cards, {
    ranking,
    isAlly: (seatIndex) => seatIndex === partnerIndex,
    getValue: () => 0,
    drawsTrumps: true,
  });
}

/** Bids its likely tricks, covers its partner's nil, and ducks once the contract is safe. */
export function chooseEasyMove(view: SpadesView): Move {
  if (hasUnseenCards(view, view.seatIndex)) return chooseBlindMove(view);
  if (isBidding(view)) return chooseBid(view);
  return isExchanging(view) ? chooseExchange(view) : createPlayMove(chooseCard(view));
}

function listSearchMoves(view: SpadesView): Move[] {
  if (hasUnseenCards(view, view.seatIndex) || isExchanging(view)) return [];
  const moves = listLegalMoves(view);
  if (!isBidding(view)) return moves;
  const estimate = estimateBid(view);
  return moves.filter(({ bidValue = NIL_BID }) =>
    bidValue === NIL_BID ? estimate <= MAX_NIL_ESTIMATE : Math.abs(bidValue - estimate) <= 1,
  );
}

function createHoldConstraint(view: SpadesView): HoldConstraint {
  const ranking = getRanking(view);
  const followsSuit = createVoidConstraint(view, ranking);
  const topStrength = view.rules.rankOrder.length - TOP_TRUMP_COUNT;
  return (seatIndex, card) => {
    const isTopTrump =
      ranking.getSuit(card) === ranking.trump && ranking.getStrength(card) >= topStrength;
    return followsSuit(seatIndex, card) && !(isTopTrump && isNil(view, seatIndex));
  };
}

/** Charges each carried bag its share of the penalty to come. */
function evaluateRound(view: SpadesView, round: SpadesRound): number {
  const { points, carryOver } = scoreRound(round);
  const bagCost = BAG_PENALTY / BAG_LIMIT;
  const values = points.map((value, teamIndex) => value - bagCost * getItem(carryOver, teamIndex));
  return getPointMargin(view, values);
}

export function chooseHardMove(view: SpadesView, context: BotContext): Generator<Move, Move> {
  return searchMove(view, context, {
    candidates: listCandidates(chooseEasyMove(view), listSearchMoves(view)),
    getPrompt,
    applyMove,
    choosePlayoutMove: chooseEasyMove,
    canHold: createHoldConstraint(view),
    evaluate: (round) => evaluateRound(view, round),
  });
}
