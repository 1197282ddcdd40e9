import { filterBySuit, getFace, getRank, type Card, type Rank } from '../../cards/card';
import { findMaxBy, getItem, sortBy, sumBy } from '../../collections/arrays';
import { createScoreItem, omitBlankItems, sumScoreItems } from '../../mechanics/scoreItems';
import { findSoleLeader, isTeamRound, listWonCardsBySide } from '../../mechanics/sideCards';
import type { Message } from '../../round/message';
import type { RoundResult, ScoreItem } from '../../round/round';
import type { Rules } from '../../rules/rules';
import { COINS, SETTEBELLO, type ScopaRound } from './state';

const PRIMIERA_VALUES: Partial<Record<Rank, number>> = {
  '7': 21,
  '6': 18,
  A: 16,
  '5': 15,
  '4': 14,
  '3': 13,
  '2': 12,
};
export const PRIMIERA_COURT_VALUE = 10;
const MIN_NAPOLA_LENGTH = 3;

export function getPrimieraValue(card: Card): number {
  return PRIMIERA_VALUES[getRank(card)] ?? PRIMIERA_COURT_VALUE;
}

/** Lists the best card of each suit. A side that lacks a suit has no primiera. */
function listPrimieraCards(rules: Rules, cards: readonly Card[]): Card[] {
  const cardsBySuit = rules.deck.suits.map((suit) => filterBySuit(cards, suit));
  if (cardsBySuit.some((suitCards) => suitCards.length === 0)) return [];
  return cardsBySuit.map((suitCards) => findMaxBy(suitCards, getPrimieraValue));
}

/** Scores the unbroken run of coins from the ace. */
export function scoreNapola(rules: Pick<Rules, 'rankOrder'>, cards: readonly Card[]): number {
  const coinRanks = filterBySuit(cards, COINS).map(getRank);
  const gapIndex = rules.rankOrder.findIndex((rank) => !coinRanks.includes(rank));
  const runLength = gapIndex === -1 ? rules.rankOrder.length : gapIndex;
  return runLength >= MIN_NAPOLA_LENGTH ? runLength : 0;
}

/** Gives a point to the highest of `totals`, and to nobody in a tie. The label states the top two. */
function createMajorityItem(category: Message, totals: readonly number[]): ScoreItem {
  const [value, total] = sortBy(totals, (sideTotal) => -sideTotal);
  const leaderIndex = findSoleLeader(totals);
  const code = leaderIndex === null ? 'tiedItem' : 'majorityItem';
  return {
    label: { ...category, code, term: category.code, value, total },
    values: totals.map((_total, sideIndex) => (sideIndex === leaderIndex ? 1 : null)),
  };
}

function createPrimieraItem(rules: Rules, wonCards: readonly Card[][]): ScoreItem {
  const primieras = wonCards.map((cards) => listPrimieraCards(rules, cards));
  const totals = primieras.map((cards) => sumBy(cards, getPrimieraValue));
  const cards = getItem(primieras, totals.indexOf(Math.max(...totals)));
  return createMajorityItem({ code: 'primiera', cards }, totals);
}

function createHeadline(round: ScopaRound, points: readonly number[]): Message {
  // The first seat of a side has the side's index.
  const seatIndex = findSoleLeader(points);
  if (seatIndex === null) return { code: 'evenRound' };
  return { code: isTeamRound(round) ? 'teamWinsRound' : 'winsRound', seatIndex };
}

export function scoreRound(round: ScopaRound): RoundResult<null> {
  const { rules, state } = round;
  const wonCards = listWonCardsBySide(round);
  const cardCounts = wonCards.map((cards) => cards.length);
  const coinCounts = wonCards.map((cards) => filterBySuit(cards, COINS).length);
  const settebelloPoints = wonCards.map((cards) =>
    cards.map(getFace).includes(SETTEBELLO) ? 1 : 0,
  );
  const napolaPoints = wonCards.map((cards) =>
    rules.options.napola ? scoreNapola(rules, cards) : 0,
  );
  const sweepLabel = { code: rules.options.fifteen ? 'escobasItem' : 'scopeItem' };
  const items = [
    createMajorityItem({ code: 'cards' }, cardCounts),
    createMajorityItem({ code: 'suitName', suit: COINS }, coinCounts),
    createScoreItem({ code: 'settebelloItem' }, settebelloPoints),
    createPrimieraItem(rules, wonCards),
    ...omitBlankItems([
      createScoreItem(sweepLabel, state.sweepCounts),
      createScoreItem({ code: 'napolaItem' }, napolaPoints),
    ]),
  ];
  const points = sumScoreItems(items, wonCards.length);
  return { points, items, headline: createHeadline(round, points), carryOver: null };
}
