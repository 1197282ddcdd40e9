import { getRank } from '../../cards/card';
import { getLastItem, groupBy } from '../../collections/arrays';
import {
  createLivesState,
  getNextActiveSeat,
  listLowestSeats,
  runShowdown,
  scoreShowdown,
} from '../../mechanics/lives';
import { createRound, dealCards, type RoundContext } from '../../round/createRound';
import { emitCall, emitHold } from '../../round/events';
import type { Move } from '../../round/move';
import type { Prompt } from '../../round/round';
import { FACE_UP, drawCards, revealCards, transferZone } from '../../round/transferCards';
import {
  STOCK_ZONE,
  defineSeatZone,
  getCards,
  getHandZone,
  getPlayedZone,
} from '../../round/zones';
import { getRankStrength } from '../../rules/rules';
import type { CuckooOptions } from './rules';
import { getCurrentSeat, getSeatCard, isTopRank, type CuckooRound } from './state';

const MIN_LIFE_COUNT = 1;
const TURN_HOLD_MS = 1200;

/** Keeps the two cards of a swap apart, so that each seat still knows the card that it gave. */
const getOfferZone = defineSeatZone('offer');

export function dealRound(context: RoundContext<CuckooOptions>): CuckooRound {
  const lives = createLivesState(context, MIN_LIFE_COUNT);
  const dealerIndex = getLastItem(lives.activeSeatIndexes);
  const round: CuckooRound = createRound(
    { ...context, dealerIndex },
    { ...lives, outcomes: [], caption: null },
  );
  dealCards(round, { seatIndexes: lives.activeSeatIndexes });
  return round;
}

export function getPrompt(round: CuckooRound): Prompt<null> {
  const seatIndex = getCurrentSeat(round);
  if (seatIndex !== null) return { kind: 'turn', seatIndex };
  return { kind: 'finished', result: scoreShowdown(round, () => ({ code: 'shownCard' })) };
}

function listLosers(round: CuckooRound): number[] {
  const { rules, state } = round;
  const getStrength = (seatIndex: number): number =>
    getRankStrength(rules, getSeatCard(round, seatIndex));
  if (rules.options.ties === 'pairsAreSafe') {
    const groups = groupBy(state.activeSeatIndexes, (seat) => getRank(getSeatCard(round, seat)));
    const unmatchedSeats = [...groups.values()].filter((group) => group.length === 1).flat();
    return listLowestSeats(unmatchedSeats, getStrength);
  }
  const lowestSeats = listLowestSeats(state.activeSeatIndexes, getStrength);
  return rules.options.ties === 'nobodyLoses' && lowestSeats.length > 1 ? [] : lowestSeats;
}

function isKingHigh(round: CuckooRound): boolean {
  return round.rules.rankOrder.at(-1) === 'K';
}

function swapWithNeighbor(round: CuckooRound, seatIndex: number): void {
  const { state } = round;
  const neighborIndex = getNextActiveSeat(round, seatIndex);
  if (isTopRank(round.rules, getSeatCard(round, neighborIndex))) {
    transferZone(round, getHandZone(neighborIndex), getPlayedZone(neighborIndex), FACE_UP);
    emitCall(round, neighborIndex, { code: 'blocked' });
    state.outcomes.push('refused', 'blocked');
    const fields = { seatIndex: neighborIndex, otherSeatIndex: seatIndex };
    state.caption = { code: isKingHigh(round) ? 'blockedSwap' : 'blockedWithTopCard', ...fields };
    return;
  }
  transferZone(round, getHandZone(seatIndex), getOfferZone(seatIndex));
  transferZone(round, getHandZone(neighborIndex), getHandZone(seatIndex));
  transferZone(round, getOfferZone(seatIndex), getHandZone(neighborIndex));
  state.outcomes.push('swapped');
  state.caption = { code: 'swappedWith', seatIndex, otherSeatIndex: neighborIndex };
}

/** A king from the stock blocks the dealer as a neighbour's would. */
function swapWithStock(round: CuckooRound, seatIndex: number): void {
  const { state } = round;
  const card = getLastItem(getCards(round, STOCK_ZONE));
  if (isTopRank(round.rules, card)) {
    revealCards(round, STOCK_ZONE, [card]);
    state.outcomes.push('refused');
    state.caption = { code: isKingHigh(round) ? 'cutKing' : 'cutTopCard', seatIndex };
    return;
  }
  transferZone(round, getHandZone(seatIndex), STOCK_ZONE, { toIndex: 0 });
  const [cutCard] = drawCards(round, STOCK_ZONE, getPlayedZone(seatIndex), 1, FACE_UP);
  state.outcomes.push('swapped');
  state.caption = { code: 'cutCard', seatIndex, card: cutCard };
}

export function applyMove(round: CuckooRound, seatIndex: number, move: Move): void {
  const { state } = round;
  if (move.action === 'pass') {
    state.outcomes.push('kept');
    state.caption = { code: 'keptCard', seatIndex };
  } else if (seatIndex === round.dealerIndex) {
    swapWithStock(round, seatIndex);
  } else {
    swapWithNeighbor(round, seatIndex);
  }
  if (getCurrentSeat(round) !== null) return;
  emitHold(round, { durationMs: TURN_HOLD_MS, caption: state.caption });
  runShowdown(round, listLosers(round));
}
