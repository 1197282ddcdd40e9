import {
  DEFAULT_SETTINGS,
  allow,
  allowCardValues,
  type Customization,
} from '../../rules/custom/declaration';
import type { GinOptions } from './rules';

export const customization: Customization<GinOptions> = {
  settings: {
    ...DEFAULT_SETTINGS,
    seatCounts: allow({ values: [2] }),
    cardValues: allowCardValues(0),
  },
  estimateRoundScore: (rules) => rules.options.matchLength,
};
