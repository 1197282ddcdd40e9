import { repeatItem } from '../collections/arrays';
import { getSideCount } from '../games/game';
import { getGame } from '../games/registry';
import { createShuffleStream, deriveShuffleKey } from '../random/committedShuffle';
import type { RoundEvent } from '../round/events';
import type { Move } from '../round/move';
import type { OpenPrompt, Round, RoundResult } from '../round/round';
import type { Rules } from '../rules/rules';
import { settleRound } from './settleRound';

/** With the move log, this determines a match. It holds the seed, so it is secret until the end. */
export interface MatchConfig {
  gameId: string;
  rulesVersion: number;
  rules: Rules;
  seatCount: number;
  seed: string;
  /** Indexed by seat; null where the seat sent none. */
  nonces: (string | null)[];
}

export type MatchPhase = 'playing' | 'roundSummary' | 'finished';

/** The true state of a match. It is plain JSON, and is never mutated once returned. */
export interface Match {
  config: MatchConfig;
  /** The number of moves played. */
  seq: number;
  phase: MatchPhase;
  /** Null once finished. The round summary is a simultaneous prompt that `pass` answers. */
  prompt: OpenPrompt | null;
  /** Changes only when the decision does, so that concurrent answers to one prompt all apply. */
  promptId: number;
  /** Changes when the timer restarts: for each turn, not for each step of a turn. */
  timerId: number;
  round: Round;
  /** The scored rounds, without redeals. */
  results: RoundResult[];
  /** Indexed by side. */
  scores: number[];
  /** Empty until the match is finished; several in a tie. */
  winningSideIndexes: number[];
}

/** A match, and the events that led to it from the previous one. */
export interface MatchStep {
  match: Match;
  events: RoundEvent[];
}

export interface LoggedMove {
  seatIndex: number;
  move: Move;
}

export interface MatchRecord {
  config: MatchConfig;
  moves: LoggedMove[];
}

/** Deals the first round. */
export function createMatch(config: MatchConfig): MatchStep {
  const { rules, seatCount } = config;
  const game = getGame(config.gameId);
  if (!rules.seatCounts.includes(seatCount)) {
    throw new RangeError(`seatCount ${seatCount} is not valid for gameId ${config.gameId}`);
  }
  const [rulesError] = game.validateRules(rules);
  if (rulesError) throw new Error(`rules are invalid: ${JSON.stringify(rulesError)}`);

  const shuffleKey = deriveShuffleKey(config.seed, config.nonces);
  const scores = repeatItem(rules.winCondition.initialScore, getSideCount(game, rules, seatCount));
  const round = game.dealRound({
    rules,
    seatCount,
    dealerIndex: createShuffleStream(shuffleKey, 'dealer').nextIndex(seatCount),
    roundIndex: 0,
    scores,
    previousResult: null,
    shuffleKey,
    dealIndex: 0,
  });
  return settleRound(game, {
    config,
    seq: 0,
    phase: 'playing',
    prompt: null,
    promptId: 0,
    timerId: 0,
    round,
    results: [],
    scores,
    winningSideIndexes: [],
  });
}
