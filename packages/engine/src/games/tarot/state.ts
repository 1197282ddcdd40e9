import { EXCUSE, type Card, type Rank, type Suit } from '../../cards/card';
import { createRanking, type CardRanking } from '../../mechanics/cardRanking';
import type { Trick, TrickState } from '../../mechanics/tricks';
import type { Round, RoundData, SeatView } from '../../round/round';
import { getNextSeat } from '../../round/seats';
import { defineSeatZone, getHand, type ZoneId } from '../../round/zones';
import type { Contract, Misere, Poignee, TarotOptions } from './rules';

type TarotPhase = 'bidding' | 'calling' | 'discarding' | 'announcing' | 'playing';

interface WinningBid {
  takerIndex: number;
  contract: Contract;
}

export interface CalledCard {
  rank: Rank;
  suit: Suit;
}

export interface TarotState extends TrickState {
  phase: TarotPhase;
  /** The seat whose only trump is the Petit, which cancels the deal. */
  petitSecSeatIndex: number | null;
  /** Indexed by seat; null until the seat has spoken. */
  bids: (Contract | 'pass' | null)[];
  winningBid: WinningBid | null;
  calledCard: CalledCard | null;
  /** The holder of the called card, from the moment that it is public. It may be the taker. */
  calledSeatIndex: number | null;
  /** The chien, once it has been turned up for the taker. */
  chienCards: Card[];
  isSlamAnnounced: boolean;
  poignees: { seatIndex: number; poignee: Poignee }[];
  miseres: { seatIndex: number; misere: Misere }[];
}

export type TarotData = RoundData<TarotState, TarotOptions>;
export type TarotRound = Round<TarotState, TarotOptions, null>;
export type TarotView = SeatView<TarotState, TarotOptions, null>;

export const PETIT: Card = 'T1';
export const OUDLERS: readonly Card[] = [PETIT, 'T21', EXCUSE];

/** Holds the chien until the auction ends, and the cards set aside once the last trick is over. */
export const CHIEN_ZONE: ZoneId = 'chien';
/** Cards pass through here to be shown to the table. */
export const SHOWN_ZONE: ZoneId = 'shown';
/** Holds the écart, or the unseen chien, during the play. */
export const getAsideZone = defineSeatZone('aside');

export function getRanking(round: RoundData): CardRanking {
  return createRanking(round.rules, 'T');
}

export function isOudler(card: Card): boolean {
  return OUDLERS.includes(card);
}

export function findExcusePlayer(trick: Trick): number | undefined {
  return trick.seatIndexes[trick.cards.indexOf(EXCUSE)];
}

/** Returns the seat that speaks first and, unless a slam is announced, leads. */
export function getFirstSeat(
  round: Pick<RoundData, 'rules' | 'seatCount' | 'dealerIndex'>,
): number {
  return getNextSeat(round, round.dealerIndex);
}

export function getWinningBid(round: TarotData): WinningBid {
  const { winningBid, phase } = round.state;
  if (!winningBid) throw new Error(`winningBid is null in phase ${phase}`);
  return winningBid;
}

export function getCalledCard(round: TarotData): Card | null {
  const { calledCard } = round.state;
  return calledCard && calledCard.rank + calledCard.suit;
}

export function holdsCalledCard(view: TarotView): boolean {
  const calledCard = getCalledCard(view);
  return calledCard !== null && getHand(view).includes(calledCard);
}

/** Says whether `seatIndex` is the taker, or a partner whom the whole table knows of. */
export function isAttacker(round: TarotData, seatIndex: number): boolean {
  return seatIndex === getWinningBid(round).takerIndex || seatIndex === round.state.calledSeatIndex;
}

/** Says whether the side of `seatIndex` has won every trick so far. */
export function hasWonEveryTrick(round: TarotData, seatIndex: number): boolean {
  const isAttack = isAttacker(round, seatIndex);
  return round.state.completedTricks.every(
    (trick) => isAttacker(round, trick.winnerIndex) === isAttack,
  );
}
