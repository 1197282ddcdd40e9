// The only code that reads feats out of the games' round results.
import { getSideIndex, sumBy, type RoundResult } from '@card-table/engine';
import { getTallyLimit, ROUND_METRICS, type RoundMetric, type Tally } from './metrics';

/** One scored round, as it concerns one seat. */
interface SeatRound {
  gameId: string;
  result: RoundResult;
  seatIndex: number;
  sideIndex: number;
}

const CONTRACT_HEADLINES = [
  'madeContract',
  'madeCapot',
  'contractMade',
  'madeIt',
  'marched',
  'marchedAlone',
];
const GIN_HEADLINES = ['ginHeadline', 'bigGinHeadline'];
const GO_OUT_HEADLINES = ['wentOut', 'wentRummy', 'isPresident', 'knockHeadline', ...GIN_HEADLINES];

/** Returns 1 when the headline is one of `codes` and names a seat of the player's side. */
function countHeadline({ result, sideIndex }: SeatRound, codes: string[]): number {
  const { headline, points } = result;
  if (headline?.seatIndex === undefined || !codes.includes(headline.code)) return 0;
  return Number(getSideIndex(headline.seatIndex, points.length) === sideIndex);
}

/** Returns what the score items labelled with one of `codes` give the player's side. */
function sumItems({ result, sideIndex }: SeatRound, codes: string[]): number {
  const items = result.items.filter((item) => codes.includes(item.label.code));
  return sumBy(items, (item) => item.values[sideIndex] ?? 0);
}

function countItem(round: SeatRound, code: string): number {
  return Number(sumItems(round, [code]) > 0);
}

function countContracts(round: SeatRound): number {
  if (round.gameId === 'spades') return countItem(round, 'bidAndTricks');
  if (round.gameId === 'ohHell') return countItem(round, 'exactBidItem');
  return countHeadline(round, CONTRACT_HEADLINES);
}

/** A round of Hearts without a heart or the queen of spades, in which nobody shot the moon. */
function countCleanRounds(round: SeatRound): number {
  const isPlainRound = round.gameId === 'hearts' && round.result.headline === null;
  return Number(isPlainRound && sumItems(round, ['heartsItem', 'queenItem']) === 0);
}

function countNils({ result, seatIndex }: SeatRound): number {
  const labels = result.items.map((item) => item.label);
  return Number(
    labels.some((label) => label.code === 'nilMadeItem' && label.seatIndex === seatIndex),
  );
}

const COUNTERS_BY_METRIC: Record<RoundMetric, (round: SeatRound) => number> = {
  tricks: ({ result, seatIndex }) => result.trickCounts?.[seatIndex] ?? 0,
  contracts: countContracts,
  moonShots: (round) => countHeadline(round, ['shotTheMoon']),
  cleanRounds: countCleanRounds,
  capots: (round) => countItem(round, 'capotItem'),
  belotes: (round) => countItem(round, 'beloteItem'),
  petits: (round) => countItem(round, 'petitAuBoutItem'),
  presidencies: (round) => countHeadline(round, ['isPresident']),
  kemsCalls: (round) => countHeadline(round, ['rightKems', 'rightDoubleKems', 'rightCounter']),
  goOuts: (round) => countHeadline(round, GO_OUT_HEADLINES),
  gins: (round) => countHeadline(round, GIN_HEADLINES),
  sweeps: (round) => sumItems(round, ['scopeItem', 'escobasItem']),
  nils: countNils,
  marches: (round) => countHeadline(round, ['marched', 'marchedAlone']),
};

/** Totals what `seatIndex` achieved in `results`. A partnership shares its feats, not its tricks. */
export function tallyRounds(gameId: string, results: RoundResult[], seatIndex: number): Tally {
  const rounds = results.map((result) => {
    const sideIndex = getSideIndex(seatIndex, result.points.length);
    return { gameId, result, seatIndex, sideIndex };
  });
  const tally: Tally = {};
  for (const metric of ROUND_METRICS) {
    const count = sumBy(rounds, COUNTERS_BY_METRIC[metric]);
    if (count > 0) tally[metric] = Math.min(count, getTallyLimit(metric));
  }
  return tally;
}
