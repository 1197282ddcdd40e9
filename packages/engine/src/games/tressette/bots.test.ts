import { createTestRound, playTestCards } from '../../../test/createTestRound';
import { createSeatView } from '../../round/seatView';
import { tressette } from '.';
import { chooseEasyMove } from './bots';

function chooseAfterCards(hands, playedCards, signals = []) {
  const round = createTestRound(tressette, { hands, state: { signals } });
  playTestCards(tressette, round, playedCards);
  return chooseEasyMove(createSeatView(round, round.state.currentSeatIndex));
}

test('Easy calls busso when it leads low from a suit with the two', () => {
  const move = chooseAfterCards(['2S 4S KS 5H', '', '', ''], '');

  expect(move).toMatchObject({ cards: ['4S'], choice: 'busso' });
});

test('Easy calls volo with its last card of a suit', () => {
  expect(chooseAfterCards(['3S 5H', '', '', ''], '').choice).toBe('volo');
});

test('Easy answers the busso of its partner with its highest card', () => {
  const signals = [{ signal: 'busso', seatIndex: 0, suit: 'S', trickIndex: 0 }];

  expect(chooseAfterCards(['4S', '', 'KS 6S', '5S'], '4S 5S', signals).cards).toEqual(['KS']);
});

test('Easy returns the suit that its partner asked for', () => {
  const signals = [{ signal: 'busso', seatIndex: 2, suit: 'H', trickIndex: 0 }];

  expect(chooseAfterCards(['4S 5S 6S 7H', '', '', ''], '', signals).cards).toEqual(['7H']);
});

test('Easy gives its ace to the three of its partner', () => {
  expect(chooseAfterCards(['3S', '', 'AS 6S', '5S'], '3S 5S').cards).toEqual(['AS']);
});

test('Easy does not waste its two on the three of its partner', () => {
  expect(chooseAfterCards(['3S', '', '2S 6S', '5S'], '3S 5S').cards).toEqual(['6S']);
});
