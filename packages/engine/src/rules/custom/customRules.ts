import type { Rank, Suit } from '../../cards/card';
import type { OptionSelection } from '../resolveRules';
import type { CardValues, DealSize, Rules } from '../rules';

/** The value of every setting of a custom game. */
export interface RuleSettings {
  ranks: Rank[];
  suits: Suit[];
  /** Faces (`QH`) that the deck lacks in every copy. */
  removedCards: string[];
  copyCount: number;
  jokerCount: number;
  /** As an override, only the entries that replace or extend the base's. */
  cardValues: CardValues;
  /** From lowest to highest. A rank of the deck that it omits takes its usual position. */
  rankOrder: Rank[];
  trump: Rules['trump'];
  direction: Rules['direction'];
  dealSize: DealSize;
  minSeatCount: number;
  maxSeatCount: number;
  targetScore: number | null;
  roundCount: number | null;
  /** Replaces the game's scoring: the first seat to go out scores 1 for the round. */
  firstToEmptyHand: boolean;
  /** Replaces the game's scoring: each trick scores 1. */
  mostTricks: boolean;
}

export type SettingId = keyof RuleSettings;

/** A setting that is absent, or equal to the base's, follows the base at every seat count. */
export type RuleOverrides = Partial<RuleSettings>;

/** The rules of a custom game, as plain JSON. `resolveCustomRules` turns them into `Rules`. */
export interface CustomRules {
  baseGameId: string;
  options: OptionSelection;
  overrides: RuleOverrides;
}

/** In the order of the editor. */
export const SETTING_IDS: readonly SettingId[] = [
  'ranks',
  'suits',
  'removedCards',
  'copyCount',
  'jokerCount',
  'cardValues',
  'rankOrder',
  'trump',
  'direction',
  'dealSize',
  'minSeatCount',
  'maxSeatCount',
  'targetScore',
  'roundCount',
  'firstToEmptyHand',
  'mostTricks',
];

/** The bounds that hold for every base game. A game's declaration may be narrower. */
export const CUSTOM_RULES_LIMITS = {
  maxOptionCount: 16,
  /** For each list and for the entries of `cardValues`. */
  maxListLength: 128,
  maxCopyCount: 4,
  maxJokerCount: 8,
  maxDeckSize: 216,
  minCardValue: -100,
  maxCardValue: 100,
  maxDealSize: 36,
  minSeatCount: 2,
  maxSeatCount: 10,
  maxTargetScore: 10_000,
  maxRoundCount: 30,
} as const;

/** Creates the rules that play exactly as the base game. */
export function createCustomRules(baseGameId: string): CustomRules {
  return { baseGameId, options: {}, overrides: {} };
}
