import {
  TRICK_GAME_SETTINGS,
  allow,
  allowCardValues,
  type Customization,
} from '../../rules/custom/declaration';
import type { CoincheOptions } from './rules';

export const customization: Customization<CoincheOptions> = {
  settings: {
    ...TRICK_GAME_SETTINGS,
    seatCounts: allow({ values: [4] }),
    cardValues: allowCardValues(0),
  },
  estimateRoundScore: (rules) => rules.options.matchLength,
};
