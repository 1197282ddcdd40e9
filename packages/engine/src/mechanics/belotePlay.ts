// The card play that Belote and Coinche share: the obligations, and belote-rebelote.
import { getRank, getSuit, type Card, type CardSuit, type Rank } from '../cards/card';
import { emitCall } from '../round/events';
import type { MoveRejection } from '../round/message';
import type { Move } from '../round/move';
import type { Round, RoundData, SeatView } from '../round/round';

import { getHand, getSeatHand } from '../round/zones';
import type { GameOptions } from '../rules/rules';
import { getBeloteRanking, type BeloteRanking, type BeloteTrump } from './beloteRanking';
import { beatsCard } from './cardRanking';
import { getContract } from './contract';
import { listAllowedCards, validateCardPlay, type Restriction } from './restrictions';
import { isSameSide } from './sideCards';
import {
  collectTrick,
  createFollowSuitRestriction,
  findWinningPlay,
  getLedSuit,
  playToTrick,
  type Trick,
  type TrickState,
} from './tricks';

export interface BeloteContract {
  takerIndex: number;
  trump: BeloteTrump;
}

export interface BelotePlayState extends TrickState {
  /** Null until the bidding has ended. */
  contract: BeloteContract | null;
  /** The seats that have called "Belote", each with the suit of its king and queen. */
  belotes: { seatIndex: number; suit: CardSuit }[];
}

export interface BelotePlayOptions extends GameOptions {
  mustUndertrump: boolean;
}

export type BelotePlayData = RoundData<BelotePlayState, BelotePlayOptions>;
export type BelotePlayView = SeatView<BelotePlayState, BelotePlayOptions>;

const BELOTE_RANKS: readonly Rank[] = ['K', 'Q'];

export function getContractRanking(round: BelotePlayData): BeloteRanking {
  return getBeloteRanking(round.rules, getContract(round).trump);
}

/** Lists the obligations of `seatIndex` when it plays to `trick`. */
export function listBeloteRestrictions(
  round: BelotePlayData,
  trick: Trick,
  seatIndex: number,
): Restriction[] {
  const ranking = getContractRanking(round);
  const ledSuit = getLedSuit(trick, ranking);
  const winningPlay = findWinningPlay(trick, ranking);
  if (ledSuit === null || winningPlay === null) return [];

  const followSuit = createFollowSuitRestriction(ledSuit, ranking);
  const isPartnerWinning = isSameSide(round, winningPlay.seatIndex, seatIndex);
  if (isPartnerWinning && !ranking.hasTrumpOrder(ledSuit)) return [followSuit];

  const isTrumpWinning = ranking.hasTrumpOrder(ranking.getSuit(winningPlay.card));
  const winWithTrump: Restriction = {
    allows: (card) =>
      ranking.hasTrumpOrder(ranking.getSuit(card)) && beatsCard(card, winningPlay.card, ranking),
    rejection: { code: isTrumpWinning ? 'mustOvertrump' : 'mustTrump' },
  };
  if (!round.rules.options.mustUndertrump) return [followSuit, winWithTrump];
  const undertrump: Restriction = {
    allows: (card) => ranking.getSuit(card) === ranking.trump,
    rejection: { code: 'mustUndertrump' },
  };
  return [followSuit, winWithTrump, undertrump];
}

function listViewerRestrictions(view: BelotePlayView): Restriction[] {
  return listBeloteRestrictions(view, view.state.trick, view.seatIndex);
}

export function listPlayableCards(view: BelotePlayView): readonly Card[] {
  return listAllowedCards(getHand(view), listViewerRestrictions(view));
}

export function validateBelotePlay(view: BelotePlayView, move: Move): MoveRejection | null {
  return validateCardPlay(view, move, listViewerRestrictions(view));
}

export function isBeloteCard(card: Card, ranking: BeloteRanking): boolean {
  return ranking.hasTrumpOrder(getSuit(card)) && BELOTE_RANKS.includes(getRank(card));
}

/** Says whether `card` and a card of `hand` are the king and the queen of trumps. */
export function formsBelote(card: Card, hand: readonly Card[], ranking: BeloteRanking): boolean {
  return (
    isBeloteCard(card, ranking) &&
    hand.some(
      (other) =>
        getSuit(other) === getSuit(card) &&
        getRank(other) !== getRank(card) &&
        isBeloteCard(other, ranking),
    )
  );
}

function callBelote(
  round: Round<BelotePlayState, BelotePlayOptions>,
  seatIndex: number,
  card: Card,
): void {
  const ranking = getContractRanking(round);
  if (!isBeloteCard(card, ranking)) return;
  const { belotes } = round.state;
  const suit = getSuit(card);
  if (belotes.some((belote) => belote.seatIndex === seatIndex && belote.suit === suit)) {
    emitCall(round, seatIndex, { code: 'rebelote' });
  } else if (formsBelote(card, getSeatHand(round, seatIndex), ranking)) {
    belotes.push({ seatIndex, suit });
    emitCall(round, seatIndex, { code: 'belote' });
  }
}

export function playBeloteCard(
  round: Round<BelotePlayState, BelotePlayOptions>,
  seatIndex: number,
  card: Card,
): void {
  playToTrick(round, seatIndex, card);
  callBelote(round, seatIndex, card);
  if (round.state.trick.cards.length === round.seatCount) {
    collectTrick(round, getContractRanking(round));
  }
}
