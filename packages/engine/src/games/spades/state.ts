import type { Card } from '../../cards/card';
import { getItem, sumBy } from '../../collections/arrays';
import { createRanking, type CardRanking } from '../../mechanics/cardRanking';
import { TEAM_COUNT } from '../../mechanics/sideCards';
import { getBid, type TrickBidState } from '../../mechanics/trickBidding';
import type { Message } from '../../round/message';
import type { Round, RoundData, SeatView } from '../../round/round';
import { getSeatSide, listSideSeats } from '../../round/seats';
import { defineSeatZone, getCards } from '../../round/zones';
import { getFixedTrump } from '../../rules/rules';
import { NIL_BID, type SpadesOptions } from './rules';

/** The bags that each team carries from one round to the next. */
export type Bags = number[];

export interface SpadesState extends TrickBidState {
  /** As they stood when the round began. */
  bags: Bags;
  areSpadesBroken: boolean;
  blindNilSeatIndex: number | null;
  /** The seats that have yet to pass cards after a blind nil: the bidder, then the partner. */
  exchangingSeatIndexes: number[];
}

/** The cards that the seat received in the exchange. */
export type SpadesPrivateState = Card[];

export type SpadesData = RoundData<SpadesState, SpadesOptions>;
export type SpadesRound = Round<SpadesState, SpadesOptions, SpadesPrivateState>;
export type SpadesView = SeatView<SpadesState, SpadesOptions, SpadesPrivateState>;

/** Holds the cards of a seat that may still bid blind nil, unseen even by that seat. */
export const getUnseenZone = defineSeatZone('unseen');

export function getRanking(round: RoundData): CardRanking {
  return createRanking(round.rules, getFixedTrump(round.rules));
}

export function hasUnseenCards(round: RoundData, seatIndex: number): boolean {
  return getCards(round, getUnseenZone(seatIndex)).length > 0;
}

export function isExchanging(round: SpadesData): boolean {
  return round.state.exchangingSeatIndexes.length > 0;
}

export function isNil(round: SpadesData, seatIndex: number): boolean {
  return round.state.bids[seatIndex] === NIL_BID;
}

/** Returns how many points the team of `seatIndex` is behind; negative where it leads. */
export function getDeficit(round: Pick<RoundData, 'scores'>, seatIndex: number): number {
  const getScore = (index: number): number => getItem(round.scores, getSeatSide(round, index));
  return getScore(seatIndex + 1) - getScore(seatIndex);
}

export interface ContractProgress {
  bid: number;
  /** The tricks that count toward `bid`. */
  trickCount: number;
  bagCount: number;
}

/** `trickCounts` is indexed by seat. */
export function getContractProgress(
  round: SpadesData,
  teamIndex: number,
  trickCounts: readonly number[],
): ContractProgress {
  const seatIndexes = listSideSeats(teamIndex, TEAM_COUNT, round.seatCount);
  const sumTricks = (indexes: number[]): number =>
    sumBy(indexes, (index) => getItem(trickCounts, index));
  const countsForTeam = (seatIndex: number): boolean =>
    round.rules.options.nilTricksCountForTeam || !isNil(round, seatIndex);
  const bid = sumBy(seatIndexes, (seatIndex) => getBid(round, seatIndex));
  const trickCount = sumTricks(seatIndexes.filter(countsForTeam));
  const nilTrickCount = sumTricks(seatIndexes) - trickCount;
  return { bid, trickCount, bagCount: Math.max(0, trickCount - bid) + nilTrickCount };
}

export function describeBid(round: SpadesData, seatIndex: number, bidValue: number): Message {
  if (seatIndex === round.state.blindNilSeatIndex) return { code: 'blindNil' };
  return bidValue === NIL_BID ? { code: 'nil' } : { code: 'bidValue', value: bidValue };
}
