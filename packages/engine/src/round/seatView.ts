import { HIDDEN_CARD, type Card } from '../cards/card';
import { repeatItem } from '../collections/arrays';
import type { GameOptions } from '../rules/rules';
import { isKnownPrivately, redactCard, type Viewer } from './knowledge';
import type { Round, SeatView } from './round';
import { getCards, getHandHolder, type ZoneId, type Zones } from './zones';

function redactZone(round: Round, zoneId: ZoneId, viewer: Viewer): Card[] {
  const cards = getCards(round, zoneId).map((card) =>
    redactCard(card, round.knownBy[card], viewer),
  );
  const holderIndex = getHandHolder(zoneId);
  if (holderIndex === null || holderIndex === viewer) return cards;
  // The position of a known card in another seat's hand would tell which cards came and went.
  const knownCards = cards.filter((card) => card !== HIDDEN_CARD);
  if (knownCards.length === 0) return cards;
  return [...knownCards.sort(), ...repeatItem(HIDDEN_CARD, cards.length - knownCards.length)];
}

export function redactZones(round: Round, viewer: Viewer): Zones {
  const zones: Zones = {};
  for (const zoneId in round.zones) {
    if (getCards(round, zoneId).length > 0) zones[zoneId] = redactZone(round, zoneId, viewer);
  }
  return zones;
}

/** Equals `redactZones(round, null)`, when only `changedZoneIds` differ from `previousZones`. */
export function updatePublicZones(
  round: Round,
  previousZones: Zones,
  changedZoneIds: readonly ZoneId[],
): Zones {
  const zones: Zones = {};
  for (const zoneId in round.zones) {
    const isChanged = changedZoneIds.includes(zoneId);
    const cards = isChanged ? redactZone(round, zoneId, null) : previousZones[zoneId];
    if (cards && cards.length > 0) zones[zoneId] = cards;
  }
  return zones;
}

/** Returns a zone in full if `seatIndex` sees it differently from `publicZones`. */
export function getPrivateZone(
  round: Round,
  zoneId: ZoneId,
  seatIndex: number,
  publicZones: Zones,
): Card[] | undefined {
  const publicCards = publicZones[zoneId];
  if (!publicCards) return undefined;
  const hasPrivateCards =
    publicCards.includes(HIDDEN_CARD) &&
    getCards(round, zoneId).some((card) => isKnownPrivately(round.knownBy[card], seatIndex));
  // The holder also sees the order of a hand whose cards are all public.
  if (!hasPrivateCards && getHandHolder(zoneId) !== seatIndex) return undefined;
  const cards = redactZone(round, zoneId, seatIndex);
  return cards.some((card, index) => card !== publicCards[index]) ? cards : undefined;
}

export function getPrivateZones(round: Round, seatIndex: number, publicZones: Zones): Zones {
  const zones: Zones = {};
  for (const zoneId in publicZones) {
    const cards = getPrivateZone(round, zoneId, seatIndex, publicZones);
    if (cards) zones[zoneId] = cards;
  }
  return zones;
}

/** Returns what `seatIndex` knows. Fields are listed one by one, so a new one stays hidden. */
export function createSeatView<State, Options extends GameOptions, PrivateState>(
  round: Round<State, Options, PrivateState>,
  seatIndex: number,
  zones: Zones = redactZones(round, seatIndex),
): SeatView<State, Options, PrivateState> {
  return {
    rules: round.rules,
    seatCount: round.seatCount,
    dealerIndex: round.dealerIndex,
    roundIndex: round.roundIndex,
    scores: round.scores,
    zones,
    state: round.state,
    privateStates: round.privateStates.map((state, index) => (index === seatIndex ? state : null)),
    seatIndex,
  };
}
