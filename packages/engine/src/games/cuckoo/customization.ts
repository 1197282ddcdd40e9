import { DEFAULT_SETTINGS, type Customization } from '../../rules/custom/declaration';
import type { CuckooOptions } from './rules';

export const customization: Customization<CuckooOptions> = {
  settings: { ...DEFAULT_SETTINGS },
  keepsMatchLength: true,
  hasOwnEnding: true,
  estimateRoundScore: (rules) => rules.options.matchLength,
};
