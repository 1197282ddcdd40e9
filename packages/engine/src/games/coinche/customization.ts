import {
  TRICK_GAME_SETTINGS,
  allow,
  allowCardValues,
  allowDealSizes,
  refuse,
  refuseOptions,
  type Customization,
} from '../../rules/custom/declaration';
import type { Rules } from '../../rules/rules';
import { getCapotValue, listPointBidValues } from './bids';
import type { CoincheOptions } from './rules';

function getThresholds(rules: Rules<CoincheOptions>, seatCount: number): Record<string, number> {
  const table = { rules, seatCount };
  const values = listPointBidValues(table);
  return {
    minBid: Math.min(...values),
    maxBid: Math.max(...values),
    capotBid: getCapotValue(table),
  };
}

export const customization: Customization<CoincheOptions> = {
  settings: {
    ...TRICK_GAME_SETTINGS,
    suits: allow({ minCount: 2 }),
    cardValues: allowCardValues(0, 50),
    dealSize: allowDealSizes(3, 20),
    seatCounts: refuse('twoTeamsOfTwo'),
    mostTricks: refuse('wonByContract'),
  },
  estimateRoundScore: (rules, seatCount) => getCapotValue({ rules, seatCount }) / 2,
  getThresholds,
  getUnavailableOptions: ({ trump, jokerCount }) => ({
    ...refuseOptions(trump === 'none', 'noTrump', ['noTrumpAndAllTrump']),
    // Jokers are trumps even without a trump suit.
    ...refuseOptions(trump === 'none' && !jokerCount, 'noTrump', ['mustUndertrump']),
  }),
};
