import {
  getItem,
  resolveRules,
  type Game,
  type OptionSelection,
  type Rules,
} from '@card-table/engine';
import { DEFAULT_TURN_TIMEOUT_SECONDS, type HouseRuleSet } from '@card-table/protocol';

import type { Setup } from '../../state';

export interface NormalizedSetup {
  /** Its `houseRules` hold a value for every option of the game. */
  setup: Setup;
  /** The seat counts that those house rules allow. */
  seatCounts: number[];
}

/** Fills in defaults, and replaces the choices that `game` or its house rules do not allow. */
export function normalizeSetup(
  game: Game,
  choices: Partial<Setup> = {},
  customRules?: Rules,
): NormalizedSetup {
  const resolution = resolveRules(game, choices.houseRules ?? {});
  const classicRules = resolution.isValid ? resolution.rules : game.defaultRules;
  const { options, seatCounts } = customRules ?? classicRules;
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

/** Returns `seatCount`, or the largest of `seatCounts` within `seatLimit` if it exceeds that. */
export function limitSeatCount(seatCount: number, seatCounts: number[], seatLimit: number): number {
  const allowedCounts = seatCounts.filter((count) => count <= seatLimit);
  if (seatCount <= seatLimit || allowedCounts.length === 0) return seatCount;
  return Math.max(...allowedCounts);
}
