import {
  createMatch,
  createSeatView,
  EMPTY_SELECTION,
  getCards,
  getDeck,
  getZoneOwner,
  HIDDEN_CARD,
  listSeats,
  repeatItem,
  SEED_BYTE_COUNT,
  type Card,
  type Game,
  type Rules,
} from '@card-table/engine';

const VIEWER_SEAT_INDEX = 0;

export interface SampleDeal {
  deckSize: number;
  /** The viewer's cards in display order, hidden where the game deals them face down. */
  hand: Card[];
  /** In the order of the other seats, clockwise from the viewer. */
  opponentCardCounts: number[];
  faceUpCards: Card[];
  faceDownCount: number;
}

/** Deals the first round of a real match, as seat 0 sees it. Each `dealNumber` gives another deal. */
export function createSampleDeal(
  game: Game,
  rules: Rules,
  seatCount: number,
  dealNumber: number,
): SampleDeal {
  const seed = dealNumber.toString(16).padStart(SEED_BYTE_COUNT * 2, '0');
  const { id: gameId, rulesVersion } = game;
  const nonces = repeatItem(null, seatCount);
  const { round } = createMatch({ gameId, rulesVersion, rules, seatCount, seed, nonces }).match;
  const view = createSeatView(round, VIEWER_SEAT_INDEX);
  const listCardsOf = (owner: number | null): Card[] =>
    Object.keys(view.zones)
      .filter((zoneId) => getZoneOwner(zoneId) === owner)
      .flatMap((zoneId) => getCards(view, zoneId));

  const sortedHand = game.describeTable(view, EMPTY_SELECTION).hand.cards.map(({ card }) => card);
  const tableCards = listCardsOf(null);
  const faceUpCards = tableCards.filter((card) => card !== HIDDEN_CARD);
  return {
    deckSize: getDeck(rules, seatCount).length,
    hand: sortedHand.length > 0 ? sortedHand : listCardsOf(VIEWER_SEAT_INDEX),
    opponentCardCounts: listSeats(round)
      .filter((seatIndex) => seatIndex !== VIEWER_SEAT_INDEX)
      .map((seatIndex) => listCardsOf(seatIndex).length),
    faceUpCards,
    faceDownCount: tableCards.length - faceUpCards.length,
  };
}
