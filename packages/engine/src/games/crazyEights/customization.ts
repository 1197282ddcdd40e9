import {
  DEFAULT_SETTINGS,
  allowCardValues,
  AVAILABLE,
  type Customization,
} from '../../rules/custom/declaration';
import type { CrazyEightsOptions } from './rules';

export const customization: Customization<CrazyEightsOptions> = {
  settings: { ...DEFAULT_SETTINGS, cardValues: allowCardValues(0), firstToEmptyHand: AVAILABLE },
  estimateRoundScore: (rules) => rules.options.matchLength,
};
