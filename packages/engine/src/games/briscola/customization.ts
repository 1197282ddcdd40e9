import {
  TRICK_GAME_SETTINGS,
  allow,
  allowCardValues,
  type Customization,
} from '../../rules/custom/declaration';
import type { BriscolaOptions } from './rules';

export const customization: Customization<BriscolaOptions> = {
  settings: {
    ...TRICK_GAME_SETTINGS,
    seatCounts: allow({ values: [2, 3, 4, 6] }),
    cardValues: allowCardValues(0),
  },
  estimateRoundScore: (rules) => rules.options.matchLength,
};
