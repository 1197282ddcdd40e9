import { parseArgs } from 'node:util';
import type { MatchConfig } from '@card-table/engine';
import { createTestConfig } from '../../packages/engine/test/simulateMatch';
import { GAME_FLAGS, parseCount, parseGameArguments } from '../parseGameArguments';

/** Reads `GAME_FLAGS` and `--decisions N`, and returns a config for each seat count. */
export function parseSpeedArguments(): { configs: MatchConfig[]; decisionCount: number } {
  const { values } = parseArgs({
    options: { ...GAME_FLAGS, decisions: { type: 'string', default: '100' } },
  });
  const { game, options, seatCounts } = parseGameArguments(values);
  return {
    configs: seatCounts.map((seatCount) => createTestConfig(game, { seatCount, options })),
    decisionCount: parseCount('--decisions', values.decisions),
  };
}
