// Tressette, following https://spazioinwind.libero.it/carte/tresette.htm, with the two-player game
// of https://www.burracoclub.it/index.php/giochi/tresette.
// Deviations: every round is played out, so no side claims the match in mid-round, and a cappotto
// scores its 11 points like any other round. A weak hand cannot ask for a redeal. Declarations are
// a house rule, and are made automatically with a seat's first card.
import { getTeamSideCount } from '../../mechanics/sideCards';
import { validateDeckSize } from '../../rules/validateDeckSize';
import type { Game } from '../game';
import { chooseEasyMove, chooseHardMove } from './bots';
import { customization } from './customization';
import { describeTable } from './describeTable';
import { listLegalMoves, validateMove } from './legalMoves';
import { applyMove, dealRound, getPrompt } from './round';
import { DEFAULT_OPTIONS, createRules, type TressetteOptions } from './rules';
import type { TressetteState } from './state';

export const tressette: Game<TressetteState, TressetteOptions, null, null> = {
  id: 'tressette',
  rulesVersion: 1,
  catalog: {
    tier: 'premium',
    tags: ['tricks', 'teams'],
    durationMinutes: 15,
    deckStyle: 'latin',
    mat: 'wine',
    coverCards: ['NS', 'KD', 'AH', '2H', '3H'],
    coverHue: 130,
  },
  defaultRules: createRules(DEFAULT_OPTIONS),
  optionValues: { matchLength: [11, 21, 31], declarations: [false, true] },
  presets: [],
  createRules,
  customization,
  validateRules: (rules) => validateDeckSize(rules, customization),
  getSideCount: getTeamSideCount,
  dealRound,
  getPrompt,
  validateMove,
  listLegalMoves,
  applyMove,
  describeTable,
  chooseEasyMove,
  chooseHardMove,
  playoutBudget: 280,
};
