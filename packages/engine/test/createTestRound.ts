import { isCard, type Card } from '../src/cards/card';
import { getItem, repeatItem } from '../src/collections/arrays';
import { getSideCount, type Game } from '../src/games/game';
import type { RoundContext } from '../src/round/createRound';
import { KNOWN_BY_EVERYONE, KNOWN_BY_NOBODY, getSeatMask } from '../src/round/knowledge';
import type { MoveRejection } from '../src/round/message';
import { createPlayMove, type Move } from '../src/round/move';
import { canSeatAct, listPendingSeats, type Round, type RoundResult } from '../src/round/round';
import { createSeatView } from '../src/round/seatView';
import { STOCK_ZONE, getHandHolder, getHandZone, type ZoneId } from '../src/round/zones';
import type { GameOptions } from '../src/rules/rules';

/** Parses cards written as text: `'4S 9H'`. */
export function parseCards(text: string): Card[] {
  const cards = text.split(/\s+/).filter((code) => code !== '');
  const invalidCode = cards.find((code) => !isCard(code));
  if (invalidCode !== undefined) throw new Error(`"${invalidCode}" is not a valid card code`);
  return cards;
}

export interface TestRoundSetup<State, Options extends GameOptions, CarryOver> {
  /** By default the number of `hands`, or else the game's default. */
  seatCount?: number;
  options?: Partial<Options>;
  /** By default the dealer is the seat before seat 0. */
  context?: Partial<RoundContext<Options, CarryOver>>;
  /** Indexed by seat. With `hands` or `zones`, only the cards written there are in the round. */
  hands?: string[];
  /** Bottom card first. These cards are public, except in the stock and in `hiddenZoneIds`. */
  zones?: Record<ZoneId, string>;
  hiddenZoneIds?: ZoneId[];
  state?: Partial<State>;
}

function getInitialMask(zoneId: ZoneId, hiddenZoneIds: readonly ZoneId[]): number {
  const holderIndex = getHandHolder(zoneId);
  if (holderIndex !== null) return getSeatMask(holderIndex);
  const isHidden = zoneId === STOCK_ZONE || hiddenZoneIds.includes(zoneId);
  return isHidden ? KNOWN_BY_NOBODY : KNOWN_BY_EVERYONE;
}

function replaceCards<State, Options extends GameOptions, PrivateState>(
  round: Round<State, Options, PrivateState>,
  setup: { hands?: string[]; zones?: Record<ZoneId, string>; hiddenZoneIds?: ZoneId[] },
): Round<State, Options, PrivateState> {
  const handEntries = (setup.hands ?? []).map((text, seat) => [getHandZone(seat), text] as const);
  const replaced: Round<State, Options, PrivateState> = { ...round, zones: {}, knownBy: {} };
  for (const [zoneId, text] of [...handEntries, ...Object.entries(setup.zones ?? {})]) {
    const cards = parseCards(text);
    replaced.zones[zoneId] = cards;
    for (const card of cards) {
      if (card in replaced.knownBy) throw new Error(`card ${card} appears twice in the setup`);
      replaced.knownBy[card] = getInitialMask(zoneId, setup.hiddenZoneIds ?? []);
    }
  }
  return replaced;
}

/** Deals a round of `game`, then replaces its cards and state with those written in `setup`. */
export function createTestRound<State, Options extends GameOptions, CarryOver, PrivateState>(
  game: Game<State, Options, CarryOver, PrivateState>,
  setup: TestRoundSetup<State, Options, CarryOver> = {},
): Round<State, Options, PrivateState> {
  const rules =
    setup.context?.rules ?? game.createRules({ ...game.defaultRules.options, ...setup.options });
  const seatCount = setup.seatCount ?? setup.hands?.length ?? getItem(rules.seatCounts, 0);
  const dealt = game.dealRound({
    rules,
    seatCount,
    dealerIndex: rules.direction === 'clockwise' ? seatCount - 1 : 1,
    roundIndex: 0,
    scores: repeatItem(rules.winCondition.initialScore, getSideCount(game, rules, seatCount)),
    previousResult: null,
    shuffleKey: '01',
    dealIndex: 0,
    ...setup.context,
  });
  const round = { ...dealt, state: { ...dealt.state, ...setup.state }, events: [] };
  return setup.hands || setup.zones ? replaceCards(round, setup) : round;
}

function getActingSeat(game: Game, round: Round): number {
  return getItem(listPendingSeats(game.getPrompt(round)), 0);
}

/** Validates `move` for `seatIndex`, by default the first seat that the round waits for. */
export function validateTestMove(
  game: Game,
  round: Round,
  move: Move,
  seatIndex = getActingSeat(game, round),
): MoveRejection | null {
  if (!canSeatAct(game.getPrompt(round), seatIndex)) return { code: 'notYourTurn' };
  return game.validateMove(createSeatView(round, seatIndex), move);
}

/** Applies `move` to `round`, and throws if it is illegal. */
export function playTestMove(
  game: Game,
  round: Round,
  move: Move,
  seatIndex = getActingSeat(game, round),
): void {
  const rejection = validateTestMove(game, round, move, seatIndex);
  if (rejection) {
    throw new Error(`move ${JSON.stringify(move)} was rejected: ${JSON.stringify(rejection)}`);
  }
  game.applyMove(round, seatIndex, move);
}

/** Plays each card of `text` from the seat in turn. */
export function playTestCards(game: Game, round: Round, text: string): void {
  for (const card of parseCards(text)) playTestMove(game, round, createPlayMove(card));
}

export function getTestResult<State, Options extends GameOptions, CarryOver, PrivateState>(
  game: Game<State, Options, CarryOver, PrivateState>,
  round: Round<State, Options, PrivateState>,
): RoundResult<CarryOver> {
  const prompt = game.getPrompt(round);
  if (prompt.kind !== 'finished')
    throw new Error(`round is not finished: prompt is ${prompt.kind}`);
  return prompt.result;
}
