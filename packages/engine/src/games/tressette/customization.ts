import {
  TRICK_GAME_SETTINGS,
  allow,
  allowCardValues,
  type Customization,
} from '../../rules/custom/declaration';
import type { TressetteOptions } from './rules';

export const customization: Customization<TressetteOptions> = {
  settings: {
    ...TRICK_GAME_SETTINGS,
    seatCounts: allow({ values: [2, 4] }),
    cardValues: allowCardValues(0),
  },
  estimateRoundScore: (rules) => rules.options.matchLength,
};
