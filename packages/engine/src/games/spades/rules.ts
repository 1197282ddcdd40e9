import { RANKS_52, createDeckRules } from '../../cards/deck';
import { createTargetCondition, type Rules } from '../../rules/rules';

export type SpadesOptions = {
  /** The score that ends the match. */
  matchLength: number;
  blindNil: boolean;
  nilTricksCountForTeam: boolean;
  teamBidCapped: boolean;
};

export const DEFAULT_OPTIONS: SpadesOptions = {
  matchLength: 500,
  blindNil: false,
  nilTricksCountForTeam: false,
  teamBidCapped: false,
};

export const NIL_BID = 0;
/** How far a team must trail to bid blind nil. */
export const BLIND_NIL_DEFICIT = 100;
export const EXCHANGE_CARD_COUNT = 2;

export function createRules(options: SpadesOptions): Rules<SpadesOptions> {
  return {
    seatCounts: [4],
    deck: createDeckRules(RANKS_52),
    dealSize: 13,
    seatCountOverrides: {},
    rankOrder: RANKS_52,
    cardValues: {},
    trump: 'S',
    direction: 'clockwise',
    winCondition: createTargetCondition(options.matchLength, 'highest'),
    options,
  };
}
