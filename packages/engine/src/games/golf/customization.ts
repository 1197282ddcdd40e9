import { checkCardPoints, getMeanHandValue } from '../../rules/custom/deckMeasures';
import {
  DEFAULT_SETTINGS,
  allow,
  allowCardValues,
  allowJokers,
  refuse,
  type Customization,
} from '../../rules/custom/declaration';
import type { GolfOptions } from './rules';

/** The first discard, and a card to draw. */
const EXTRA_CARD_COUNT = 2;

export const customization: Customization<GolfOptions> = {
  settings: {
    ...DEFAULT_SETTINGS,
    jokerCount: allowJokers('plain'),
    cardValues: allowCardValues(-20, 50),
    rankOrder: refuse('noRankOrder'),
    dealSize: allow({ min: 4, max: 8, step: 2, allowsAll: false }),
  },
  countExtraCards: () => EXTRA_CARD_COUNT,
  estimateRoundScore: (rules, seatCount) => getMeanHandValue(rules, seatCount) / 2,
  listErrors: checkCardPoints,
};
