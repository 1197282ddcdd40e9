import { HIDDEN_CARD, type Card } from '../cards/card';
import { repeatItem } from '../collections/arrays';
import type { GameOptions } from '../rules/rules';
import { redactCard, type Viewer } from './knowledge';
import type { Round, SeatView } from './round';
import { getCards, getHandHolder, type ZoneId, type Zones } from './zones';

function redactZone(round: Round, zoneId: ZoneId, viewer: Viewer): Card[] {
  const cards = getCards(round, zoneId).map((card) =>
    redactCard(card, round.knownBy[card], viewer),
  );
  const holderIndex = getHandHolder(zoneId);
  if (holderIndex === null || holderIndex === viewer) return cards;
  // The position of a known card in another seat's hand would tell which cards came and went.
  const knownCards = cards.filter((card) => card !== HIDDEN_CARD).sort();
  return [...knownCards, ...repeatItem(HIDDEN_CARD, cards.length - knownCards.length)];
}

export function redactZones(round: Round, viewer: Viewer): Zones {
  const zones: Zones = {};
  for (const zoneId in round.zones) {
    if (getCards(round, zoneId).length > 0) zones[zoneId] = redactZone(round, zoneId, viewer);
  }
  return zones;
}

/** Returns what `seatIndex` knows. Fields are listed one by one, so a new one stays hidden. */
export function createSeatView<State, Options extends GameOptions, PrivateState>(
  round: Round<State, Options, PrivateState>,
  seatIndex: number,
): SeatView<State, Options, PrivateState> {
  return {
    rules: round.rules,
    seatCount: round.seatCount,
    dealerIndex: round.dealerIndex,
    roundIndex: round.roundIndex,
    scores: round.scores,
    zones: redactZones(round, seatIndex),
    state: round.state,
    privateStates: round.privateStates.map((state, index) => (index === seatIndex ? state : null)),
    seatIndex,
  };
}
