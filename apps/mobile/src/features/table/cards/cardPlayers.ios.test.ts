import { HIDDEN_CARD } from '@card-table/engine';

import { updateCardPlayers } from './cardPlayers';

test.each([
  ['in front of a seat shows that seat', {}, { ownerIndex: 2, sourceZoneId: null }, 2],
  ['played to a shared pile shows its player', {}, { ownerIndex: null, sourceZoneId: 'hand:1' }, 1],
  [
    'resting on a shared pile keeps its player',
    { QH: 1 },
    { ownerIndex: null, sourceZoneId: null },
    1,
  ],
  ['taken into a hand shows its holder', { QH: 1 }, { ownerIndex: 0, sourceZoneId: 'discard' }, 0],
  [
    'turned up from the stock is neutral',
    { QH: 1 },
    { ownerIndex: null, sourceZoneId: 'stock' },
    null,
  ],
])('a card %s', (_, previous, position, expectedIndex) => {
  expect(updateCardPlayers(previous, [{ card: 'QH', ...position }])).toEqual({ QH: expectedIndex });
});

test('a hidden card is not recorded', () => {
  const position = { card: HIDDEN_CARD, ownerIndex: 1, sourceZoneId: null };

  expect(updateCardPlayers({}, [position])).toEqual({});
});
