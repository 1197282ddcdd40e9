// What a game declares about its customization. The editor renders the settings.
import { SUITS, getRank, type Rank } from '../../cards/card';
import { RANKS_52, RANKS_LATIN_40 } from '../../cards/deck';
import { createRange } from '../../collections/arrays';
import type { GameOptions, Rules } from '../rules';
import {
  CUSTOM_RULES_LIMITS as LIMITS,
  type RuleOverrides,
  type RuleSettings,
} from './customRules';
import type { CustomRulesError } from './customRulesError';

export type UnavailableReason =
  | 'noTricks'
  | 'noCardPoints'
  | 'noRankOrder'
  | 'noJokerRole'
  | 'twoPlayersOnly'
  | 'noTurns'
  | 'handsEmptyTogether'
  | 'handsNeverEmpty'
  | 'alreadyTheGoal'
  | 'playedForLives'
  | 'fixedHandSize'
  | 'scoringReplaced'
  | 'suitsDoNotMatter'
  | 'ownTrumps'
  | 'uniqueCards'
  | 'excuseIsJoker'
  | 'twoTeamsOfTwo'
  | 'wonByContract'
  | 'wonByGoingOut'
  | 'emptyHandLoses'
  | 'scoringUnused'
  | 'noBidding'
  | 'noTrump'
  | 'ranksOverridden'
  | 'cardsRemoved';

export interface UnavailableSetting {
  isAvailable: false;
  reason: UnavailableReason;
}

export type Setting<Bounds = unknown> = ({ isAvailable: true } & Bounds) | UnavailableSetting;

export interface Range {
  min: number;
  max: number;
}

/** What a key of `cardValues` may name: a rank (`A`), a suit (`H`) or one card (`QS`). */
export type CardValueScope = 'rank' | 'suit' | 'face';

/**
 * `trump` is the highest trump, `ranked` has a position in the rank order, `wild` stands for any
 * card, and `plain` only has a value.
 */
export type JokerRole = 'trump' | 'ranked' | 'wild' | 'plain';

export interface CardValueBounds extends Range {
  step: number;
  scopes: readonly CardValueScope[];
  /** Set where a value is not in whole points. */
  unit?: 'thirds';
}

export interface SettingDeclarations {
  ranks: Setting<{ values: readonly Rank[]; minCount: number }>;
  suits: Setting<{ minCount: number }>;
  removedCards: Setting;
  copyCount: Setting<Range>;
  jokerCount: Setting<Range & { role: JokerRole }>;
  cardValues: Setting<CardValueBounds>;
  rankOrder: Setting;
  trump: Setting<{ values: readonly Rules['trump'][] }>;
  direction: Setting;
  dealSize: Setting<Range & { step: number; allowsAll: boolean }>;
  /** Ascending. It bounds both `minSeatCount` and `maxSeatCount`. */
  seatCounts: Setting<{ values: readonly number[] }>;
  targetScore: Setting<Range>;
  roundCount: Setting<Range>;
  firstToEmptyHand: Setting;
  mostTricks: Setting;
}

/** By option id, the reason that an option has no effect. */
export type UnavailableOptions = Partial<Record<string, UnavailableReason>>;

/** The deck under a custom game's overrides. */
export interface CustomDeck extends Pick<RuleSettings, 'ranks' | 'rankOrder' | 'copyCount'> {
  /** Each suited card (`QH`) once, whatever `copyCount` is. */
  faces: string[];
}

export interface Customization<Options extends GameOptions = GameOptions> {
  settings: SettingDeclarations;
  /** Set where `matchLength` is not the target or the round count, and so remains an option. */
  keepsMatchLength?: boolean;
  /** Set where the match ends without a win condition: on lives, or after a sequence of hands. */
  hasOwnEnding?: boolean;
  /** Set where the cards are dealt to a face-down pile, whose size needs no limit. */
  dealsToPiles?: boolean;
  /** Returns the cards needed besides the hands: a kitty, an upcard or table cards. */
  countExtraCards?(rules: Rules<Options>, seatCount: number): number;
  /**
   * Estimates what the leading score gains in a round. It bounds the target. By default,
   * each round gives one side a point.
   */
  estimateRoundScore?(rules: Rules<Options>, seatCount: number): number;
  /** Returns the options that have no effect under `overrides`, which result in `deck`. */
  getUnavailableOptions?(
    overrides: RuleOverrides,
    deck: CustomDeck,
    options: Options,
  ): UnavailableOptions;
  /** Set where the deal size follows the deck, unless it has an override. */
  fitDealSize?(deckSize: number, seatCount: number, options: Options): number;
  /** Derives what depends on the edited settings, such as the cards removed for an even deal. */
  completeRules?(rules: Rules<Options>): Rules<Options>;
  /** The game's own checks, for a seat count whose deal the deck covers. */
  listErrors?(rules: Rules<Options>, seatCount: number): CustomRulesError[];
  /** Returns the numbers that scale with the deck, by the names that the rules text gives them. */
  getThresholds?(rules: Rules<Options>, seatCount: number): Record<string, number>;
}

