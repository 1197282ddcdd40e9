import { chooseBotMove, finishSearch, type BotLevel } from '../src/bots/bot';
import { getItem, repeatItem } from '../src/collections/arrays';
import type { Game } from '../src/games/game';
import { getGame } from '../src/games/registry';
import {
  createMatch,
  type LoggedMove,
  type Match,
  type MatchConfig,
  type MatchStep,
} from '../src/match/match';
import { playLegalMove } from '../src/match/playMove';
import { SEED_BYTE_COUNT } from '../src/random/committedShuffle';
import { UINT32_RANGE, createRandom, pickRandomItem, type Random } from '../src/random/random';
import { PASS_MOVE, type Move } from '../src/round/move';
import { listPendingSeats } from '../src/round/round';
import { createSeatView } from '../src/round/seatView';
import { resolveRules, type OptionSelection } from '../src/rules/resolveRules';
import type { Rules } from '../src/rules/rules';

/** `random` plays uniformly among the listed legal moves. */
export type Policy = BotLevel | 'random';

export interface ConfigSetup {
  seatCount?: number;
  options?: OptionSelection;
  /** Takes the place of `options`, for a custom game. */
  rules?: Rules;
  /** Any integer; it becomes the shuffle seed. */
  seedNumber?: number;
}

export interface SimulatedStep extends MatchStep, LoggedMove {
  previous: Match;
}

export function getShortestLength(game: Game): OptionSelection {
  return { matchLength: getItem(game.optionValues.matchLength, 0) };
}

export function createTestConfig(game: Game, setup: ConfigSetup = {}): MatchConfig {
  const resolution = resolveRules(game, setup.options ?? {});
  if (!resolution.isValid) throw new Error(`option ${resolution.invalidOptionId} is invalid`);
  const rules = setup.rules ?? resolution.rules;
  const seatCount = setup.seatCount ?? getItem(rules.seatCounts, 0);
  return {
    gameId: game.id,
    rulesVersion: game.rulesVersion,
    rules,
    seatCount,
    seed: (setup.seedNumber ?? 1).toString(16).padStart(SEED_BYTE_COUNT * 2, '0'),
    nonces: repeatItem(null, seatCount),
  };
}

export function choosePolicyMove(
  match: Match,
  seatIndex: number,
  player: { policy: Policy; random: Random; playoutBudgetScale: number },
): Move {
  if (match.phase === 'roundSummary') return PASS_MOVE;
  const { policy, random, playoutBudgetScale } = player;
  const game = getGame(match.config.gameId);
  const view = createSeatView(match.round, seatIndex);
  if (policy === 'random') return pickRandomItem(game.listLegalMoves(view), random);
  const botSeed = random.nextIndex(UINT32_RANGE);
  return finishSearch(chooseBotMove(game, view, { level: policy, botSeed, playoutBudgetScale }));
}

interface SimulatedPlayers {
  /** Indexed by seat; Easy by default. */
  policies?: readonly Policy[];
  botSeed?: number;
  playoutBudgetScale?: number;
  /** Chooses who acts next among several pending seats; by default, any of them. */
  selectSeat?: (seatIndexes: readonly number[], random: Random) => number;
}

/** Plays a match to its end, yielding each move. */
export function* simulateMatch(
  config: MatchConfig,
  players: SimulatedPlayers = {},
): Generator<SimulatedStep> {
  const {
    policies = [],
    botSeed = 1,
    playoutBudgetScale = 1,
    selectSeat = pickRandomItem,
  } = players;
  const random = createRandom(botSeed);
  let { match } = createMatch(config);
  while (match.phase !== 'finished') {
    const seatIndex = selectSeat(listPendingSeats(match.prompt), random);
    const policy = policies[seatIndex] ?? 'easy';
    const move = choosePolicyMove(match, seatIndex, { policy, random, playoutBudgetScale });
    const step = playLegalMove(match, seatIndex, move);
    yield { ...step, previous: match, seatIndex, move };
    match = step.match;
  }
}
