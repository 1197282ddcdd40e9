// The points that a side wins in the card play of Belote and Coinche.
import { countWhere, createRange, getItem, getLastItem, sumBy } from '../collections/arrays';
import type { ScoreItem } from '../round/round';
import { getSeatSide } from '../round/seats';
import { getContractRanking, type BelotePlayData } from './belotePlay';
import { getContract } from './contract';
import { createScoreItem, createSideItem } from './scoreItems';

export const LAST_TRICK_POINTS = 10;
/** Replaces `LAST_TRICK_POINTS` for a side that wins every trick. */
export const CAPOT_POINTS = 100;
const BELOTE_POINTS = 20;

export function getTakerSide(round: BelotePlayData): number {
  return getSeatSide(round, getContract(round).takerIndex);
}

/** Returns the side that has won every trick, if one has. */
export function findCapotSide(round: BelotePlayData): number | null {
  const sideIndexes = round.state.completedTricks.map((trick) =>
    getSeatSide(round, trick.winnerIndex),
  );
  return new Set(sideIndexes).size === 1 ? getItem(sideIndexes, 0) : null;
}

/** Returns, for each side, the value of the cards in the tricks that it has won so far. */
export function sumCardPoints(round: BelotePlayData): number[] {
  const { getValue } = getContractRanking(round);
  return createRange(round.scores.length).map((sideIndex) =>
    sumBy(round.state.completedTricks, (trick) =>
      getSeatSide(round, trick.winnerIndex) === sideIndex ? sumBy(trick.cards, getValue) : 0,
    ),
  );
}

/** Itemizes the cards and the last trick of a finished round. */
export function listTrickItems(round: BelotePlayData): ScoreItem[] {
  const lastSideIndex = getSeatSide(round, getLastItem(round.state.completedTricks).winnerIndex);
  const isCapot = findCapotSide(round) !== null;
  return [
    { label: { code: 'cardPointsItem' }, values: sumCardPoints(round) },
    createSideItem(
      { code: isCapot ? 'capotItem' : 'lastTrickItem' },
      round.scores.length,
      lastSideIndex,
      isCapot ? CAPOT_POINTS : LAST_TRICK_POINTS,
    ),
  ];
}

export function createBeloteItem(round: BelotePlayData): ScoreItem {
  const beloteCounts = createRange(round.scores.length).map((sideIndex) =>
    countWhere(round.state.belotes, ({ seatIndex }) => getSeatSide(round, seatIndex) === sideIndex),
  );
  const values = beloteCounts.map((beloteCount) => beloteCount * BELOTE_POINTS);
  return createScoreItem({ code: 'beloteItem' }, values);
}
