import { RANKS_52 } from '../../cards/deck';
import {
  DEFAULT_SETTINGS,
  allow,
  allowCardValues,
  allowDealSizes,
  allowJokers,
  refuse,
  type Customization,
} from '../../rules/custom/declaration';
import { DEAD_STOCK_SIZE, getPlainKnockLimit, type GinOptions } from './rules';

/** The upcard, one card to draw, and the cards that are never drawn. */
const EXTRA_CARD_COUNT = 2 + DEAD_STOCK_SIZE;
/** What the gin and undercut bonuses add to a side's average round. */
const BONUS_SHARE = 4;

export const customization: Customization<GinOptions> = {
  settings: {
    ...DEFAULT_SETTINGS,
    ranks: allow({ values: RANKS_52, minCount: 5 }),
    suits: allow({ minCount: 2 }),
    copyCount: allow({ min: 1, max: 2 }),
    jokerCount: allowJokers('wild', 4),
    cardValues: allowCardValues(1, 50),
    direction: refuse('twoPlayersOnly'),
    dealSize: allowDealSizes(5, 13),
    seatCounts: refuse('twoPlayersOnly'),
  },
  countExtraCards: () => EXTRA_CARD_COUNT,
  estimateRoundScore: (rules) => getPlainKnockLimit(rules) + BONUS_SHARE,
  getThresholds: (rules) => ({ knockLimit: getPlainKnockLimit(rules) }),
};
