// Partnership Spades, following https://www.pagat.com/auctionwhist/spades.html.
// Deviations: blind nil is a house rule, and only one player of a team may bid it in a round.
import { getTeamSideCount } from '../../mechanics/sideCards';
import { validateDeckSize } from '../../rules/validateDeckSize';
import type { Game } from '../game';
import { chooseEasyMove, chooseHardMove } from './bots';
import { customization } from './customization';
import { describeTable } from './describeTable';
import { listLegalMoves, validateMove } from './legalMoves';
import { applyMove, dealRound, getPrompt } from './round';
import { DEFAULT_OPTIONS, createRules, type SpadesOptions } from './rules';
import type { Bags, SpadesPrivateState, SpadesState } from './state';

export const spades: Game<SpadesState, SpadesOptions, Bags, SpadesPrivateState> = {
  id: 'spades',
  rulesVersion: 1,
  catalog: {
    tier: 'premium',
    tags: ['tricks', 'teams'],
    durationMinutes: 35,
    deckStyle: 'french',
    mat: 'blue',
    coverCards: ['10S', 'JS', 'QS', 'KS', 'AS'],
    coverHue: 100,
  },
  defaultRules: createRules(DEFAULT_OPTIONS),
  optionValues: {
    matchLength: [100, 300, 500],
    blindNil: [false, true],
    nilTricksCountForTeam: [false, true],
    teamBidCapped: [false, true],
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
  playoutBudget: 200,
};
