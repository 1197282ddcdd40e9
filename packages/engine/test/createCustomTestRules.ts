import { resolveCustomRules, type RuleOverrides } from '../src/rules/custom';
import type { OptionSelection } from '../src/rules/resolveRules';
import type { Rules } from '../src/rules/rules';

/** Resolves a custom game, and throws if it is invalid. */
export function createCustomTestRules(
  baseGameId: string,
  overrides: RuleOverrides,
  options: OptionSelection = {},
): Rules {
  const resolution = resolveCustomRules({ baseGameId, options, overrides });
  if (resolution.isValid) return resolution.rules;
  throw new Error(
    `overrides of baseGameId ${baseGameId} are invalid: ${JSON.stringify(resolution.errors)}`,
  );
}
