import { getRank, getSuit, type Card } from '../../cards/card';
import { listTableMelds, type TableMeld } from '../../mechanics/layOffs';
import type { MeldTurnState } from '../../mechanics/meldTurn';
import type { Round, RoundData, SeatView } from '../../round/round';
import type { ZoneId } from '../../round/zones';
import { getCardValue } from '../../rules/rules';
import { getPlainKnockLimit, type GinOptions } from './rules';

export interface Knock {
  seatIndex: number;
  kind: 'knock' | 'gin' | 'bigGin';
}

export interface GinState extends MeldTurnState {
  /** In `stockOnly` both seats have refused the first upcard. */
  phase: 'upcardOffer' | 'stockOnly' | 'playing' | 'layOff' | 'finished';
  firstUpcard: Card | null;
  /** Null in a finished round if the stock ran out. */
  knock: Knock | null;
}

export type GinRound = Round<GinState, GinOptions, null>;
export type GinView = SeatView<GinState, GinOptions, null>;
export type GinData = RoundData<GinState, GinOptions>;

export function getMeldZone(seatIndex: number, meldIndex: number): ZoneId {
  return `meld${meldIndex}:${seatIndex}`;
}

export function getShownMelds(round: GinData, seatIndex: number): TableMeld[] {
  return listTableMelds(round, (meldIndex) => getMeldZone(seatIndex, meldIndex));
}

/** Lists the melds that the defender may add to: the knocker's, and none against gin. */
export function listLayOffTargets(round: GinData): TableMeld[] {
  const { knock } = round.state;
  return knock?.kind === 'knock' ? getShownMelds(round, knock.seatIndex) : [];
}

function getOklahomaCard(round: GinData): Card | null {
  return round.rules.options.oklahoma ? round.state.firstUpcard : null;
}

/** Returns the most deadwood with which a seat may knock. */
export function getKnockLimit(round: GinData): number {
  const card = getOklahomaCard(round);
  if (card === null) return getPlainKnockLimit(round.rules);
  return getRank(card) === 'A' ? 0 : getCardValue(round.rules, card);
}

export function isDoubled(round: GinData): boolean {
  const card = getOklahomaCard(round);
  return card !== null && getSuit(card) === 'S';
}
