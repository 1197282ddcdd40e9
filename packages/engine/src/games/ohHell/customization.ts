import {
  TRICK_GAME_SETTINGS,
  allowDealSizes,
  refuseOptions,
  type Customization,
} from '../../rules/custom/declaration';
import { UPCARD_COUNT, fitDealSize, type OhHellOptions } from './rules';

export const customization: Customization<OhHellOptions> = {
  settings: {
    ...TRICK_GAME_SETTINGS,
    dealSize: allowDealSizes(1, 20),
  },
  hasOwnEnding: true,
  countExtraCards: (rules) => (rules.trump === 'variable' ? UPCARD_COUNT : 0),
  estimateRoundScore: (rules) => rules.options.exactBidBonus / 2,
  fitDealSize,
  getUnavailableOptions: ({ mostTricks }) =>
    refuseOptions(mostTricks, 'noBidding', [
      'dealerBidRestricted',
      'exactBidBonus',
      'pointsPerTrick',
      'missedBidScoring',
    ]),
};
