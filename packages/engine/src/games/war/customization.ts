import { DEFAULT_SETTINGS, allow, type Customization } from '../../rules/custom/declaration';
import type { WarOptions } from './rules';

export const customization: Customization<WarOptions> = {
  settings: { ...DEFAULT_SETTINGS, seatCounts: allow({ values: [2] }) },
  estimateRoundScore: (rules) => rules.options.matchLength,
};
