// Every phase of every game at its smallest and largest seat count, and each preset's fullest table.
import { GAMES, findMaxBy, type Game, type OptionSelection } from '@card-table/engine';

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

export const scenes: Scene[] = GAMES.flatMap((game) => [
  ...listSeatCountScenes(game),
  ...listPresetScenes(game),
]);
