import {
  TRICK_GAME_SETTINGS,
  allowCardValues,
  type Customization,
} from '../../rules/custom/declaration';
import type { HeartsOptions } from './rules';

export const customization: Customization<HeartsOptions> = {
  settings: { ...TRICK_GAME_SETTINGS, cardValues: allowCardValues(0) },
  estimateRoundScore: (rules) => rules.options.matchLength,
};
