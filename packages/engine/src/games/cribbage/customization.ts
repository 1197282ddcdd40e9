import {
  DEFAULT_SETTINGS,
  allow,
  allowCardValues,
  type Customization,
} from '../../rules/custom/declaration';
import type { CribbageOptions } from './rules';

export const customization: Customization<CribbageOptions> = {
  settings: {
    ...DEFAULT_SETTINGS,
    seatCounts: allow({ values: [2, 3, 4] }),
    cardValues: allowCardValues(0),
  },
  estimateRoundScore: (rules) => rules.options.matchLength,
};
