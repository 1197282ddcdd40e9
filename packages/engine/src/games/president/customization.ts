import {
  AVAILABLE,
  DEFAULT_SETTINGS,
  allowAnyDealSize,
  allowJokers,
  refuse,
  type Customization,
} from '../../rules/custom/declaration';
import type { PresidentOptions } from './rules';

export const customization: Customization<PresidentOptions> = {
  settings: {
    ...DEFAULT_SETTINGS,
    jokerCount: allowJokers('ranked'),
    trump: refuse('suitsDoNotMatter'),
    dealSize: allowAnyDealSize(3),
    firstToEmptyHand: AVAILABLE,
    mostTricks: refuse('wonByGoingOut'),
  },
  estimateRoundScore: (_rules, seatCount) => (seatCount - 1) / 2,
};
