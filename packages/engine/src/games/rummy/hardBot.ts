import {
  estimateDiscardRisk,
  getExpectedGain,
  listDiscardCandidates,
} from '../../bots/meldTactics';
import { listUnknownCards } from '../../bots/sampleRound';
import { isJoker, type Card } from '../../cards/card';
import { countWhere, excludeItems, findMinBy, getItem } from '../../collections/arrays';
import { excludeLayOffs, planLayOffs } from '../../mechanics/layOffs';
import { listArrangements, type Arrangement } from '../../mechanics/meldArrangement';
import { DRAW_STOCK_MOVE, TAKE_DISCARD_MOVE } from '../../mechanics/meldTurn';
import { createPlayMove, type Move } from '../../round/move';
import { listSeats } from '../../round/seats';
import { getHand, getSeatHand } from '../../round/zones';
import { sumCardValues } from '../../rules/rules';
import { isDiscardUseful } from './easyBot';
import { listMeldingMoves, previewTake } from './legalMoves';
import { isPureRun, sumMeldValues } from './opening';
import { getRunRanks } from './rules';
import {
  MAX_REFILL_COUNT,
  getRequiredCard,
  getTableMelds,
  mustOpen,
  type RummyView,
} from './state';

// Costs are in points missing from an opening.
const UNMELDED_CARD_COST = 10;
const CARD_VALUE_WEIGHT = 0.1;
const MISSING_PURE_RUN_COST = 30;
/** The cost of a discard for each meld that it completes or extends for the next seat. */
const RISK_WEIGHT = 3;
/** The draws over which a partial meld may pay off. */
const DRAW_COUNT = 5;
/** An opponent with this many cards or fewer may go out on its next turn. */
const THREAT_HAND_SIZE = 2;

/** Lists the cards of the hand that can be neither melded nor laid off. */
function listUnplayableCards(view: RummyView): Card[] {
  const runRanks = getRunRanks(view.rules);
  const tableMelds = mustOpen(view, view.seatIndex) ? [] : getTableMelds(view);
  const unfitCards = excludeLayOffs(runRanks, tableMelds, getHand(view));
  const { deadwood } = findMinBy(listArrangements(runRanks, getHand(view)), (arrangement) =>
    countWhere(arrangement.deadwood, (card) => unfitCards.includes(card)),
  );
  return excludeLayOffs(runRanks, tableMelds, deadwood);
}

function getArrangementCost(view: RummyView, { melds, deadwood }: Arrangement): number {
  const { rules } = view;
  const cardCost = UNMELDED_CARD_COST * deadwood.length;
  if (!mustOpen(view, view.seatIndex)) {
    return cardCost + CARD_VALUE_WEIGHT * sumCardValues(rules, deadwood);
  }
  const shortfall = Math.max(0, rules.options.openingMinimum - sumMeldValues(rules, melds));
  const lacksPureRun = rules.options.pureRun && !melds.some(isPureRun);
  return cardCost + shortfall + (lacksPureRun ? MISSING_PURE_RUN_COST : 0);
}

function getDiscardCost(view: RummyView, card: Card, unknownCards: readonly Card[]): number {
  const runRanks = getRunRanks(view.rules);
  const getCost = (cards: readonly Card[]): number =>
    Math.min(...listArrangements(runRanks, cards).map((item) => getArrangementCost(view, item)));
  // Jokers stay whatever the discard, and leaving them out keeps the search small.
  const keptCards = getHand(view).filter((other) => other !== card && !isJoker(other));
  const gain = getExpectedGain(runRanks, keptCards, unknownCards, getCost);
  const layOffCount = planLayOffs(runRanks, getTableMelds(view), [card]).length;
  const risk = layOffCount + estimateDiscardRisk(view, runRanks, card, unknownCards);
  return getCost(keptCards) - DRAW_COUNT * gain + RISK_WEIGHT * risk;
}

function* searchDiscard(view: RummyView): Generator<Move, Move> {
  const unknownCards = listUnknownCards(view);
  const candidates = listDiscardCandidates(view, listUnplayableCards(view));
  let best = { card: getItem(candidates, 0), cost: Infinity };
  for (const card of candidates) {
    const cost = getDiscardCost(view, card, unknownCards);
    if (cost < best.cost) best = { card, cost };
    yield createPlayMove(best.card);
  }
  return createPlayMove(best.card);
}

function isRoundEnding(view: RummyView): boolean {
  const opponentIndexes = excludeItems(listSeats(view), [view.seatIndex]);
  return (
    view.state.refillCount === MAX_REFILL_COUNT ||
    opponentIndexes.some((seatIndex) => getSeatHand(view, seatIndex).length <= THREAT_HAND_SIZE) ||
    listUnplayableCards(view).length <= 1
  );
}

/** Until the round is about to end, holds its melds to go rummy, or once open, its jokers. */
function findMeldingMove(view: RummyView): Move | undefined {
  const moves = listMeldingMoves(view);
  const isObliged = getRequiredCard(view) !== null || mustOpen(view, view.seatIndex);
  if (isObliged || isRoundEnding(view)) return moves[0];
  if (!view.state.openedSeatIndexes.includes(view.seatIndex)) return undefined;
  return moves.find((move) => move.meldIndex === undefined || !move.cards.some(isJoker));
}

function shouldTakeDiscard(view: RummyView): boolean {
  if (!isDiscardUseful(view)) return false;
  if (mustOpen(view, view.seatIndex)) return true;
  return listUnplayableCards(previewTake(view)).length <= listUnplayableCards(view).length;
}

/** Counts the cards that would help it, avoids feeding the next seat and plays to go rummy. */
export function* chooseHardMove(view: RummyView): Generator<Move, Move> {
  if (!view.state.hasDrawn) return shouldTakeDiscard(view) ? TAKE_DISCARD_MOVE : DRAW_STOCK_MOVE;
  return findMeldingMove(view) ?? (yield* searchDiscard(view));
}
