import { getItem, sumBy } from '../../collections/arrays';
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
import { TEAM_COUNT } from '../../mechanics/sideCards';
import { countTricks } from '../../mechanics/tricks';
import type { Message } from '../../round/message';
import type { RoundResult, ScoreItem } from '../../round/round';
import { getMultiplier } from './auction';
import { describeBid, getCapotValue } from './bids';
import type { CoincheRound } from './state';

interface Outcome {
  isMade: boolean;
  winnerSideIndex: number;
  headline: Message;
}

function getOtherSide(sideIndex: number): number {
  return (sideIndex + 1) % TEAM_COUNT;
}

/** The takers must reach their bid and outscore the defenders, with the belote counted in both. */
function evaluateContract(round: CoincheRound, totals: readonly number[]): Outcome {
  const { bidValue, takerIndex } = getContract(round);
  const takerSideIndex = getTakerSide(round);
  const takerTotal = getItem(totals, takerSideIndex);
  const defenderTotal = getItem(totals, getOtherSide(takerSideIndex));
  const createOutcome = (isMade: boolean, headline: Message): Outcome => ({
    isMade,
    winnerSideIndex: isMade ? takerSideIndex : getOtherSide(takerSideIndex),
    headline: { seatIndex: takerIndex, value: takerTotal, total: bidValue, ...headline },
  });

  if (bidValue === getCapotValue(round)) {
    const isCapot = findCapotSide(round) === takerSideIndex;
    return createOutcome(isCapot, { code: isCapot ? 'madeCapot' : 'failedCapot' });
  }
  if (takerTotal < bidValue) return createOutcome(false, { code: 'failedContract' });
  if (takerTotal > defenderTotal) return createOutcome(true, { code: 'madeContract' });
  return createOutcome(false, { code: 'failedMajority', total: defenderTotal });
}

/** The losers forfeit their tricks, unless they defended against an undoubled contract. */
function createForfeitItem(
  round: CoincheRound,
  outcome: Outcome,
  trickPoints: readonly number[],
): ScoreItem {
  const isForfeited = !outcome.isMade || round.state.double !== null;
  const points = isForfeited ? getItem(trickPoints, getOtherSide(outcome.winnerSideIndex)) : 0;
  return createScoreItem(
    { code: outcome.isMade ? 'failedCoincheItem' : 'failedContractItem' },
    trickPoints.map((_points, index) => (index === outcome.winnerSideIndex ? points : -points)),
  );
}

/** A double multiplies the bid, or the tricks where the bid itself scores nothing. */
function listStakeItems(
  round: CoincheRound,
  outcome: Outcome,
  trickPoints: readonly number[],
): ScoreItem[] {
  const contract = getContract(round);
  const multiplier = getMultiplier(round);
  const scoresBid = round.rules.options.scoringMethod !== 'cardsOnly';
  const stake = scoresBid ? contract.bidValue : sumBy(trickPoints, (points) => points);
  const createWinnerItem = (label: Message, points: number): ScoreItem =>
    createSideItem(label, TEAM_COUNT, outcome.winnerSideIndex, points);

  const bidLabel = describeBid(round, contract, { code: 'bidItem' }, { code: 'capotBidItem' });
  const items = scoresBid ? [createWinnerItem(bidLabel, stake)] : [];
  const { double } = round.state;
  if (double === null) return items;
  const doubleLabel = { code: 'doubleItem', term: double, value: multiplier };
  return [...items, createWinnerItem(doubleLabel, stake * (multiplier - 1))];
}

export function scoreRound(round: CoincheRound): RoundResult<null> {
  const trickItems = listTrickItems(round);
  const trickPoints = sumScoreItems(trickItems, TEAM_COUNT);
  const playItems = [...trickItems, createBeloteItem(round)];
  const outcome = evaluateContract(round, sumScoreItems(playItems, TEAM_COUNT));
  const scoresCards = round.rules.options.scoringMethod !== 'bidOnly';
  const cardItems = [...playItems, createForfeitItem(round, outcome, trickPoints)];
  const items = omitBlankItems([
    ...(scoresCards ? cardItems : []),
    ...listStakeItems(round, outcome, trickPoints),
  ]);
  return {
    points: sumScoreItems(items, TEAM_COUNT),
    items,
    headline: outcome.headline,
    carryOver: null,
    trickCounts: countTricks(round),
  };
}
