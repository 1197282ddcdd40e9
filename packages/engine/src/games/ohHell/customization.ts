import { TRICK_GAME_SETTINGS, type Customization } from '../../rules/custom/declaration';
import type { OhHellOptions } from './rules';

export const customization: Customization<OhHellOptions> = {
  settings: { ...TRICK_GAME_SETTINGS },
  keepsMatchLength: true,
  hasOwnEnding: true,
  estimateRoundScore: (rules) => rules.options.matchLength,
};
