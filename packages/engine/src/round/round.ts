import { klona } from 'klona/json';
import type { Card } from '../cards/card';
import type { GameOptions, Rules } from '../rules/rules';
import type { RoundEvent } from './events';
import type { Message } from './message';
import { cloneZones, type Zones } from './zones';

/** What a round and a view of it have in common. */
export interface RoundData<
  State = unknown,
  Options extends GameOptions = GameOptions,
  PrivateState = unknown,
> {
  readonly rules: Rules<Options>;
  readonly seatCount: number;
  readonly dealerIndex: number;
  /** The number of rounds scored before this one. A redeal does not advance it. */
  readonly roundIndex: number;
  /** The match score of each side when the round began. */
  readonly scores: readonly number[];
  readonly zones: Zones;
  /** Plain JSON that every seat sees. It must never hold a hidden card or derive from one. */
  readonly state: State;
  /** Indexed by seat. In a view, every entry but the viewer's is null. */
  readonly privateStates: (PrivateState | null)[];
}

/** A round as one seat knows it. Cards that the seat does not know are `HIDDEN_CARD`. */
export interface SeatView<
  State = unknown,
  Options extends GameOptions = GameOptions,
  PrivateState = unknown,
> extends RoundData<State, Options, PrivateState> {
  readonly seatIndex: number;
}

export interface ShuffleSource {
  readonly shuffleKey: string;
  /** The number of deals before this one, redeals included. */
  readonly dealIndex: number;
  shuffleCount: number;
}

/** The true state of a round. Only the match layer and the game's rules see it. */
export interface Round<
  State = unknown,
  Options extends GameOptions = GameOptions,
  PrivateState = unknown,
> extends RoundData<State, Options, PrivateState> {
  /** For each card, a bit mask of the seats that know which card it is. */
  readonly knownBy: Partial<Record<Card, number>>;
  readonly shuffleSource: ShuffleSource;
  /** The events of the move being applied. The match layer takes them after each move. */
  readonly events: RoundEvent[];
  /** A bot's playout tracks neither knowledge nor events. */
  readonly isPlayout: boolean;
}

/** One line of a round's itemized score. */
export interface ScoreItem {
  label: Message;
  /** Indexed by side; null leaves that side's cell blank. */
  values: (number | null)[];
}

export interface RoundResult<CarryOver = unknown> {
  /** What each side adds to its score. */
  points: number[];
  items: ScoreItem[];
  headline: Message | null;
  /** Given to the next `dealRound`: titles, bags, points in dispute. */
  carryOver: CarryOver;
  /** Indexed by seat. */
  trickCounts?: number[];
  /** Seat indexes, from the first to go out. */
  finishingOrder?: number[];
  /** The deal is thrown in: no score line and no summary. */
  isRedeal?: boolean;
  /** Ends the match whatever the win condition says. */
  endsMatch?: boolean;
}

export interface TurnPrompt {
  kind: 'turn';
  seatIndex: number;
  /** A further step of the same turn, which does not restart the timer. */
  isContinuation?: boolean;
}

export interface SimultaneousPrompt {
  kind: 'simultaneous';
  seatIndexes: number[];
}

export interface RacePrompt {
  kind: 'race';
  /** The seats that have not passed. `pass` must be legal for each of them. */
  seatIndexes: number[];
  /** Seats that may still act, although the race does not wait for them. */
  optionalSeatIndexes?: number[];
  /** The optional seats that have something new to react to, for which a bot gets a move. */
  notifiedSeatIndexes?: number[];
  timeoutMs: number;
  /** Changes when the decision does (a new claim, new centre cards), and only then. */
  raceId: number;
  /** Changes with the table during one race. It restarts the timer and the bots' reaction times. */
  revision?: number;
}

export type OpenPrompt = TurnPrompt | SimultaneousPrompt | RacePrompt;

export type Prompt<CarryOver = unknown> =
  OpenPrompt | { kind: 'finished'; result: RoundResult<CarryOver> };

export function listPendingSeats(prompt: Prompt | null): number[] {
  if (prompt === null || prompt.kind === 'finished') return [];
  return prompt.kind === 'turn' ? [prompt.seatIndex] : prompt.seatIndexes;
}

export function canSeatAct(prompt: Prompt | null, seatIndex: number): boolean {
  const isOptional = prompt?.kind === 'race' && prompt.optionalSeatIndexes?.includes(seatIndex);
  return isOptional === true || listPendingSeats(prompt).includes(seatIndex);
}

/** Copies everything that a move can change. The copy has no events. */
export function cloneRound<State, Options extends GameOptions, PrivateState>(
  round: Round<State, Options, PrivateState>,
): Round<State, Options, PrivateState> {
  return {
    ...round,
    zones: cloneZones(round.zones),
    state: klona(round.state),
    privateStates: klona(round.privateStates),
    knownBy: { ...round.knownBy },
    shuffleSource: { ...round.shuffleSource },
    events: [],
  };
}