export const AVAILABLE: Setting = { isAvailable: true };

export function allow<Bounds>(bounds: Bounds): Setting<Bounds> {
  return { isAvailable: true, ...bounds };
}

export function refuse(reason: UnavailableReason): UnavailableSetting {
  return { isAvailable: false, reason };
}

export function refuseOptions(
  isRefused: boolean | undefined,
  reason: UnavailableReason,
  optionIds: readonly string[],
): UnavailableOptions {
  return isRefused ? Object.fromEntries(optionIds.map((optionId) => [optionId, reason])) : {};
}

/** Refuses `optionId` when `deck` has no card of any of `ranks`. */
export function refuseOptionWithoutRanks(
  deck: CustomDeck,
  ranks: readonly Rank[],
  optionId: string,
): UnavailableOptions {
  const hasRank = deck.faces.some((face) => ranks.includes(getRank(face)));
  return refuseOptions(!hasRank, 'cardsRemoved', [optionId]);
}

export function allowSeatRange(min: number, max: number): SettingDeclarations['seatCounts'] {
  return allow({ values: createRange(max - min + 1).map((index) => min + index) });
}

export function allowDealSizes(min: number, max: number): SettingDeclarations['dealSize'] {
  return allow({ min, max, step: 1, allowsAll: false });
}

export function allowCardValues(
  min: number,
  max: number,
  scopes: readonly CardValueScope[] = ['rank', 'face'],
): SettingDeclarations['cardValues'] {
  return allow({ min, max, step: 1, scopes });
}

export function allowAnyDealSize(min: number): SettingDeclarations['dealSize'] {
  return allow({ min, max: LIMITS.maxDealSize, step: 1, allowsAll: true });
}

export function allowJokers(
  role: JokerRole,
  max: number = LIMITS.maxJokerCount,
): SettingDeclarations['jokerCount'] {
  return allow({ min: 0, max, role });
}

/** The 40-card deck, and the number cards that it leaves out. */
export const LATIN_RANKS: readonly Rank[] = [...RANKS_LATIN_40, '8', '9', '10'];
export const FIXED_TRUMPS: readonly Rules['trump'][] = ['none', ...SUITS];
export const SUIT_TRUMPS: readonly Rules['trump'][] = ['variable', ...SUITS];
export const ALL_TRUMPS: readonly Rules['trump'][] = ['variable', ...FIXED_TRUMPS];

/** The declaration that a game spreads and then amends. */
export const DEFAULT_SETTINGS: SettingDeclarations = {
  ranks: allow({ values: RANKS_52, minCount: 2 }),
  suits: allow({ minCount: 1 }),
  removedCards: AVAILABLE,
  copyCount: allow({ min: 1, max: LIMITS.maxCopyCount }),
  jokerCount: refuse('noJokerRole'),
  cardValues: refuse('noCardPoints'),
  rankOrder: AVAILABLE,
  trump: refuse('noTricks'),
  direction: AVAILABLE,
  dealSize: allowAnyDealSize(1),
  seatCounts: allowSeatRange(LIMITS.minSeatCount, LIMITS.maxSeatCount),
  targetScore: allow({ min: 1, max: LIMITS.maxTargetScore }),
  roundCount: allow({ min: 1, max: LIMITS.maxRoundCount }),
  firstToEmptyHand: refuse('handsNeverEmpty'),
  mostTricks: refuse('noTricks'),
};

export const TRICK_GAME_SETTINGS: SettingDeclarations = {
  ...DEFAULT_SETTINGS,
  jokerCount: allowJokers('trump'),
  trump: allow({ values: ALL_TRUMPS }),
  firstToEmptyHand: refuse('handsEmptyTogether'),
  mostTricks: AVAILABLE,
};
