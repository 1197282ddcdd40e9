import { repeatItem } from '../collections/arrays';
import { getDealSize, getDeck, type GameOptions, type Rules } from '../rules/rules';
import type { Round, RoundResult } from './round';
import { getNextSeat, listSeatsFrom } from './seats';
import { drawCards, shuffleZone } from './transferCards';
import { STOCK_ZONE, getCards, getHandZone, type ZoneId } from './zones';

export interface RoundContext<Options extends GameOptions = GameOptions, CarryOver = unknown> {
  rules: Rules<Options>;
  seatCount: number;
  /** The seat after the previous dealer. A game may pass another one to `createRound`. */
  dealerIndex: number;
  roundIndex: number;
  scores: readonly number[];
  previousResult: RoundResult<CarryOver> | null;
  shuffleKey: string;
  dealIndex: number;
}

/** Creates a round whose whole deck lies shuffled in the stock. */
export function createRound<State, Options extends GameOptions, PrivateState = null>(
  context: RoundContext<Options>,
  state: State,
): Round<State, Options, PrivateState> {
  const { rules, seatCount, dealerIndex, roundIndex, scores, shuffleKey, dealIndex } = context;
  const deck = getDeck(rules, seatCount);
  const round: Round<State, Options, PrivateState> = {
    rules,
    seatCount,
    dealerIndex,
    roundIndex,
    scores,
    zones: { [STOCK_ZONE]: [...deck] },
    state,
    privateStates: repeatItem(null, seatCount),
    knownBy: {},
    shuffleSource: { shuffleKey, dealIndex, shuffleCount: 0 },
    events: [{ kind: 'deal', cardCount: deck.length }],
    isPlayout: false,
  };
  shuffleZone(round, STOCK_ZONE);
  return round;
}

interface DealOptions {
  /** Cards for each seat; the rules' deal size by default. */
  cardCount?: number;
  /** The seats to deal to, in order; by default all, from the seat after the dealer. */
  seatIndexes?: readonly number[];
  getZone?: (seatIndex: number) => ZoneId;
}

/**
 * Deals one packet from the top of the stock to each seat. With the deal size `all`, the first
 * seats get one card more where the stock does not divide evenly.
 */
export function dealCards(round: Round, options: DealOptions = {}): void {
  const dealSize = options.cardCount ?? getDealSize(round.rules, round.seatCount);
  const seatIndexes =
    options.seatIndexes ?? listSeatsFrom(round, getNextSeat(round, round.dealerIndex));
  const getZone = options.getZone ?? getHandZone;
  seatIndexes.forEach((seatIndex, dealtSeatCount) => {
    const remainingSeatCount = seatIndexes.length - dealtSeatCount;
    const evenShare = Math.ceil(getCards(round, STOCK_ZONE).length / remainingSeatCount);
    drawCards(round, STOCK_ZONE, getZone(seatIndex), dealSize === 'all' ? evenShare : dealSize);
  });
}
