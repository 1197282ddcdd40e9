import { getWonZone, type ZoneId } from '../src/round/zones';

/** Returns the `zones` of a test setup in which seat `n` has won `wonCards[n]`. */
export function createWonZones(wonCards: readonly string[]): Record<ZoneId, string> {
  return Object.fromEntries(wonCards.map((cards, seatIndex) => [getWonZone(seatIndex), cards]));
}
