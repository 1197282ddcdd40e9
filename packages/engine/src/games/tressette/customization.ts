import { TEAM_COUNT } from '../../mechanics/sideCards';
import {
  TRICK_GAME_SETTINGS,
  FIXED_TRUMPS,
  LATIN_RANKS,
  allow,
  refuseOptions,
  type Customization,
} from '../../rules/custom/declaration';
import { removeSpareCards } from '../../rules/custom/removeSpareCards';
import { getDeck, sumCardValues, type Rules } from '../../rules/rules';
import { LAST_TRICK_POINTS, THIRDS_PER_POINT, type TressetteOptions } from './rules';

function estimateRoundScore(rules: Rules<TressetteOptions>, seatCount: number): number {
  const thirdCount = sumCardValues(rules, getDeck(rules, seatCount));
  return (thirdCount / THIRDS_PER_POINT + LAST_TRICK_POINTS) / TEAM_COUNT;
}

export const customization: Customization<TressetteOptions> = {
  settings: {
    ...TRICK_GAME_SETTINGS,
    ranks: allow({ values: LATIN_RANKS, minCount: 2 }),
    cardValues: allow({ min: 0, max: 30, step: 1, scopes: ['rank', 'face'], unit: 'thirds' }),
    trump: allow({ values: FIXED_TRUMPS }),
    seatCounts: allow({ values: [2, 4, 6] }),
  },
  estimateRoundScore,
  completeRules: (rules) => removeSpareCards(rules),
  getUnavailableOptions: ({ mostTricks }) =>
    refuseOptions(mostTricks, 'scoringUnused', ['declarations']),
};
