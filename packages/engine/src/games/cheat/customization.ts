import { DEFAULT_SETTINGS, type Customization } from '../../rules/custom/declaration';
import type { CheatOptions } from './rules';

export const customization: Customization<CheatOptions> = {
  settings: { ...DEFAULT_SETTINGS },
  estimateRoundScore: (rules) => rules.options.matchLength,
};
