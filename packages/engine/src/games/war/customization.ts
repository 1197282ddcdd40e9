import { getHandSize } from '../../rules/custom/deckMeasures';
import {
  DEFAULT_SETTINGS,
  FIXED_TRUMPS,
  allow,
  allowJokers,
  allowSeatRange,
  refuse,
  refuseOptions,
  type Customization,
} from '../../rules/custom/declaration';
import { equalizeHands } from '../../rules/custom/removeSpareCards';
import type { WarOptions } from './rules';

export const customization: Customization<WarOptions> = {
  settings: {
    ...DEFAULT_SETTINGS,
    jokerCount: allowJokers('ranked'),
    trump: allow({ values: FIXED_TRUMPS }),
    direction: refuse('noTurns'),
    seatCounts: allowSeatRange(2, 6),
    firstToEmptyHand: refuse('emptyHandLoses'),
  },
  keepsMatchLength: true,
  dealsToPiles: true,
  estimateRoundScore: getHandSize,
  completeRules: equalizeHands,
  getUnavailableOptions: ({ ranks }) =>
    refuseOptions(ranks !== undefined, 'ranksOverridden', ['shortDeck']),
};
