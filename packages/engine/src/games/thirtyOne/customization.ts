import {
  DEFAULT_SETTINGS,
  allowCardValues,
  type Customization,
} from '../../rules/custom/declaration';
import type { ThirtyOneOptions } from './rules';

export const customization: Customization<ThirtyOneOptions> = {
  settings: { ...DEFAULT_SETTINGS, cardValues: allowCardValues(0) },
  keepsMatchLength: true,
  hasOwnEnding: true,
  estimateRoundScore: (rules) => rules.options.matchLength,
};
