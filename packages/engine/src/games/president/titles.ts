type Title = 'president' | 'vicePresident' | 'citizen' | 'viceScum' | 'scum';

const MIN_SEAT_COUNT_FOR_VICE_TITLES = 4;

export const EXCHANGE_CARD_COUNTS: Record<Title, number> = {
  president: 2,
  vicePresident: 1,
  citizen: 0,
  viceScum: 1,
  scum: 2,
};

/** Returns the title of the seat that finished at `orderIndex`, counting from 0. */
export function getTitle(orderIndex: number, seatCount: number): Title {
  if (orderIndex === 0) return 'president';
  if (orderIndex === seatCount - 1) return 'scum';
  if (seatCount < MIN_SEAT_COUNT_FOR_VICE_TITLES) return 'citizen';
  if (orderIndex === 1) return 'vicePresident';
  return orderIndex === seatCount - 2 ? 'viceScum' : 'citizen';
}
