import type { Game } from '../games/game';
import type { OptionValue, Rules } from './rules';

/** A table's house rules: the options that it sets. The others keep their defaults. */
export type OptionSelection = Record<string, OptionValue>;

type RulesResolution =
  { isValid: true; rules: Rules } | { isValid: false; invalidOptionId: string };

/** Returns the rules in force for `selection`, or the first option that `game` does not offer. */
export function resolveRules(game: Game, selection: OptionSelection): RulesResolution {
  const valuesByOptionId = new Map(Object.entries(game.optionValues));
  for (const [optionId, value] of Object.entries(selection)) {
    const isOffered = valuesByOptionId.get(optionId)?.includes(value) ?? false;
    if (!isOffered) return { isValid: false, invalidOptionId: optionId };
  }
  return { isValid: true, rules: game.createRules({ ...game.defaultRules.options, ...selection }) };
}
