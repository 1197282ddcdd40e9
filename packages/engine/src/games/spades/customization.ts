import { getHandSize } from '../../rules/custom/deckMeasures';
import {
  TRICK_GAME_SETTINGS,
  FIXED_TRUMPS,
  allow,
  allowAnyDealSize,
  refuse,
  refuseOptions,
  type Customization,
} from '../../rules/custom/declaration';
import { equalizeHands } from '../../rules/custom/removeSpareCards';
import { EXCHANGE_CARD_COUNT, type SpadesOptions } from './rules';

/** A team bids under half of the tricks, for 10 points each. */
const POINTS_PER_CARD = 4;

export const customization: Customization<SpadesOptions> = {
  settings: {
    ...TRICK_GAME_SETTINGS,
    trump: allow({ values: FIXED_TRUMPS }),
    dealSize: allowAnyDealSize(EXCHANGE_CARD_COUNT),
    seatCounts: refuse('twoTeamsOfTwo'),
  },
  estimateRoundScore: (rules, seatCount) => getHandSize(rules, seatCount) * POINTS_PER_CARD,
  completeRules: equalizeHands,
  getUnavailableOptions: ({ mostTricks }) =>
    refuseOptions(mostTricks, 'noBidding', ['blindNil', 'nilTricksCountForTeam', 'teamBidCapped']),
};
