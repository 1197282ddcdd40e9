import type { BotContext } from '../../bots/bot';
import { createPlayLikelihood } from '../../bots/playLikelihood';
import { getPointMargin, listCandidates, searchMove } from '../../bots/searchMove';
import { listCandidateCards } from '../../bots/trickCandidates';
import { chooseTrickCard, type TrickTactics } from '../../bots/trickTactics';
import type { Card } from '../../cards/card';
import { findMaxBy, getItem } from '../../collections/arrays';
import { getContract } from '../../mechanics/contract';
import { isSameSide } from '../../mechanics/sideCards';
import { createVoidConstraint } from '../../mechanics/trickInference';
import { getLedSuit } from '../../mechanics/tricks';
import { createPlayMove, type Move } from '../../round/move';
import { getSeatSide } from '../../round/seats';
import { getHand } from '../../round/zones';
import { EASY_LIMITS, HARD_LIMITS, chooseBid, chooseDiscard, estimateTricks } from './bidTactics';
import { createBidLikelihood } from './inference';
import { listLegalMoves, listPlayableCards } from './legalMoves';
import { getRanking } from './ranking';
import { applyMove, getPrompt } from './round';
import { getTrickSize, type EuchreView } from './state';

/** Keeps Hard from calls that only luck in a few playouts would justify. */
const MIN_SEARCH_TRICKS = 1;
const MAX_SAMPLE_COUNT = 12;
/** The slope of the logistic curve that estimates a side's chance of the match from its lead. */
const LEAD_SLOPE = 1.15;

function createTactics(view: EuchreView): TrickTactics {
  return {
    ranking: getRanking(view),
    isAlly: (seatIndex) => isSameSide(view, seatIndex, view.seatIndex),
    getValue: () => 0,
    drawsTrumps: isSameSide(view, getContract(view).makerIndex, view.seatIndex),
    trickSize: getTrickSize(view),
  };
}

function chooseTrickPlay(view: EuchreView): Card {
  const cards = listPlayableCards(view);
  return cards.length === 1 ? getItem(cards, 0) : chooseTrickCard(view, cards, createTactics(view));
}

export function chooseEasyMove(view: EuchreView): Move {
  if (!view.state.contract) return chooseBid(view, EASY_LIMITS);
  return createPlayMove(
    view.state.isDiscarding
      ? chooseDiscard(getHand(view), getRanking(view))
      : chooseTrickPlay(view),
  );
}

/** The makers open trumps with their highest: the partner with any, the maker with two or more. */
function findTrumpLead(view: EuchreView): Card | null {
  const { trick, completedTricks, isDiscarding } = view.state;
  const { makerIndex, trump } = getContract(view);
  if (isDiscarding || trick.cards.length > 0) return null;
  if (!isSameSide(view, makerIndex, view.seatIndex)) return null;
  const ranking = getRanking(view);
  if (completedTricks.some((earlier) => getLedSuit(earlier, ranking) === trump)) return null;
  const trumps = getHand(view).filter((card) => ranking.getSuit(card) === trump);
  const minTrumpCount = makerIndex === view.seatIndex ? 2 : 1;
  return trumps.length >= minTrumpCount ? findMaxBy(trumps, ranking.getStrength) : null;
}

/** Hard's choice before any search, which also plays its side in the playouts. */
function chooseHeuristicMove(view: EuchreView): Move {
  if (!view.state.contract) return chooseBid(view, HARD_LIMITS);
  const trumpLead = findTrumpLead(view);
  return trumpLead === null ? chooseEasyMove(view) : createPlayMove(trumpLead);
}

function listSearchMoves(view: EuchreView): Move[] {
  const preferredMove = chooseHeuristicMove(view);
  if (view.state.contract && !view.state.isDiscarding) {
    const card = getItem(preferredMove.cards, 0);
    const cards = listCandidateCards(view, card, listPlayableCards(view), createTactics(view));
    return cards.map(createPlayMove);
  }
  const moves = listLegalMoves(view).filter(({ suit, choice }) => {
    const minTricks = choice === undefined ? MIN_SEARCH_TRICKS : EASY_LIMITS.call;
    return suit === undefined || estimateTricks(view, suit) >= minTricks;
  });
  return listCandidates(preferredMove, moves);
}

/** Near the target, a point's worth depends on the score, so this estimates the chance to win. */
function evaluatePoints(view: EuchreView, points: readonly number[]): number {
  const { targetScore } = view.rules.winCondition;
  if (targetScore === null) return getPointMargin(view, points);
  const countMissingPoints = (seatIndex: number): number => {
    const sideIndex = getSeatSide(view, seatIndex);
    return targetScore - getItem(view.scores, sideIndex) - getItem(points, sideIndex);
  };
  const ownCount = countMissingPoints(view.seatIndex);
  const opponentCount = countMissingPoints(view.seatIndex + 1);
  if (ownCount <= 0 || opponentCount <= 0) return Number(ownCount < opponentCount);
  const lead = (opponentCount - ownCount) / Math.sqrt(ownCount + opponentCount);
  return 1 / (1 + Math.exp(-LEAD_SLOPE * lead));
}

export function chooseHardMove(view: EuchreView, context: BotContext): Generator<Move, Move> {
  const rateBids = createBidLikelihood(view);
  const ratePlays = createPlayLikelihood(view, chooseTrickPlay);
  return searchMove(view, context, {
    candidates: listSearchMoves(view),
    getPrompt,
    applyMove,
    choosePlayoutMove: (playoutView) =>
      isSameSide(view, playoutView.seatIndex, view.seatIndex)
        ? chooseHeuristicMove(playoutView)
        : chooseEasyMove(playoutView),
    canHold: view.state.contract ? createVoidConstraint(view, getRanking(view)) : undefined,
    getLikelihood: (world) => rateBids(world) * ratePlays(world),
    maxSampleCount: MAX_SAMPLE_COUNT,
    evaluate: (_round, result) => (result ? evaluatePoints(view, result.points) : 0),
  });
}
