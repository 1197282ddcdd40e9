import { DEFAULT_SETTINGS, allow, type Customization } from '../../rules/custom/declaration';
import type { KemsOptions } from './rules';

export const customization: Customization<KemsOptions> = {
  settings: { ...DEFAULT_SETTINGS, seatCounts: allow({ values: [4, 6, 8] }) },
  estimateRoundScore: (rules) => rules.options.matchLength,
};
