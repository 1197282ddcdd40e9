import { getSuit, isJoker, type Card } from '../../cards/card';
import { excludeItems, getItem, getLastItem } from '../../collections/arrays';
import { findSoleLeader } from '../../mechanics/sideCards';
import { createRound, dealCards, type RoundContext } from '../../round/createRound';
import { emitHold } from '../../round/events';
import type { Prompt } from '../../round/round';
import { listSeats } from '../../round/seats';
import {
  FACE_UP,
  drawCards,
  revealCards,
  shuffleZone,
  transferZone,
  type TransferOptions,
} from '../../round/transferCards';
import { getCards, getPlayedZone, getWonZone } from '../../round/zones';
import { getFixedTrump, getRankStrength } from '../../rules/rules';
import type { WarOptions } from './rules';
import { countReserveCards, getPileZone, type WarRound } from './state';

const WAR_RESULT_HOLD_MS = 1500;
/** The cards that each seat plays face down in a war, without and with `threeFaceDown`. */
const DEFAULT_STAKE_SIZE = 1;
const LARGE_STAKE_SIZE = 3;

export function dealRound(context: RoundContext<WarOptions>): WarRound {
  const round: WarRound = createRound(context, {
    battleCount: 0,
    isAtWar: false,
    flippingSeatIndexes: listSeats(context),
  });
  dealCards(round, { getZone: getPileZone });
  return round;
}

export function getPrompt(round: WarRound): Prompt<null> {
  const seatIndexes = round.state.flippingSeatIndexes;
  if (seatIndexes.length > 0) return { kind: 'simultaneous', seatIndexes };
  const points = listSeats(round).map((seatIndex) => countReserveCards(round, seatIndex));
  const items = [{ label: { code: 'cardsItem' }, values: points }];
  const headline = { code: 'battlesFought', count: round.state.battleCount };
  return { kind: 'finished', result: { points, items, headline, carryOver: null } };
}

function playTopCard(round: WarRound, seatIndex: number, options?: TransferOptions): void {
  const pileZone = getPileZone(seatIndex);
  if (getCards(round, pileZone).length === 0) {
    transferZone(round, getWonZone(seatIndex), pileZone);
    shuffleZone(round, pileZone);
  }
  drawCards(round, pileZone, getPlayedZone(seatIndex), 1, options);
}

function flipCard(round: WarRound, seatIndex: number): void {
  const stakeSize = round.rules.options.threeFaceDown ? LARGE_STAKE_SIZE : DEFAULT_STAKE_SIZE;
  // A seat that is short of cards stakes fewer, so that its last card is the one turned up.
  const spareCardCount = countReserveCards(round, seatIndex) - 1;
  const faceDownCount = round.state.isAtWar ? Math.min(stakeSize, spareCardCount) : 0;
  for (let index = 0; index < faceDownCount; index += 1) playTopCard(round, seatIndex);
  playTopCard(round, seatIndex, FACE_UP);
}

function listSeatsWithReserve(round: WarRound): number[] {
  return listSeats(round).filter((seatIndex) => countReserveCards(round, seatIndex) > 0);
}

/** Gives the played cards to `winnerIndex`, or back to their owners if it is null. */
function endBattle(round: WarRound, winnerIndex: number | null): void {
  const { rules, state } = round;
  for (const seatIndex of listSeats(round)) {
    transferZone(round, getPlayedZone(seatIndex), getWonZone(winnerIndex ?? seatIndex), FACE_UP);
  }
  state.battleCount += 1;
  state.isAtWar = false;
  const seatIndexes = listSeatsWithReserve(round);
  const isOver = state.battleCount >= rules.options.matchLength || seatIndexes.length === 1;
  state.flippingSeatIndexes = isOver ? [] : seatIndexes;
}

function startWar(round: WarRound): void {
  emitHold(round, { caption: { code: 'war' } });
  round.state.isAtWar = true;
  // A seat without cards fights on with the card that it turned last.
  round.state.flippingSeatIndexes = listSeatsWithReserve(round);
  if (round.state.flippingSeatIndexes.length === 0) endBattle(round, null);
}

/** A trump, or a joker beside one, outranks every plain card. */
function getBattleStrength({ rules }: WarRound, card: Card | null): number {
  if (card === null) return -Infinity;
  const trump = getFixedTrump(rules);
  const isTrump = trump !== null && (getSuit(card) === trump || isJoker(card));
  return getRankStrength(rules, card) + (isTrump ? rules.rankOrder.length : 0);
}

function resolveBattle(round: WarRound): void {
  const playedCards = listSeats(round).map((index) => getCards(round, getPlayedZone(index)));
  // A seat that has lost all its cards has played none.
  const strengths = playedCards.map((cards) => getBattleStrength(round, cards.at(-1) ?? null));
  const winnerIndex = findSoleLeader(strengths);
  if (winnerIndex === null) {
    startWar(round);
    return;
  }

  const { isAtWar } = round.state;
  if (isAtWar) {
    playedCards.forEach((cards, index) => {
      revealCards(round, getPlayedZone(index), cards);
    });
  }
  emitHold(round, {
    durationMs: isAtWar ? WAR_RESULT_HOLD_MS : undefined,
    highlightedCards: [getLastItem(getItem(playedCards, winnerIndex))],
    caption: { code: 'winsCards', seatIndex: winnerIndex, count: playedCards.flat().length },
  });
  endBattle(round, winnerIndex);
}

export function applyMove(round: WarRound, seatIndex: number): void {
  const { state } = round;
  flipCard(round, seatIndex);
  state.flippingSeatIndexes = excludeItems(state.flippingSeatIndexes, [seatIndex]);
  if (state.flippingSeatIndexes.length === 0) resolveBattle(round);
}
