import {
  TRICK_GAME_SETTINGS,
  SUIT_TRUMPS,
  allow,
  allowDealSizes,
  refuse,
  type Customization,
} from '../../rules/custom/declaration';
import type { EuchreOptions } from './rules';

const UPCARD_COUNT = 1;

export const customization: Customization<EuchreOptions> = {
  settings: {
    ...TRICK_GAME_SETTINGS,
    suits: allow({ minCount: 2 }),
    trump: allow({ values: SUIT_TRUMPS }),
    dealSize: allowDealSizes(1, 12),
    seatCounts: refuse('twoTeamsOfTwo'),
  },
  countExtraCards: () => UPCARD_COUNT,
  estimateRoundScore: () => 1,
};
