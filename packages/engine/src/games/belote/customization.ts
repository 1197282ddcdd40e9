import { LAST_TRICK_POINTS } from '../../mechanics/beloteScoring';
import { getHandSize, getMeanCardValue } from '../../rules/custom/deckMeasures';
import {
  TRICK_GAME_SETTINGS,
  SUIT_TRUMPS,
  allow,
  allowCardValues,
  allowDealSizes,
  allowSeatRange,
  refuseOptions,
  type Customization,
} from '../../rules/custom/declaration';
import type { Rules } from '../../rules/rules';
import { SECOND_DEAL_SIZE, type BeloteOptions } from './rules';

function estimateRoundScore(rules: Rules<BeloteOptions>, seatCount: number): number {
  const cardCount = getHandSize(rules, seatCount) + SECOND_DEAL_SIZE;
  return cardCount * getMeanCardValue(rules, seatCount) + LAST_TRICK_POINTS;
}

export const customization: Customization<BeloteOptions> = {
  settings: {
    ...TRICK_GAME_SETTINGS,
    suits: allow({ minCount: 2 }),
    cardValues: allowCardValues(0, 50),
    trump: allow({ values: SUIT_TRUMPS }),
    dealSize: allowDealSizes(2, 17),
    seatCounts: allowSeatRange(2, 4),
  },
  countExtraCards: (_rules, seatCount) => seatCount * SECOND_DEAL_SIZE,
  estimateRoundScore,
  getUnavailableOptions: ({ mostTricks }) =>
    refuseOptions(mostTricks, 'scoringUnused', ['declarations']),
};
