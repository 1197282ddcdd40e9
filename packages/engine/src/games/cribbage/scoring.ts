import { getItem, groupBy, repeatItem } from '../../collections/arrays';
import {
  createScoreItem,
  createSideItem,
  omitBlankItems,
  sumScoreItems,
} from '../../mechanics/scoreItems';
import { isTeamRound } from '../../mechanics/sideCards';
import type { Message } from '../../round/message';
import type { RoundResult, ScoreItem } from '../../round/round';
import { getSeatSide } from '../../round/seats';
import {
  listHandCombinations,
  listStarterCombinations,
  sumPoints,
  type Combination,
} from './combinations';
import { describeCombination } from './describeCombination';
import { getTargetScore } from './rules';
import {
  findWinningSide,
  getStarter,
  type CribbageCarryOver,
  type CribbageRound,
  type ShownHand,
} from './state';

/** A side that ends further than this from the target is skunked: below 91 in a game to 121. */
const SKUNK_MARGIN = 30;
const MATCH_GAME_POINTS = 2;

/** Creates one line for each kind of combination: "3 fifteens", "Run of 4". */
function createCombinationItems(
  round: CribbageRound,
  seatIndex: number,
  combinations: readonly Combination[],
): ScoreItem[] {
  const groups = groupBy(combinations, (combination) => describeCombination(combination).term);
  return [...groups.values()].map((group) => {
    const code = group.length === 1 ? 'combinationItem' : 'combinationsItem';
    const label = { code, ...describeCombination(getItem(group, 0)), total: group.length };
    const sideIndex = getSeatSide(round, seatIndex);
    return createSideItem(label, round.scores.length, sideIndex, sumPoints(group));
  });
}

/** The first line shows the cards and the starter. It has a value only if they score nothing. */
function createHandItems(round: CribbageRound, hand: ShownHand): ScoreItem[] {
  const { seatIndex, cards, isCrib } = hand;
  const starter = getStarter(round);
  const sideCount = round.scores.length;
  const label = { code: isCrib ? 'cribOf' : 'handOf', seatIndex, cards: [...cards, starter] };
  const combinations = listHandCombinations(round.rules, cards, starter, isCrib);
  if (combinations.length === 0) {
    return [createSideItem(label, sideCount, getSeatSide(round, seatIndex), 0)];
  }
  return [
    { label, values: repeatItem(null, sideCount) },
    ...createCombinationItems(round, seatIndex, combinations),
  ];
}

function scoreDeal(round: CribbageRound): RoundResult<CribbageCarryOver> {
  const { playPoints, countedHands, backPegs, gamePoints } = round.state;
  const heels = listStarterCombinations(getStarter(round));
  const items = [
    ...createCombinationItems(round, round.dealerIndex, heels),
    ...omitBlankItems([createScoreItem({ code: 'peggingItem' }, playPoints)]),
    ...countedHands.flatMap((hand) => createHandItems(round, hand)),
  ];
  const points = sumScoreItems(items, round.scores.length);
  return { points, items, headline: null, carryOver: { backPegs, gamePoints } };
}

/** The first seat of side `n` is seat `n`. */
function describeWin(round: CribbageRound, sideIndex: number, term: string): Message {
  if (!isTeamRound(round)) return { code: 'soloWin', seatIndex: sideIndex, term };
  const otherSeatIndex = sideIndex + round.scores.length;
  return { code: 'teamWin', seatIndex: sideIndex, otherSeatIndex, term };
}

function scoreSkunksGame(
  round: CribbageRound,
  winnerIndex: number,
): RoundResult<CribbageCarryOver> {
  const { frontPegs } = round.state;
  const deal = scoreDeal(round);
  const skunkLine = getTargetScore(round.rules) - SKUNK_MARGIN;
  const isSkunk = frontPegs.every((score, index) => index === winnerIndex || score < skunkLine);
  const gamePoints = [...round.state.gamePoints];
  gamePoints[winnerIndex] = getItem(gamePoints, winnerIndex) + (isSkunk ? MATCH_GAME_POINTS : 1);
  if (getItem(gamePoints, winnerIndex) >= MATCH_GAME_POINTS) {
    const headline = describeWin(round, winnerIndex, isSkunk ? 'withSkunk' : 'secondGame');
    return { ...deal, headline };
  }

  const resetValues = frontPegs.map((score) => -score);
  const items = [...deal.items, createScoreItem({ code: 'newGameItem' }, resetValues)];
  return {
    points: sumScoreItems(items, frontPegs.length),
    items,
    headline: describeWin(round, winnerIndex, 'firstGame'),
    carryOver: { backPegs: repeatItem(0, frontPegs.length), gamePoints },
  };
}

export function scoreRound(round: CribbageRound): RoundResult<CribbageCarryOver> {
  const winnerIndex = findWinningSide(round);
  if (winnerIndex === null) return scoreDeal(round);
  if (round.rules.options.skunks) return scoreSkunksGame(round, winnerIndex);
  return { ...scoreDeal(round), headline: describeWin(round, winnerIndex, 'theGame') };
}
