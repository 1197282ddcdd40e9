import { getItem, resolveRules, type Game, type OptionSelection } from '@card-table/engine';
import { DEFAULT_TURN_TIMEOUT_SECONDS, type HouseRuleSet } from '@card-table/protocol';

import type { Setup } from '../../state';

export interface NormalizedSetup {
  /** Its `houseRules` hold a value for every option of the game. */
  setup: Setup;
  /** The seat counts that those house rules allow. */
  seatCounts: number[];
}

/** Fills in defaults, and replaces the choices that `game` or its house rules do not allow. */
export function normalizeSetup(game: Game, choices: Partial<Setup> = {}): NormalizedSetup {
  const resolution = resolveRules(game, choices.houseRules ?? {});
  const { options, seatCounts } = resolution.isValid ? resolution.rules : game.defaultRules;
  const { turnTimeoutSeconds = DEFAULT_TURN_TIMEOUT_SECONDS, botLevel = 'easy' } = choices;
  const seatCount =
    seatCounts.find((count) => count === choices.seatCount) ?? getItem(seatCounts, 0);

  return { setup: { seatCount, houseRules: options, turnTimeoutSeconds, botLevel }, seatCounts };
}

/** Returns the default options overridden by a preset's, keeping the chosen match length. */
export function applyPreset(
  game: Game,
  presetOptions: Partial<OptionSelection>,
  houseRules: OptionSelection,
): OptionSelection {
  const entries = Object.entries(game.defaultRules.options).map(([optionId, defaultValue]) => {
    const keptValue = optionId === 'matchLength' ? houseRules.matchLength : undefined;
    return [optionId, presetOptions[optionId] ?? keptValue ?? defaultValue] as const;
  });
  return Object.fromEntries(entries);
}

export function isPresetApplied(
  game: Game,
  presetOptions: Partial<OptionSelection>,
  houseRules: OptionSelection,
): boolean {
  const presetRules = applyPreset(game, presetOptions, houseRules);
  return Object.entries(presetRules).every(([optionId, value]) => houseRules[optionId] === value);
}

export function isSetApplied(game: Game, set: HouseRuleSet, houseRules: OptionSelection): boolean {
  return isPresetApplied(game, { ...game.defaultRules.options, ...set.overrides }, houseRules);
}
