import type { Card, Rank } from '../../cards/card';
import { excludeItems } from '../../collections/arrays';
import { createSideItem, sumScoreItems } from '../../mechanics/scoreItems';
import { createRound, dealCards, type RoundContext } from '../../round/createRound';
import { LONG_HOLD_DURATION_MS, emitCall, emitHold } from '../../round/events';
import type { Move } from '../../round/move';
import type { Prompt, RoundResult } from '../../round/round';
import { getNextSeat, listSeats } from '../../round/seats';
import { FACE_UP, transferCards, transferZone } from '../../round/transferCards';
import { getCards, getHandZone } from '../../round/zones';
import type { CheatOptions } from './rules';
import {
  PILE_ZONE,
  REVEALED_ZONE,
  findWinner,
  getOpenClaim,
  isTrueCard,
  type CheatRound,
  type Claim,
} from './state';

const CHALLENGE_TIMEOUT_MS = 5000;

export function dealRound(context: RoundContext<CheatOptions>): CheatRound {
  const round: CheatRound = createRound(context, {
    currentSeatIndex: getNextSeat(context, context.dealerIndex),
    lastClaim: null,
    claimCount: 0,
    undecidedSeatIndexes: [],
    pickUp: null,
  });
  dealCards(round);
  return round;
}

function scoreRound(round: CheatRound, winnerIndex: number): RoundResult<null> {
  const items = [createSideItem({ code: 'winItem' }, round.seatCount, winnerIndex, 1)];
  return {
    points: sumScoreItems(items, round.seatCount),
    items,
    headline: { code: 'wentOut', seatIndex: winnerIndex },
    carryOver: null,
  };
}

export function getPrompt(round: CheatRound): Prompt<null> {
  const { currentSeatIndex, undecidedSeatIndexes, claimCount } = round.state;
  if (getOpenClaim(round)) {
    return {
      kind: 'race',
      seatIndexes: undecidedSeatIndexes,
      timeoutMs: CHALLENGE_TIMEOUT_MS,
      raceId: claimCount,
    };
  }
  const winnerIndex = findWinner(round);
  if (winnerIndex === null) return { kind: 'turn', seatIndex: currentSeatIndex };
  return { kind: 'finished', result: scoreRound(round, winnerIndex) };
}

function makeClaim(round: CheatRound, seatIndex: number, cards: readonly Card[], rank: Rank): void {
  const { state } = round;
  transferCards(round, getHandZone(seatIndex), PILE_ZONE, cards);
  state.lastClaim = { seatIndex, rank, cardCount: cards.length };
  state.claimCount += 1;
  state.undecidedSeatIndexes = excludeItems(listSeats(round), [seatIndex]);
  state.pickUp = null;
  state.currentSeatIndex = getNextSeat(round, seatIndex);
}

function resolveChallenge(round: CheatRound, challengerIndex: number, claim: Claim): void {
  const { state } = round;
  const pile = getCards(round, PILE_ZONE);
  const cards = pile.slice(-claim.cardCount);
  const falseCards = cards.filter((card) => !isTrueCard(card, claim.rank));
  const isLie = falseCards.length > 0;
  const loserIndex = isLie ? claim.seatIndex : challengerIndex;
  state.undecidedSeatIndexes = [];
  state.pickUp = { seatIndex: loserIndex, cardCount: pile.length };

  emitCall(round, challengerIndex, { code: 'challenge' });
  transferCards(round, PILE_ZONE, REVEALED_ZONE, cards, FACE_UP);
  emitHold(round, {
    durationMs: LONG_HOLD_DURATION_MS,
    highlightedCards: falseCards,
    caption: { code: isLie ? 'lied' : 'toldTruth', seatIndex: claim.seatIndex, rank: claim.rank },
  });
  transferZone(round, REVEALED_ZONE, getHandZone(loserIndex));
  transferZone(round, PILE_ZONE, getHandZone(loserIndex));
}

export function applyMove(round: CheatRound, seatIndex: number, move: Move): void {
  const { state } = round;
  const claim = getOpenClaim(round);
  if (claim === null) {
    if (move.claimedRank) makeClaim(round, seatIndex, move.cards, move.claimedRank);
  } else if (move.action === 'declare') {
    resolveChallenge(round, seatIndex, claim);
  } else {
    state.undecidedSeatIndexes = excludeItems(state.undecidedSeatIndexes, [seatIndex]);
  }
}
