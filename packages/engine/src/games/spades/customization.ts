import { TRICK_GAME_SETTINGS, allow, type Customization } from '../../rules/custom/declaration';
import type { SpadesOptions } from './rules';

export const customization: Customization<SpadesOptions> = {
  settings: { ...TRICK_GAME_SETTINGS, seatCounts: allow({ values: [4] }) },
  estimateRoundScore: (rules) => rules.options.matchLength,
};
