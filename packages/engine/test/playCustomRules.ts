// Plays a generated custom game, and throws where an invariant breaks.
import { getItem, repeatItem } from '../src/collections/arrays';
import type { Game } from '../src/games/game';
import { getGame } from '../src/games/registry';
import type { LoggedMove, Match, MatchConfig } from '../src/match/match';
import { MAX_MOVE_COUNT, playMove } from '../src/match/playMove';
import { replayMatch } from '../src/match/replayMatch';
import { createRandom, pickRandomItem } from '../src/random/random';
import { createSeatView } from '../src/round/seatView';
import { listSeats } from '../src/round/seats';
import { getHand } from '../src/round/zones';
import {
  checkForStall,
  resolveCustomRules,
  type CustomRules,
  type CustomRulesErrorCode,
} from '../src/rules/custom';
import { toCanonicalJson } from '../src/rules/custom/hashRules';
import { getDeck, type Rules } from '../src/rules/rules';
import { findInteraction } from '../src/table/findInteraction';
import { EMPTY_SELECTION } from '../src/table/tableDescription';
import {
  choosePolicyMove,
  createTestConfig,
  simulateMatch,
  type SimulatedStep,
} from './simulateMatch';

/** `capped` is a match that the stall check accepted and the move cap ended. */
type CustomRulesOutcome = 'finished' | 'capped' | CustomRulesErrorCode;

/** The costlier invariants are checked on every move whose `seq` is a multiple of this prime. */
const SAMPLE_INTERVAL = 23;
const MAX_SAMPLED_SEQ = 400;
const RANDOM_MOVE_COUNT = 60;
/** A match that is still running at this `seq` is put to the stall check. */
const STALL_SUSPICION_SEQ = 3000;
const HARD_BUDGET_SCALE = 0.02;

function assertInvariant(isIntact: boolean, description: string, match: Match): void {
  if (isIntact) return;
  throw new Error(`${description} at seq ${match.seq} with seatCount ${match.config.seatCount}`);
}

function checkCards(match: Match): void {
  const cards = Object.values(match.round.zones).flat();
  const deckSize = getDeck(match.config.rules, match.config.seatCount).length;
  assertInvariant(
    cards.length === deckSize && new Set(cards).size === deckSize,
    'cards are not conserved',
    match,
  );
}

function checkTable(game: Game, match: Match): void {
  for (const seatIndex of listSeats(match.config)) {
    const view = createSeatView(match.round, seatIndex);
    const { hand } = game.describeTable(view, EMPTY_SELECTION);
    assertInvariant(hand.cards.length === getHand(view).length, 'hand is not described', match);
  }
}

function checkDecision(game: Game, { previous, seatIndex, move }: SimulatedStep): void {
  const view = createSeatView(previous.round, seatIndex);
  const moves = game.listLegalMoves(view);
  const areLegal = moves.every((listed) => game.validateMove(view, listed) === null);
  assertInvariant(moves.length > 0 && areLegal, 'listLegalMoves is wrong', previous);
  assertInvariant(
    findInteraction(game, view, move) !== null,
    `no control makes ${JSON.stringify(move)}`,
    previous,
  );
  const player = {
    policy: 'hard' as const,
    random: createRandom(previous.seq),
    playoutBudgetScale: HARD_BUDGET_SCALE,
  };
  const hardMove = choosePolicyMove(previous, seatIndex, player);
  assertInvariant(
    playMove(previous, seatIndex, hardMove).isAccepted,
    'Hard move is illegal',
    previous,
  );
}

function checkStep(game: Game, step: SimulatedStep): void {
  const { previous, match } = step;
  checkCards(match);
  if (previous.phase !== 'playing') return;
  const isSampled = previous.seq % SAMPLE_INTERVAL === 0 && previous.seq < MAX_SAMPLED_SEQ;
  if (isSampled) checkDecision(game, step);
  if (isSampled || match.phase !== 'playing') checkTable(game, match);
}

function checkRandomPlay(game: Game, config: MatchConfig): void {
  const policies = repeatItem('random' as const, config.seatCount);
  for (const step of simulateMatch(config, { policies })) {
    checkStep(game, step);
    if (step.match.seq === RANDOM_MOVE_COUNT) return;
  }
}

function checkFinishedMatch(match: Match, moves: LoggedMove[]): void {
  assertInvariant(match.scores.every(Number.isInteger), 'a score is not an integer', match);
  assertInvariant(match.winningSideIndexes.length > 0, 'nobody won', match);
  const replayedMatch = replayMatch({ config: match.config, moves });
  assertInvariant(
    toCanonicalJson(replayedMatch) === toCanonicalJson(match),
    'replay differs',
    match,
  );
}

export function hasStall(game: Game, rules: Rules): boolean {
  const check = checkForStall(game, rules);
  let step = check.next();
  while (!step.done) step = check.next();
  return step.value !== null;
}

/** Returns how a match of `custom` ended, or the code of the first error that rejects it. */
export function playCustomRules(custom: CustomRules, seedNumber: number): CustomRulesOutcome {
  const resolution = resolveCustomRules(custom);
  if (!resolution.isValid) return getItem(resolution.errors, 0).code;
  const { rules } = resolution;
  const game = getGame(custom.baseGameId);
  const seatCount = pickRandomItem(rules.seatCounts, createRandom(seedNumber));
  const config = createTestConfig(game, { rules, seatCount, seedNumber });
  checkRandomPlay(game, config);

  const moves: LoggedMove[] = [];
  for (const step of simulateMatch(config, { botSeed: seedNumber })) {
    const { match, seatIndex, move } = step;
    checkStep(game, step);
    moves.push({ seatIndex, move });
    if (match.seq === STALL_SUSPICION_SEQ && hasStall(game, rules)) return 'stalls';
    if (match.phase === 'finished') checkFinishedMatch(match, moves);
  }
  return moves.length < MAX_MOVE_COUNT ? 'finished' : 'capped';
}
