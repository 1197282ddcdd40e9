import {
  estimateDiscardRisk,
  listDiscardCandidates,
  searchDiscard,
  type DiscardModel,
} from '../../bots/meldTactics';
import { listUnknownCards } from '../../bots/sampleRound';
import { isJoker, type Card } from '../../cards/card';
import { countWhere, excludeItems, findMinBy } from '../../collections/arrays';
import { excludeLayOffs, planLayOffs } from '../../mechanics/layOffs';
import { listArrangements, type Arrangement } from '../../mechanics/meldArrangement';
import { DRAW_STOCK_MOVE, TAKE_DISCARD_MOVE } from '../../mechanics/meldTurn';
import type { Move } from '../../round/move';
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

function createDiscardModel(view: RummyView): DiscardModel {
  const runRanks = getRunRanks(view.rules);
  const unknownCards = listUnknownCards(view);
  return {
    runRanks,
    // Jokers stay whatever the discard, and leaving them out keeps the search small.
    hand: getHand(view).filter((card) => !isJoker(card)),
    unknownCards,
    drawCount: DRAW_COUNT,
    getHandCost: (cards) =>
      Math.min(...listArrangements(runRanks, cards).map((item) => getArrangementCost(view, item))),
    getRiskCost: (card) => {
      const layOffCount = planLayOffs(runRanks, getTableMelds(view), [card]).length;
      return RISK_WEIGHT * (layOffCount + estimateDiscardRisk(view, runRanks, card, unknownCards));
    },
  };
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
  if (moves.length === 0) return undefined;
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
  const meldingMove = findMeldingMove(view);
  if (meldingMove) return meldingMove;
  const cards = listDiscardCandidates(view, listUnplayableCards(view));
  return yield* searchDiscard(cards, createDiscardModel(view));
}
