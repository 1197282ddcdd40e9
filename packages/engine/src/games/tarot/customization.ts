import {
  TRICK_GAME_SETTINGS,
  allow,
  allowCardValues,
  type Customization,
} from '../../rules/custom/declaration';
import type { TarotOptions } from './rules';

export const customization: Customization<TarotOptions> = {
  settings: {
    ...TRICK_GAME_SETTINGS,
    seatCounts: allow({ values: [3, 4, 5] }),
    cardValues: allowCardValues(0),
  },
  estimateRoundScore: (rules) => rules.options.matchLength,
};
