import type { OptionSelection } from '@card-table/engine';

/** The limits for `validateName`. */
export const HOUSE_RULE_SET_NAME_LIMITS = { min: 1, max: 30 } as const;
export const MAX_HOUSE_RULE_SETS_PER_GAME = 10;

/** A named choice of one game's options. Its device picks the id, so it can be saved offline. */
export interface HouseRuleSet {
  id: string;
  gameId: string;
  name: string;
  overrides: OptionSelection;
}

export interface RenameHouseRuleSetRequest {
  name: string;
}

export interface HouseRuleSetsResponse {
  /** Oldest first. */
  sets: HouseRuleSet[];
}
