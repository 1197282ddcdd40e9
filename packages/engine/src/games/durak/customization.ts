import {
  AVAILABLE,
  DEFAULT_SETTINGS,
  ALL_TRUMPS,
  allow,
  allowDealSizes,
  allowJokers,
  allowSeatRange,
  refuse,
  refuseOptions,
  type Customization,
} from '../../rules/custom/declaration';
import type { DurakOptions } from './rules';

export const customization: Customization<DurakOptions> = {
  settings: {
    ...DEFAULT_SETTINGS,
    jokerCount: allowJokers('trump'),
    trump: allow({ values: ALL_TRUMPS }),
    dealSize: allowDealSizes(2, 12),
    seatCounts: allowSeatRange(2, 8),
    firstToEmptyHand: AVAILABLE,
    mostTricks: refuse('wonByGoingOut'),
  },
  getUnavailableOptions: ({ ranks }) =>
    refuseOptions(ranks !== undefined, 'ranksOverridden', ['fullDeck']),
};
