import type { Card } from '../../cards/card';
import { getItem, repeatItem } from '../../collections/arrays';
import { applyRoundGoal } from '../../mechanics/roundGoal';
import { getPartner, TEAM_COUNT } from '../../mechanics/sideCards';
import {
  applyTrickBid,
  createTrickBidState,
  isBidding,
  skipUnscoredBidding,
} from '../../mechanics/trickBidding';
import { collectTrick, countTricks, playToTrick } from '../../mechanics/tricks';
import { createRound, dealCards, type RoundContext } from '../../round/createRound';
import { emitCall } from '../../round/events';
import type { Move } from '../../round/move';
import type { Prompt } from '../../round/round';
import { transferCards, transferZone } from '../../round/transferCards';
import { getHandZone, getSeatHand, type ZoneId } from '../../round/zones';
import { BLIND_NIL_DEFICIT, NIL_BID, type SpadesOptions } from './rules';
import { scoreRound } from './scoring';
import {
  describeBid,
  getDeficit,
  getRanking,
  getUnseenZone,
  hasUnseenCards,
  isExchanging,
  isNil,
  type Bags,
  type SpadesRound,
} from './state';

export function dealRound(context: RoundContext<SpadesOptions, Bags>): SpadesRound {
  const round: SpadesRound = createRound(context, {
    ...createTrickBidState(context),
    bags: context.previousResult?.carryOver ?? repeatItem(0, TEAM_COUNT),
    areSpadesBroken: false,
    blindNilSeatIndex: null,
    exchangingSeatIndexes: [],
  });
  const getZone = (seatIndex: number): ZoneId => {
    const isFarBehind = getDeficit(context, seatIndex) >= BLIND_NIL_DEFICIT;
    const mayBidBlind = context.rules.options.blindNil && isFarBehind;
    return mayBidBlind ? getUnseenZone(seatIndex) : getHandZone(seatIndex);
  };
  dealCards(round, { getZone });
  skipUnscoredBidding(round, getSeatHand(round, 0).length);
  return round;
}

export function getPrompt(round: SpadesRound): Prompt<Bags> {
  const { currentSeatIndex, exchangingSeatIndexes } = round.state;
  const seatIndex = exchangingSeatIndexes[0] ?? currentSeatIndex;
  if (isBidding(round) || getSeatHand(round, seatIndex).length > 0) {
    return { kind: 'turn', seatIndex };
  }
  return { kind: 'finished', result: applyRoundGoal(round, scoreRound(round)) };
}

function pickUpCards(round: SpadesRound, seatIndex: number): void {
  transferZone(round, getUnseenZone(seatIndex), getHandZone(seatIndex));
}

function applyBid(round: SpadesRound, seatIndex: number, bidValue: number): void {
  const { state } = round;
  if (hasUnseenCards(round, seatIndex)) {
    state.blindNilSeatIndex = seatIndex;
    pickUpCards(round, seatIndex);
    // Only one player of a team bids blind, since the other must take part in the exchange.
    pickUpCards(round, getPartner(round, seatIndex));
  }
  applyTrickBid(round, seatIndex, bidValue, describeBid(round, seatIndex, bidValue));
  if (isBidding(round) || state.blindNilSeatIndex === null) return;
  state.exchangingSeatIndexes = [
    state.blindNilSeatIndex,
    getPartner(round, state.blindNilSeatIndex),
  ];
}

function passToPartner(round: SpadesRound, seatIndex: number, cards: readonly Card[]): void {
  const partnerIndex = getPartner(round, seatIndex);
  transferCards(round, getHandZone(seatIndex), getHandZone(partnerIndex), cards);
  round.privateStates[partnerIndex] = [...cards];
  round.state.exchangingSeatIndexes.shift();
}

function playCard(round: SpadesRound, seatIndex: number, card: Card): void {
  const { state } = round;
  const ranking = getRanking(round);
  playToTrick(round, seatIndex, card);
  if (ranking.getSuit(card) === ranking.trump) state.areSpadesBroken = true;
  if (state.trick.cards.length < round.seatCount) return;

  const { winnerIndex } = collectTrick(round, ranking);
  if (isNil(round, winnerIndex) && countTricks(round)[winnerIndex] === 1) {
    emitCall(round, winnerIndex, { code: 'nilFailed' });
  }
}

export function applyMove(round: SpadesRound, seatIndex: number, move: Move): void {
  if (move.action === 'draw') pickUpCards(round, seatIndex);
  else if (isBidding(round)) applyBid(round, seatIndex, move.bidValue ?? NIL_BID);
  else if (isExchanging(round)) passToPartner(round, seatIndex, move.cards);
  else playCard(round, seatIndex, getItem(move.cards, 0));
}
