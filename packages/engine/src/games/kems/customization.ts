import { filterByRank } from '../../cards/card';
import { createError, type CustomRulesError } from '../../rules/custom/customRulesError';
import { getHandSize } from '../../rules/custom/deckMeasures';
import {
  DEFAULT_SETTINGS,
  allow,
  allowDealSizes,
  allowJokers,
  refuse,
  type Customization,
} from '../../rules/custom/declaration';
import { getDeck, type Rules } from '../../rules/rules';
import { CENTER_CARD_COUNT, type KemsOptions } from './rules';

/** With fewer layouts, nearly every deal runs out before a hand is complete. */
const MIN_LAYOUT_COUNT = 3;

function listErrors(rules: Rules<KemsOptions>, seatCount: number): CustomRulesError[] {
  const deck = getDeck(rules, seatCount);
  const count = getHandSize(rules, seatCount);
  const canFillHand = rules.deck.ranks.some((rank) => filterByRank(deck, rank).length >= count);
  return canFillHand ? [] : [createError('dealSize', 'noCompleteSet', { count })];
}

export const customization: Customization<KemsOptions> = {
  settings: {
    ...DEFAULT_SETTINGS,
    jokerCount: allowJokers('wild'),
    rankOrder: refuse('noRankOrder'),
    trump: refuse('suitsDoNotMatter'),
    direction: refuse('noTurns'),
    dealSize: allowDealSizes(2, 6),
    seatCounts: allow({ values: [4, 6, 8, 10] }),
  },
  countExtraCards: () => MIN_LAYOUT_COUNT * CENTER_CARD_COUNT,
  listErrors,
};
