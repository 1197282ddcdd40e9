import { createTestRound } from '../../../test/createTestRound';
import { chooseBotMove, finishSearch } from '../../bots/bot';
import { createSeatView } from '../../round/seatView';
import { rummy } from '.';

function chooseMove(level, { hand, otherHand = '2C 3C 4C 6C QC', zones = {}, ...setup }) {
  const round = createTestRound(rummy, {
    hands: [hand, otherHand],
    zones: { stock: '3D', discard: '2D', ...zones },
    state: { hasDrawn: true },
    ...setup,
  });
  const request = { level, botSeed: 1, playoutBudgetScale: 1 };
  return finishSearch(chooseBotMove(rummy, createSeatView(round, 0), request));
}

describe.each(['easy', 'hard'])('the %s bot', (level) => {
  test('takes a discard that completes a meld', () => {
    expect(chooseMove(level, { hand: '2H 2S 9C KD', state: {} }).choice).toBe('discard');
  });

  test('draws from the stock when the discard is of no use', () => {
    expect(chooseMove(level, { hand: '5H 7S 9C KD', state: {} }).choice).toBe('stock');
  });

  test('discards an unconnected card rather than break a pair', () => {
    expect(chooseMove(level, { hand: '9H 10H 4S' }).cards).toEqual(['4S']);
  });

  test('opens as soon as its melds reach the minimum', () => {
    const position = { hand: 'KH KS KC 3S 4S 5S 9C 7D', options: { openingMinimum: 40 } };

    expect(chooseMove(level, position).cards).toHaveLength(6);
  });
});

test('Easy melds at once', () => {
  expect(chooseMove('easy', { hand: '7H 7S 7C 9D JH KS' }).action).toBe('declare');
});

test('Hard holds a meld back while nobody is close to going out', () => {
  expect(chooseMove('hard', { hand: '7H 7S 7C 9D JH KS' }).action).toBe('play');
});

test('Hard melds when an opponent is close to going out', () => {
  expect(chooseMove('hard', { hand: '7H 7S 7C 9D JH KS', otherHand: '2C' }).action).toBe('declare');
});
