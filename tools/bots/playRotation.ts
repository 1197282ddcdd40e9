import { getGame, getItem, getSideCount, getSideIndex, listSeats, sumBy } from '@card-table/engine';
import { createRange, type BotLevel, type Match, type MatchConfig } from '@card-table/engine';
import { simulateMatch, type Policy } from '../../packages/engine/test/simulateMatch';
import { getCpuTimeMs } from './cpuTime';

export interface Pairing {
  /** The level of the measured side. */
  level: BotLevel;
  /** The policy of every other side. */
  opponent: Policy;
}

/** One match, for the measured side. */
export interface SideResult {
  /** 1, 0, or a fraction in a tie. */
  winShare: number;
  points: number;
  dealCount: number;
  redealCount: number;
  decisionTimesMs: number[];
}

function summarizeMatch(match: Match, sideIndex: number, decisionTimesMs: number[]): SideResult {
  const { winningSideIndexes, results, round } = match;
  return {
    winShare: winningSideIndexes.includes(sideIndex) ? 1 / winningSideIndexes.length : 0,
    points: sumBy(results, (result) => getItem(result.points, sideIndex)),
    dealCount: results.length,
    redealCount: Math.max(0, round.shuffleSource.dealIndex + 1 - results.length),
    decisionTimesMs,
  };
}

/** Plays the deals of `config` once with the measured bots on each side. */
export function playRotation(config: MatchConfig, pairing: Pairing, botSeed: number): SideResult[] {
  const sideCount = getSideCount(getGame(config.gameId), config.rules, config.seatCount);
  return createRange(sideCount).map((sideIndex) => {
    const isMeasured = (seatIndex: number): boolean =>
      getSideIndex(seatIndex, sideCount) === sideIndex;
    const policies = listSeats(config).map((seatIndex) =>
      isMeasured(seatIndex) ? pairing.level : pairing.opponent,
    );
    const decisionTimesMs: number[] = [];
    let startedAt = getCpuTimeMs();
    for (const step of simulateMatch(config, { policies, botSeed: botSeed + sideIndex })) {
      const isDecision = isMeasured(step.seatIndex) && step.previous.phase === 'playing';
      if (isDecision) decisionTimesMs.push(getCpuTimeMs() - startedAt);
      if (step.match.phase === 'finished') {
        return summarizeMatch(step.match, sideIndex, decisionTimesMs);
      }
      startedAt = getCpuTimeMs();
    }
    throw new Error(`the match of gameId ${config.gameId} ended without a move`);
  });
}
