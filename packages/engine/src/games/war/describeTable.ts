import { listSeats } from '../../round/seats';
import { getCards, getPlayedZone, getWonZone } from '../../round/zones';
import { getFixedTrump } from '../../rules/rules';
import { describeIdleHand } from '../../table/describeHand';
import type { TableDescription } from '../../table/tableDescription';
import { FLIP_MOVE, countReserveCards, getPileZone, type WarView } from './state';

export function describeTable(view: WarView): TableDescription {
  const { state, seatIndex } = view;
  const battleLimit = view.rules.options.matchLength;
  const move = state.flippingSeatIndexes.includes(seatIndex) ? FLIP_MOVE : undefined;
  const battleNumber = Math.min(state.battleCount + 1, battleLimit);
  const suit = getFixedTrump(view.rules);
  const trumpStatus = suit === null ? [] : [{ code: 'trump', suit }];
  return {
    status: [{ code: 'battle', value: battleNumber, total: battleLimit }, ...trumpStatus],
    instruction: move && { code: state.isAtWar ? 'flipForWar' : 'flipCard' },
    caption: state.isAtWar ? { code: 'war' } : undefined,
    seats: listSeats(view).map((index) => {
      const cardCount = countReserveCards(view, index);
      const isOut = cardCount === 0 && getCards(view, getPlayedZone(index)).length === 0;
      return { cardCount, isOut, note: { code: 'cardCount', count: cardCount } };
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
