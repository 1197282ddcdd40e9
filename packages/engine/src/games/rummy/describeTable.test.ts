import { createTestRound, parseCards } from '../../../test/createTestRound';
import { createSeatView } from '../../round/seatView';
import { rummy } from '.';

function describeSelection({ hand, selected = '', zones = {}, options = {}, choices = {} }) {
  const round = createTestRound(rummy, {
    hands: [hand, 'KD'],
    zones: { stock: '3D', discard: '2D', ...zones },
    options,
    state: { hasDrawn: true },
  });
  return rummy.describeTable(createSeatView(round, 0), { cards: parseCards(selected), choices });
}

test('lets the player reorder the hand', () => {
  expect(describeSelection({ hand: '7H 9C' }).hand.isReorderable).toBe(true);
});

test('makes each meld a target for the selected card', () => {
  const zones = { meld0: '7S 7D 7C', meld1: '4H 5H 6H' };

  const { areas } = describeSelection({ hand: '7H 9C', selected: '7H', zones });

  expect(areas.filter((area) => area.kind === 'meld').map((area) => area.move)).toEqual([
    { action: 'declare', cards: ['7H'], meldIndex: 0 },
    { action: 'declare', cards: ['7H'], meldIndex: 1 },
  ]);
});

test('offers a lay-off button when the selected card fits a single meld', () => {
  const zones = { meld0: '4H 5H 6H' };

  const { buttons } = describeSelection({ hand: '7H 9C', selected: '7H', zones });

  expect(buttons[0].move).toEqual({ action: 'declare', cards: ['7H'], meldIndex: 0 });
});

test('offers an opening of several melds with one tap', () => {
  const hand = 'KH KS KC 3S 4S 5S 9C';

  const { buttons } = describeSelection({ hand, options: { openingMinimum: 40 } });

  expect(buttons[0]).toMatchObject({ label: { code: 'openWith', value: 42 }, isPrimary: true });
});

test('asks for the end of a run that takes a joker at either', () => {
  const { pickers } = describeSelection({ hand: '5H 6H JK1 9C', selected: '5H 6H JK1' });

  expect(pickers.map((picker) => picker.id)).toEqual(['jokerEnd']);
});

test('does not ask about a joker that fills a gap', () => {
  expect(describeSelection({ hand: '5H 7H JK1 9C', selected: '5H 7H JK1' }).pickers).toEqual([]);
});
