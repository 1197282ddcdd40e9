import { TRICK_GAME_SETTINGS, allow, type Customization } from '../../rules/custom/declaration';
import type { EuchreOptions } from './rules';

export const customization: Customization<EuchreOptions> = {
  settings: { ...TRICK_GAME_SETTINGS, seatCounts: allow({ values: [4] }) },
  estimateRoundScore: (rules) => rules.options.matchLength,
};
