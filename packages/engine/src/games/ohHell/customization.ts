import {
  TRICK_GAME_SETTINGS,
  allowDealSizes,
  type Customization,
} from '../../rules/custom/declaration';
import { UPCARD_COUNT, limitHandSizes, type OhHellOptions } from './rules';

export const customization: Customization<OhHellOptions> = {
  settings: {
    ...TRICK_GAME_SETTINGS,
    dealSize: allowDealSizes(1, 20),
  },
  hasOwnEnding: true,
  countExtraCards: (rules) => (rules.trump === 'variable' ? UPCARD_COUNT : 0),
  estimateRoundScore: (rules) => rules.options.exactBidBonus / 2,
  completeRules: (rules, editedIds) =>
    editedIds.includes('dealSize') ? rules : limitHandSizes(rules),
};
