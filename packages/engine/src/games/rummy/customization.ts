import {
  DEFAULT_SETTINGS,
  allowCardValues,
  AVAILABLE,
  type Customization,
} from '../../rules/custom/declaration';
import type { RummyOptions } from './rules';

export const customization: Customization<RummyOptions> = {
  settings: { ...DEFAULT_SETTINGS, cardValues: allowCardValues(0), firstToEmptyHand: AVAILABLE },
  estimateRoundScore: (rules) => rules.options.matchLength,
};
