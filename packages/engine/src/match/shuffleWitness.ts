import { HIDDEN_CARD, type Card } from '../cards/card';
import { getCards, type ZoneId } from '../round/zones';
import type { MatchView } from './matchView';

/** Where and when a card first appeared to the seat in one deal. */
export interface Sighting {
  seq: number;
  zoneId: ZoneId;
  index: number;
  card: Card;
}

export interface WitnessedDeal {
  dealIndex: number;
  roundIndex: number;
  /** At most one for each card of the deck. */
  sightings: Sighting[];
}

/** What a phone stores during a match, to check the revealed seed against it afterwards. */
export interface ShuffleWitness {
  seatIndex: number;
  /** As published before the phone sent its nonce. */
  seedHash: string;
  nonce: string | null;
  deals: WitnessedDeal[];
}

/** Adds the cards that `view` shows for the first time. Returns `witness` itself if there are none. */
export function recordSightings(witness: ShuffleWitness, view: MatchView): ShuffleWitness {
  const { seq, dealIndex, round } = view;
  const earlierSightings = witness.deals.find((deal) => deal.dealIndex === dealIndex)?.sightings;
  const sightedCards = new Set(earlierSightings?.map((sighting) => sighting.card));
  const newSightings = Object.keys(round.zones).flatMap((zoneId) =>
    getCards(round, zoneId).flatMap((card, index) =>
      card === HIDDEN_CARD || sightedCards.has(card) ? [] : [{ seq, zoneId, index, card }],
    ),
  );
  if (newSightings.length === 0) return witness;
  const sightings = [...(earlierSightings ?? []), ...newSightings];
  const otherDeals = witness.deals.filter((deal) => deal.dealIndex !== dealIndex);
  return {
    ...witness,
    deals: [...otherDeals, { dealIndex, roundIndex: round.roundIndex, sightings }],
  };
}

/** Drops the sightings made after move `seq`, for a match that is taken back to it. */
export function truncateWitness(witness: ShuffleWitness, seq: number): ShuffleWitness {
  const deals = witness.deals
    .map((deal) => ({ ...deal, sightings: deal.sightings.filter((item) => item.seq <= seq) }))
    .filter((deal) => deal.sightings.length > 0);
  return { ...witness, deals };
}
