import type { Card } from '../../cards/card';
import { excludeItems, getItem, repeatItem } from '../../collections/arrays';
import { createRound, dealCards, type RoundContext } from '../../round/createRound';
import type { Move } from '../../round/move';
import type { Prompt } from '../../round/round';
import { getNextSeat, listSeats } from '../../round/seats';
import { FACE_UP, drawCards, transferCards } from '../../round/transferCards';
import { STOCK_ZONE, getHandZone } from '../../round/zones';
import { listStarterCombinations } from './combinations';
import { pegCombinations, playCard, sayGo } from './pegging';
import { countCribFillers, type CribbageOptions } from './rules';
import { scoreRound } from './scoring';
import { countShownHand } from './show';
import {
  CRIB_ZONE,
  STARTER_ZONE,
  getStarter,
  type CribbageCarryOver,
  type CribbageRound,
} from './state';

export function dealRound(
  context: RoundContext<CribbageOptions, CribbageCarryOver>,
): CribbageRound {
  const { rules, seatCount, scores } = context;
  const carryOver = context.previousResult?.carryOver;
  const round: CribbageRound = createRound(context, {
    phase: 'discard',
    currentSeatIndex: getNextSeat(context, context.dealerIndex),
    discardingSeatIndexes: listSeats(context),
    frontPegs: [...scores],
    backPegs: [...(carryOver?.backPegs ?? scores)],
    gamePoints: carryOver?.gamePoints ?? repeatItem(0, scores.length),
    playPoints: repeatItem(0, scores.length),
    runSeatIndexes: [],
    goSeatIndexes: [],
    excludedValues: repeatItem(0, seatCount),
    countedHands: [],
    caption: null,
  });
  dealCards(round);
  drawCards(round, STOCK_ZONE, CRIB_ZONE, countCribFillers(rules, seatCount));
  return round;
}

export function getPrompt(round: CribbageRound): Prompt<CribbageCarryOver> {
  const { phase, currentSeatIndex, discardingSeatIndexes } = round.state;
  if (phase === 'discard') return { kind: 'simultaneous', seatIndexes: discardingSeatIndexes };
  if (phase === 'finished') return { kind: 'finished', result: scoreRound(round) };
  return { kind: 'turn', seatIndex: currentSeatIndex };
}

function discardToCrib(round: CribbageRound, seatIndex: number, cards: readonly Card[]): void {
  const { state } = round;
  transferCards(round, getHandZone(seatIndex), CRIB_ZONE, cards);
  state.discardingSeatIndexes = excludeItems(state.discardingSeatIndexes, [seatIndex]);
  if (state.discardingSeatIndexes.length > 0) return;

  drawCards(round, STOCK_ZONE, STARTER_ZONE, 1, FACE_UP);
  state.phase = 'play';
  state.caption = { code: 'starterCut', card: getStarter(round) };
  pegCombinations(round, round.dealerIndex, listStarterCombinations(getStarter(round)));
}

export function applyMove(round: CribbageRound, seatIndex: number, move: Move): void {
  const { phase } = round.state;
  if (phase === 'discard') discardToCrib(round, seatIndex, move.cards);
  else if (phase === 'show') countShownHand(round);
  else if (move.action === 'pass') sayGo(round, seatIndex);
  else playCard(round, seatIndex, getItem(move.cards, 0));
}
