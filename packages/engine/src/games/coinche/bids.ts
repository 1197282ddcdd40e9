// The contracts that can be bid. Their values derive from the points in the deck.
import { createRange, getItem, sumBy } from '../../collections/arrays';
import { getBeloteRanking, getTrumpSuit, type BeloteTrump } from '../../mechanics/beloteRanking';
import { CAPOT_POINTS, LAST_TRICK_POINTS } from '../../mechanics/beloteScoring';
import type { Message } from '../../round/message';
import type { Move } from '../../round/move';
import { getHandSize } from '../../rules/custom/deckMeasures';
import { getDeck } from '../../rules/rules';
import type { Bid, CoincheData, Double } from './state';

export const BID_STEP = 10;
/** A richer deck is bid in larger steps, so that the values stay this few. */
const MAX_POINT_BID_COUNT = 12;

type Table = Pick<CoincheData, 'rules' | 'seatCount'>;

function roundDownToBid(points: number): number {
  return Math.floor(points / BID_STEP) * BID_STEP;
}

/** Returns the card points of a round: the deck's, or their expected share if some stay undealt. */
function sumDeckPoints({ rules, seatCount }: Table): number {
  const trump = rules.trump === 'variable' ? getItem(rules.deck.suits, 0) : rules.trump;
  const { getValue } = getBeloteRanking(rules, trump === 'none' ? 'noTrump' : trump);
  const deck = getDeck(rules, seatCount);
  return (sumBy(deck, getValue) * seatCount * getHandSize(rules, seatCount)) / deck.length;
}

/** Returns the value of the bid that promises every trick: 250 with the standard deck. */
export function getCapotValue(round: Table): number {
  return roundDownToBid(sumDeckPoints(round) + CAPOT_POINTS);
}

/** Lists the bids from half of a round's points to all of them: 80 to 160 with the standard deck. */
export function listPointBidValues(round: Table): number[] {
  const roundPoints = sumDeckPoints(round) + LAST_TRICK_POINTS;
  const minValue = Math.max(BID_STEP, roundDownToBid(roundPoints / 2));
  const span = roundDownToBid(roundPoints) - minValue;
  const step = BID_STEP * Math.ceil((span / BID_STEP + 1) / MAX_POINT_BID_COUNT);
  return createRange(Math.floor(span / step) + 1).map((index) => minValue + index * step);
}

/** Lists the values above the last bid, with the capot last. */
export function listOpenBidValues(round: CoincheData): number[] {
  const { bids, double } = round.state;
  if (double !== null) return [];
  const lastValue = bids.at(-1)?.bidValue ?? 0;
  return [...listPointBidValues(round), getCapotValue(round)].filter((value) => value > lastValue);
}

export function listTrumps({ rules }: CoincheData): BeloteTrump[] {
  if (rules.trump === 'none') return ['noTrump'];
  const suits = rules.trump === 'variable' ? rules.deck.suits : [rules.trump];
  return rules.options.noTrumpAndAllTrump ? [...suits, 'noTrump', 'allTrump'] : suits;
}

export function createBidMove(bidValue: number, trump: BeloteTrump): Move {
  return { action: 'bid', cards: [], bidValue, choice: trump };
}

export function createDoubleMove(double: Double): Move {
  return { action: 'declare', cards: [], choice: double };
}

/** Returns the fields that make `{{term}}` name `trump`. */
export function getTrumpTerm(trump: BeloteTrump): Pick<Message, 'suit'> & { term: string } {
  const suit = getTrumpSuit(trump);
  return suit === null ? { term: trump } : { term: 'suitIcon', suit };
}

/** Fills `bid` into `pointMessage`, or into `capotMessage` where the bid is a capot. */
export function describeBid(
  round: CoincheData,
  { bidValue, trump }: Omit<Bid, 'takerIndex'>,
  pointMessage: Message = { code: 'pointBid' },
  capotMessage: Message = { code: 'capotBid' },
): Message {
  const message = bidValue === getCapotValue(round) ? capotMessage : pointMessage;
  return { ...message, value: bidValue, ...getTrumpTerm(trump) };
}
