// Belote, following the Fédération Française de Belote:
// https://www.ffbelote.org/reglements-de-la-belote-avec-ou-sans-annonce/.
// The federation describes four players only. With fewer, each plays alone: two are dealt six cards
// and then three (https://exoty.com/?page_id=4037), and three remove the sevens and eights
// (https://exoty.com/les-regles-de-la-belote-a-3).
// Deviations: belote and rebelote are called automatically, and a belote can end the match for a
// side that won no trick. Points in dispute accumulate over consecutive litiges. With two players
// the bottom card is not shown, and with three a failed taker's points go to the best defender.
import { getTeamSideCount } from '../../mechanics/sideCards';
import { validateDeckSize } from '../../rules/validateDeckSize';
import type { Game } from '../game';
import { chooseEasyMove, chooseHardMove } from './bots';
import { customization } from './customization';
import { describeTable } from './describeTable';
import { listLegalMoves, validateMove } from './legalMoves';
import { applyMove, dealRound, getPrompt } from './round';
import { DEFAULT_OPTIONS, createRules, type BeloteOptions } from './rules';
import type { BeloteCarryOver, BeloteState } from './state';

export const belote: Game<BeloteState, BeloteOptions, BeloteCarryOver, null> = {
  id: 'belote',
  rulesVersion: 1,
  catalog: {
    tier: 'free',
    tags: ['tricks', 'teams'],
    durationMinutes: 30,
    deckStyle: 'french',
    mat: 'wine',
    coverCards: ['AS', '9H', 'JH', 'QH', 'KH'],
    coverHue: 218,
  },
  defaultRules: createRules(DEFAULT_OPTIONS),
  optionValues: {
    matchLength: [201, 501, 1001, 1501],
    declarations: [false, true],
    mustUndertrump: [false, true],
  },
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
  playoutBudget: 300,
};
