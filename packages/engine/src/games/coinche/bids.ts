// The contracts that can be bid. Their values derive from the points in the deck.
import { createRange, getItem, sumBy } from '../../collections/arrays';
import { getBeloteRanking, getTrumpSuit, type BeloteTrump } from '../../mechanics/beloteRanking';
import { CAPOT_POINTS, LAST_TRICK_POINTS } from '../../mechanics/beloteScoring';
import type { Message } from '../../round/message';
import type { Move } from '../../round/move';
import { getDeck } from '../../rules/rules';
import type { Bid, CoincheData, Double } from './state';

export const BID_STEP = 10;

function roundDownToBid(points: number): number {
  return Math.floor(points / BID_STEP) * BID_STEP;
}

function sumDeckPoints({ rules, seatCount }: CoincheData): number {
  const { getValue } = getBeloteRanking(rules, getItem(rules.deck.suits, 0));
  return sumBy(getDeck(rules, seatCount), getValue);
}

/** Returns the value of the bid that promises every trick: 250 with the standard deck. */
export function getCapotValue(round: CoincheData): number {
  return roundDownToBid(sumDeckPoints(round) + CAPOT_POINTS);
}

/** Lists the values above the last bid: 80 to 160 with the standard deck, then the capot. */
export function listOpenBidValues(round: CoincheData): number[] {
  const { bids, double } = round.state;
  if (double !== null) return [];
  const roundPoints = sumDeckPoints(round) + LAST_TRICK_POINTS;
  const minValue = roundDownToBid(roundPoints / 2);
  const valueCount = (roundDownToBid(roundPoints) - minValue) / BID_STEP + 1;
  const pointValues = createRange(valueCount).map((index) => minValue + index * BID_STEP);
  const lastValue = bids.at(-1)?.bidValue ?? 0;
  return [...pointValues, getCapotValue(round)].filter((value) => value > lastValue);
}

export function listTrumps({ rules }: CoincheData): BeloteTrump[] {
  const { suits } = rules.deck;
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
