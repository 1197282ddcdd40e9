// Scopa, following https://spazioinwind.libero.it/carte/scopa.htm, with the ace rule of
// http://giochi-di-carte.lotoflaughs.com/scopa-assi.php and Escoba as in Wikipedia's "Escoba".
// Deviations: every round is played out, so no side claims the match in mid-round. A napola of all
// ten coins scores 10 and does not win outright. Escoba scores the primiera, not the most sevens.
import { getTeamSideCount } from '../../mechanics/sideCards';
import { validateDeckSize } from '../../rules/validateDeckSize';
import type { Game } from '../game';
import { chooseEasyMove, chooseHardMove } from './bots';
import { customization } from './customization';
import { describeTable } from './describeTable';
import { listLegalMoves, validateMove } from './legalMoves';
import { applyMove, dealRound, getPrompt } from './round';
import { DEFAULT_OPTIONS, createRules, type ScopaOptions } from './rules';
import type { ScopaState } from './state';

export const scopa: Game<ScopaState, ScopaOptions, null, null> = {
  id: 'scopa',
  rulesVersion: 1,
  catalog: {
    tier: 'premium',
    tags: ['teams', 'quick'],
    durationMinutes: 15,
    deckStyle: 'latin',
    mat: 'blue',
    coverCards: ['KC', 'AS', '3C', '4H', '7D'],
    coverHue: 34,
  },
  defaultRules: createRules(DEFAULT_OPTIONS),
  optionValues: {
    matchLength: [5, 11, 16, 21],
    deal: ['three', 'nine', 'ten'],
    napola: [false, true],
    aceTakesAll: [false, true],
    fifteen: [false, true],
  },
  presets: [
    { id: 'scopone', options: { deal: 'nine' } },
    { id: 'scientifico', options: { deal: 'ten', matchLength: 21 } },
    { id: 'escoba', options: { fifteen: true, matchLength: 21 } },
  ],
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
