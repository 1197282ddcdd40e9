import type { Move } from '../round/move';
import type { Prompt, Round, RoundResult, SeatView } from '../round/round';
import type { GameOptions } from '../rules/rules';
import type { BotContext } from './bot';
import type { HoldConstraint, ZoneConstraint } from './sampleRound';

/** What a game tells `searchMove`. A world is a round whose unknown cards have been sampled. */
export interface SearchStrategy<State, Options extends GameOptions, PrivateState> {
  /** The moves to compare. The first wins a tie, so list the heuristic's choice first. */
  candidates: readonly Move[];
  /** By how much on average another candidate must beat the first, so that noise cannot. */
  minAdvantage?: number;
  getPrompt(round: Round<State, Options, PrivateState>): Prompt;
  applyMove(round: Round<State, Options, PrivateState>, seatIndex: number, move: Move): void;
  /** Plays every seat in a playout. It sees a sampled world, never the real one. */
  choosePlayoutMove(view: SeatView<State, Options, PrivateState>, context: BotContext): Move;
  canHold?: HoldConstraint;
  canContain?: ZoneConstraint;
  /** From 0 to 1: how well `world` explains the other seats' moves. It must not mutate `world`. */
  getLikelihood?(world: Round<State, Options, PrivateState>): number;
  /** The most worlds that are sampled in order to find a likely one. */
  maxSampleCount?: number;
  /** Stops a playout early, for games whose rounds are long. */
  maxPlayoutMoveCount?: number;
  /** Higher is better. `result` is null for a stopped playout. By default, the point margin. */
  evaluate?(round: Round<State, Options, PrivateState>, result: RoundResult | null): number;
}
