import {
  DEFAULT_SETTINGS,
  allowJokers,
  refuse,
  type Customization,
} from '../../rules/custom/declaration';
import type { CuckooOptions } from './rules';

/** The card that the dealer may cut. */
const CUT_CARD_COUNT = 1;

export const customization: Customization<CuckooOptions> = {
  settings: {
    ...DEFAULT_SETTINGS,
    jokerCount: allowJokers('ranked'),
    trump: refuse('suitsDoNotMatter'),
    dealSize: refuse('fixedHandSize'),
    targetScore: refuse('playedForLives'),
  },
  keepsMatchLength: true,
  hasOwnEnding: true,
  countExtraCards: () => CUT_CARD_COUNT,
};
