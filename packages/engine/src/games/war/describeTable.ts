import { listSeats } from '../../round/seats';
import { getWonZone } from '../../round/zones';
import { describeIdleHand } from '../../table/describeHand';
import type { TableDescription } from '../../table/tableDescription';
import { FLIP_MOVE, countReserveCards, getPileZone, type WarView } from './state';

export function describeTable(view: WarView): TableDescription {
  const { state, seatIndex } = view;
  const battleLimit = view.rules.options.matchLength;
  const move = state.flippingSeatIndexes.includes(seatIndex) ? FLIP_MOVE : undefined;
  const battleNumber = Math.min(state.battleCount + 1, battleLimit);
  return {
    status: [{ code: 'battle', value: battleNumber, total: battleLimit }],
    instruction: move && { code: state.isAtWar ? 'flipForWar' : 'flipCard' },
    caption: state.isAtWar ? { code: 'war' } : undefined,
    seats: listSeats(view).map((index) => {
      const cardCount = countReserveCards(view, index);
      return { cardCount, note: { code: 'cardCount', count: cardCount } };
    }),
    areas: [
      { kind: 'trick', highlightedCards: [] },
      {
        kind: 'stack',
        zoneId: getPileZone(seatIndex),
        label: { code: 'yourPile' },
        showsCount: true,
        move,
      },
      { kind: 'stack', zoneId: getWonZone(seatIndex), label: { code: 'won' }, showsCount: true },
    ],
    hand: describeIdleHand([]),
    automaticMove: FLIP_MOVE,
  };
}
