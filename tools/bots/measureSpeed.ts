// Times Hard's decisions. It uses no Node API, so that it also runs on Hermes.
import { chooseBotMove, createRandom, createSeatView, getGame } from '@card-table/engine';
import { UINT32_RANGE, getItem, shuffleItems, sumBy } from '@card-table/engine';
import type { Game, MatchConfig, Random, SeatView } from '@card-table/engine';
import { simulateMatch } from '../../packages/engine/test/simulateMatch';
import { getPercentile } from './statistics';

interface SpeedSetup {
  /** Each match replaces its seed. */
  config: MatchConfig;
  decisionCount: number;
  seed: number;
  getTimeMs: () => number;
}

interface SpeedReport {
  decisionCount: number;
  decisionP50Ms: number;
  decisionP95Ms: number;
  /** Of all steps as first timed, so it includes compilation and garbage collection. */
  stepP99Ms: number;
  /** A decision's first step opens a slice, so it may take the whole of it. */
  longestFirstStepMs: number;
  longestLaterStepMs: number;
}

/** The timed positions are a random share of those played, so that they span several deals. */
const POSITIONS_PER_DECISION = 4;
/** A decision with a longer step is timed again, to tell the step's work from a pause of the VM. */
const RETIMING_THRESHOLD_MS = 1.5;

/** Returns positions from matches of Easy bots, in which the seat has a choice of moves. */
function sampleViews(setup: SpeedSetup, random: Random): { game: Game; view: SeatView }[] {
  const positions: { game: Game; view: SeatView }[] = [];
  let stepCount = 0;
  while (stepCount < setup.decisionCount * POSITIONS_PER_DECISION) {
    const seed = random
      .nextIndex(UINT32_RANGE)
      .toString(16)
      .padStart(setup.config.seed.length, '0');
    const config = { ...setup.config, seed };
    const game = getGame(config.gameId);
    for (const { previous, seatIndex } of simulateMatch(config)) {
      if (previous.phase !== 'playing') continue;
      stepCount += 1;
      const view = createSeatView(previous.round, seatIndex);
      if (game.listLegalMoves(view).length > 1) positions.push({ game, view });
    }
  }
  return shuffleItems(positions, random).slice(0, setup.decisionCount);
}

function timeSteps(game: Game, view: SeatView, botSeed: number, setup: SpeedSetup): number[] {
  const search = chooseBotMove(game, view, { level: 'hard', botSeed, playoutBudgetScale: 1 });
  const stepTimesMs: number[] = [];
  let startedAt = setup.getTimeMs();
  for (let isDone = false; !isDone;) {
    isDone = search.next().done === true;
    const endedAt = setup.getTimeMs();
    stepTimesMs.push(endedAt - startedAt);
    startedAt = endedAt;
  }
  return stepTimesMs;
}

export function measureSpeed(setup: SpeedSetup): SpeedReport {
  const random = createRandom(setup.seed);
  const decisions = sampleViews(setup, random).map(({ game, view }) => {
    const botSeed = random.nextIndex(UINT32_RANGE);
    const stepTimesMs = timeSteps(game, view, botSeed, setup);
    const needsRetiming = stepTimesMs.some((timeMs) => timeMs > RETIMING_THRESHOLD_MS);
    // The same `botSeed` repeats the same steps.
    const secondTimesMs = needsRetiming ? timeSteps(game, view, botSeed, setup) : stepTimesMs;
    const [firstStepMs = 0, ...laterStepsMs] = stepTimesMs.map((timeMs, index) =>
      Math.min(timeMs, getItem(secondTimesMs, index)),
    );
    const laterStepMs = getPercentile(laterStepsMs, 100);
    return {
      stepTimesMs,
      firstStepMs,
      laterStepMs,
      totalMs: sumBy(stepTimesMs, (timeMs) => timeMs),
    };
  });
  const totalTimesMs = decisions.map(({ totalMs }) => totalMs);
  const allStepTimesMs = decisions.flatMap(({ stepTimesMs }) => stepTimesMs);
  return {
    decisionCount: decisions.length,
    decisionP50Ms: getPercentile(totalTimesMs, 50),
    decisionP95Ms: getPercentile(totalTimesMs, 95),
    stepP99Ms: getPercentile(allStepTimesMs, 99),
    longestFirstStepMs: Math.max(0, ...decisions.map(({ firstStepMs }) => firstStepMs)),
    longestLaterStepMs: Math.max(0, ...decisions.map(({ laterStepMs }) => laterStepMs)),
  };
}
