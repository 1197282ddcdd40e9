import { createRedealResult } from '../../mechanics/redeal';
import { createScoreItem, createSideItem, sumScoreItems } from '../../mechanics/scoreItems';
import type { Message } from '../../round/message';
import type { RoundResult, ScoreItem } from '../../round/round';
import { getNextSeat } from '../../round/seats';
import { getCards, getPlayedZone } from '../../round/zones';
import { sumCardValues } from '../../rules/rules';
import { isDoubled, type GinData, type GinRound, type Knock } from './state';

type Outcome = Knock['kind'] | 'undercut';

const MODERN_BONUSES: Record<Outcome, number> = { knock: 0, gin: 25, bigGin: 31, undercut: 25 };
const CLASSIC_BONUSES: Record<Outcome, number> = { knock: 0, gin: 20, bigGin: 31, undercut: 10 };

export function getShownDeadwood(round: GinData, seatIndex: number): number {
  return sumCardValues(round.rules, getCards(round, getPlayedZone(seatIndex)));
}

/** Gin is never undercut. A plain knock is, by deadwood that is lower or equal. */
function getOutcome(round: GinRound, knock: Knock): { outcome: Outcome; winnerIndex: number } {
  const defenderIndex = getNextSeat(round, knock.seatIndex);
  const isUndercut =
    knock.kind === 'knock' &&
    getShownDeadwood(round, defenderIndex) <= getShownDeadwood(round, knock.seatIndex);
  if (isUndercut) return { outcome: 'undercut', winnerIndex: defenderIndex };
  return { outcome: knock.kind, winnerIndex: knock.seatIndex };
}

export function describeOutcome(round: GinRound, knock: Knock): Message {
  const { outcome, winnerIndex } = getOutcome(round, knock);
  return { code: `${outcome}Headline`, seatIndex: winnerIndex };
}

/** The winner scores the loser's deadwood, less its own, plus the bonus of the outcome. */
function listScoreItems(round: GinRound, knock: Knock): ScoreItem[] {
  const { outcome, winnerIndex } = getOutcome(round, knock);
  const createWinnerItem = (label: Message, value: number): ScoreItem[] =>
    value === 0 ? [] : [createSideItem(label, round.seatCount, winnerIndex, value)];
  const createDeadwoodItem = (seatIndex: number, sign: number): ScoreItem[] => {
    const cards = [...getCards(round, getPlayedZone(seatIndex))];
    const label = { code: 'deadwoodItem', seatIndex, cards };
    return createWinnerItem(label, sign * getShownDeadwood(round, seatIndex));
  };
  const bonuses = round.rules.options.classicBonuses ? CLASSIC_BONUSES : MODERN_BONUSES;
  return [
    ...createDeadwoodItem(getNextSeat(round, winnerIndex), 1),
    ...createDeadwoodItem(winnerIndex, -1),
    ...createWinnerItem({ code: `${outcome}Item` }, bonuses[outcome]),
  ];
}

export function scoreRound(round: GinRound): RoundResult<null> {
  const { knock } = round.state;
  if (knock === null) return createRedealResult(round, null, { code: 'voidDeal' });
  const items = listScoreItems(round, knock);
  if (isDoubled(round)) {
    items.push(createScoreItem({ code: 'doubledItem' }, sumScoreItems(items, round.seatCount)));
  }
  return {
    points: sumScoreItems(items, round.seatCount),
    items,
    headline: describeOutcome(round, knock),
    carryOver: null,
  };
}
