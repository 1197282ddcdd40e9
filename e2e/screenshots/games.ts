// Every phase of every game at its smallest and largest seat count, and the fullest table of each
// preset and of the custom games that stretch the layout most.
import {
  GAMES,
  findMaxBy,
  getGame,
  type Game,
  type OptionSelection,
  type RuleOverrides,
} from '@card-table/engine';

import { createCustomTestRules } from '../../packages/engine/test/createCustomTestRules';
import { createTestConfig } from '../../packages/engine/test/simulateMatch';
import { findPhases, type Phase } from '../harness/gamePhases';
import type { Scene } from '../harness/scene';
import { STATIC_PATH, openSavedMatch, pressControls } from '../harness/soloSteps';

function createScene(name: string, listPhases: () => Phase[]): Scene {
  return {
    name,
    path: STATIC_PATH,
    viewports: [],
    async run({ page, capture }) {
      // With the date held still, no race expires while its screenshot is taken.
      await page.clock.setFixedTime(Date.now());
      for (const phase of listPhases()) {
        await openSavedMatch(page, phase.saved);
        await page.getByTestId('table').waitFor();
        await pressControls(page, phase.testIds);
        await capture(phase.name, ['phone', 'landscape']);
      }
    },
  };
}

function listSeatCountScenes(game: Game): Scene[] {
  const { seatCounts } = game.defaultRules;
  return [...new Set([Math.min(...seatCounts), Math.max(...seatCounts)])].map((seatCount) =>
    createScene(`game-${game.id}-${seatCount}`, () => findPhases(game, { seatCount })),
  );
}

function listPresetScenes(game: Game): Scene[] {
  return game.presets.map((preset) =>
    createScene(`game-${game.id}-${preset.id}`, () => {
      const options: OptionSelection = { ...game.defaultRules.options };
      Object.assign(options, preset.options);
      const seatCount = Math.max(...createTestConfig(game, { options }).rules.seatCounts);
      return [findMaxBy(findPhases(game, { seatCount, options }), (phase) => phase.densityScore)];
    }),
  );
}

const CUSTOM_TABLES: [gameId: string, seatCount: number, overrides: RuleOverrides][] = [
  ['hearts', 3, { trump: 'S', copyCount: 2 }],
  ['spades', 4, { trump: 'none', copyCount: 2, jokerCount: 4, dealSize: 'all' }],
  ['briscola', 6, { mostTricks: true, dealSize: 5 }],
  ['war', 6, { trump: 'H', maxSeatCount: 6, jokerCount: 2 }],
  ['golf', 10, { dealSize: 8 }],
  ['kems', 10, { copyCount: 2, dealSize: 6, maxSeatCount: 10 }],
  ['cribbage', 2, { dealSize: 8, maxSeatCount: 2, targetScore: 241 }],
];

function createCustomScene([gameId, seatCount, overrides]: (typeof CUSTOM_TABLES)[number]): Scene {
  return createScene(`customTable-${gameId}`, () => {
    const phases = findPhases(getGame(gameId), {
      seatCount,
      rules: createCustomTestRules(gameId, overrides),
    });
    return [findMaxBy(phases, (phase) => phase.densityScore)];
  });
}

export const scenes: Scene[] = [
  ...GAMES.flatMap((game) => [...listSeatCountScenes(game), ...listPresetScenes(game)]),
  ...CUSTOM_TABLES.map(createCustomScene),
];
