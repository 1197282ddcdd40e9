import { DEFAULT_SETTINGS, AVAILABLE, type Customization } from '../../rules/custom/declaration';
import type { PresidentOptions } from './rules';

export const customization: Customization<PresidentOptions> = {
  settings: { ...DEFAULT_SETTINGS, firstToEmptyHand: AVAILABLE },
  estimateRoundScore: (rules) => rules.options.matchLength,
};
