import { createRange, excludeItems, getItem, sumBy } from '../../collections/arrays';
import {
  createBeloteItem,
  findCapotSide,
  getTakerSide,
  listTrickItems,
} from '../../mechanics/beloteScoring';
import { getContract } from '../../mechanics/contract';
import {
  createScoreItem,
  createSideItem,
  omitBlankItems,
  sumScoreItems,
} from '../../mechanics/scoreItems';
import { countTricks } from '../../mechanics/tricks';
import type { Message } from '../../round/message';
import type { RoundResult, ScoreItem } from '../../round/round';
import { getSeatSide } from '../../round/seats';
import type { BeloteCarryOver, BeloteRound } from './state';

/** The points of a finished round, before the contract moves any of them. */
interface Tally {
  takerSideIndex: number;
  takerTotal: number;
  bestDefenderTotal: number;
  /** Several only with three seats, when both defenders tie. */
  bestDefenderIndexes: number[];
  /** Indexed by side: everything but the belote, which never changes sides. */
  transferablePoints: number[];
}

interface Settlement {
  items: ScoreItem[];
  headline: Message;
  disputedPoints: number;
}

function listDeclarationItems(round: BeloteRound): ScoreItem[] {
  return round.state.declarations.map(({ seatIndex, kind, cards, points }) =>
    createSideItem(
      { code: kind, cards },
      round.scores.length,
      getSeatSide(round, seatIndex),
      points,
    ),
  );
}

function createTally(round: BeloteRound, playItems: ScoreItem[], beloteItem: ScoreItem): Tally {
  const sideCount = round.scores.length;
  const takerSideIndex = getTakerSide(round);
  const totals = sumScoreItems([...playItems, beloteItem], sideCount);
  const defenderIndexes = excludeItems(createRange(sideCount), [takerSideIndex]);
  const bestDefenderTotal = Math.max(...defenderIndexes.map((index) => getItem(totals, index)));
  return {
    takerSideIndex,
    takerTotal: getItem(totals, takerSideIndex),
    bestDefenderTotal,
    bestDefenderIndexes: defenderIndexes.filter((index) => totals[index] === bestDefenderTotal),
    transferablePoints: sumScoreItems(playItems, sideCount),
  };
}

/** Shares `points` between `sideIndexes`. The first of them gets an odd point. */
function sharePoints(round: BeloteRound, points: number, sideIndexes: number[]): number[] {
  const share = Math.floor(points / sideIndexes.length);
  return createRange(round.scores.length).map((sideIndex) => {
    if (sideIndex === sideIndexes[0]) return share + (points % sideIndexes.length);
    return sideIndexes.includes(sideIndex) ? share : 0;
  });
}

/** Moves the transferable points of `loserIndexes` to `winnerIndexes`. */
function listTransferValues(
  round: BeloteRound,
  tally: Tally,
  loserIndexes: number[],
  winnerIndexes: number[],
): number[] {
  const points = sumBy(loserIndexes, (index) => getItem(tally.transferablePoints, index));
  return sharePoints(round, points, winnerIndexes).map((share, index) =>
    loserIndexes.includes(index) ? -getItem(tally.transferablePoints, index) : share,
  );
}

function createAwardItem(round: BeloteRound, winnerIndexes: number[]): ScoreItem {
  const values = sharePoints(round, round.state.disputedPoints, winnerIndexes);
  return createScoreItem({ code: 'litigeAwardItem' }, values);
}

function settleMadeContract(round: BeloteRound, tally: Tally): Settlement {
  const winnerIndexes = [tally.takerSideIndex];
  const isCapot = findCapotSide(round) === tally.takerSideIndex;
  // Sides without a trick hold nothing transferable but their declarations.
  const loserIndexes = isCapot ? excludeItems(createRange(round.scores.length), winnerIndexes) : [];
  const values = listTransferValues(round, tally, loserIndexes, winnerIndexes);
  return {
    items: [
      createScoreItem({ code: 'capotDeclarationsItem' }, values),
      createAwardItem(round, winnerIndexes),
    ],
    headline: { code: isCapot ? 'madeCapot' : 'madeContract' },
    disputedPoints: 0,
  };
}

function settleFailedContract(round: BeloteRound, tally: Tally): Settlement {
  const winnerIndexes = tally.bestDefenderIndexes;
  const values = listTransferValues(round, tally, [tally.takerSideIndex], winnerIndexes);
  return {
    items: [
      createScoreItem({ code: 'failedContractItem' }, values),
      createAwardItem(round, winnerIndexes),
    ],
    headline: { code: 'failedContract' },
    disputedPoints: 0,
  };
}

function settleLitige(
  round: BeloteRound,
  { takerSideIndex, transferablePoints }: Tally,
): Settlement {
  const points = getItem(transferablePoints, takerSideIndex);
  return {
    items: [createSideItem({ code: 'litigeItem' }, round.scores.length, takerSideIndex, -points)],
    headline: { code: 'litige' },
    disputedPoints: round.state.disputedPoints + points,
  };
}

function settleContract(round: BeloteRound, tally: Tally): Settlement {
  if (tally.takerTotal > tally.bestDefenderTotal) return settleMadeContract(round, tally);
  if (tally.takerTotal < tally.bestDefenderTotal) return settleFailedContract(round, tally);
  return settleLitige(round, tally);
}

export function scoreRound(round: BeloteRound): RoundResult<BeloteCarryOver> {
  const playItems = [...listTrickItems(round), ...listDeclarationItems(round)];
  const beloteItem = createBeloteItem(round);
  const tally = createTally(round, playItems, beloteItem);
  const settlement = settleContract(round, tally);
  const items = omitBlankItems([...playItems, beloteItem, ...settlement.items]);
  return {
    points: sumScoreItems(items, round.scores.length),
    items,
    headline: {
      ...settlement.headline,
      seatIndex: getContract(round).takerIndex,
      value: tally.takerTotal,
      total: tally.bestDefenderTotal,
    },
    carryOver: settlement.disputedPoints,
    trickCounts: countTricks(round),
  };
}
