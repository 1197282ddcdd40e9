import { filterByRank } from '../../cards/card';
import { RANKS_52 } from '../../cards/deck';
import {
  DEFAULT_SETTINGS,
  allow,
  allowCardValues,
  allowJokers,
  refuse,
  refuseOptions,
  type Customization,
} from '../../rules/custom/declaration';
import { getTopValue } from './handValue';
import { HAND_SIZE, type ThirtyOneOptions } from './rules';

export const customization: Customization<ThirtyOneOptions> = {
  settings: {
    ...DEFAULT_SETTINGS,
    ranks: allow({ values: RANKS_52, minCount: HAND_SIZE }),
    jokerCount: allowJokers('wild'),
    cardValues: allowCardValues(1, 30),
    rankOrder: refuse('noRankOrder'),
    dealSize: refuse('fixedHandSize'),
    targetScore: refuse('playedForLives'),
  },
  keepsMatchLength: true,
  hasOwnEnding: true,
  countExtraCards: () => HAND_SIZE,
  getThresholds: (rules) => ({ topValue: getTopValue(rules) }),
  getUnavailableOptions(_overrides, { faces, copyCount }) {
    const aceCount = filterByRank(faces, 'A').length * copyCount;
    return refuseOptions(aceCount < HAND_SIZE, 'cardsRemoved', ['threeAces']);
  },
};
