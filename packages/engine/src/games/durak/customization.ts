import { DEFAULT_SETTINGS, AVAILABLE, type Customization } from '../../rules/custom/declaration';
import type { DurakOptions } from './rules';

export const customization: Customization<DurakOptions> = {
  settings: { ...DEFAULT_SETTINGS, firstToEmptyHand: AVAILABLE },
  estimateRoundScore: (rules) => rules.options.matchLength,
};
