import {
  DEFAULT_SETTINGS,
  allowCardValues,
  type Customization,
} from '../../rules/custom/declaration';
import type { GolfOptions } from './rules';

export const customization: Customization<GolfOptions> = {
  settings: { ...DEFAULT_SETTINGS, cardValues: allowCardValues(0) },
  estimateRoundScore: (rules) => rules.options.matchLength,
};
