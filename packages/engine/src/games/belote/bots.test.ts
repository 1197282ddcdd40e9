import { createTestRound, playTestCards } from '../../../test/createTestRound';
import { createBeloteConstraint } from '../../bots/beloteTactics';
import { turnUpcard } from '../../mechanics/upcardBidding';
import { createSeatView } from '../../round/seatView';
import { belote } from '.';
import { chooseEasyMove } from './bots';

function chooseBid(hand, upcard, passCount = 0) {
  const setup = { hands: [hand, '', '', ''], zones: { stock: upcard }, state: { passCount } };
  const round = createTestRound(belote, setup);
  turnUpcard(round);
  return chooseEasyMove(createSeatView(round, 0));
}

/** Hearts are trumps. `hands` are in the order of play, which is seats 0, 3, 2, 1. */
function createViewAfter([first, second = '', third = '', fourth = ''], cards, takerIndex = 0) {
  const state = { contract: { takerIndex, trump: 'H' } };
  const round = createTestRound(belote, { hands: [first, fourth, third, second], state });
  playTestCards(belote, round, cards);
  return createSeatView(round, round.state.currentSeatIndex);
}

describe('Easy', () => {
  test('takes the jack when it holds two more trumps', () => {
    expect(chooseBid('9H 7H AS 8C 7D', 'JH').suit).toBe('H');
  });

  test('passes without high trumps', () => {
    expect(chooseBid('8H QS KS 8C 7D', '7H').action).toBe('pass');
  });

  test('names its strong suit in the second round', () => {
    expect(chooseBid('JS 9S AS 8C 7D', '7H', 4).suit).toBe('S');
  });

  test('draws trumps as the taker', () => {
    expect(chooseEasyMove(createViewAfter(['AS JH 8H'], '')).cards).toEqual(['JH']);
  });

  test('leads a trump to a partner who took', () => {
    expect(chooseEasyMove(createViewAfter(['AS 8H 7C'], '', 2)).cards).toEqual(['8H']);
  });

  test('cashes an ace in defence', () => {
    expect(chooseEasyMove(createViewAfter(['AS JH 7C'], '', 1)).cards).toEqual(['AS']);
  });

  test('gives a winning partner a ten and keeps its ace', () => {
    const view = createViewAfter(['JH', '7H', 'AS 10C 7D'], 'JH 7H');

    expect(chooseEasyMove(view).cards).toEqual(['10C']);
  });
});

describe('Hard infers that a seat', () => {
  test('has no trump after it failed to trump an opponent', () => {
    const canHold = createBeloteConstraint(createViewAfter(['AS', '7D', '7S'], 'AS 7D'));

    expect(canHold(3, '8H')).toBe(false);
  });

  test('has only lower trumps after it failed to overtrump', () => {
    const canHold = createBeloteConstraint(createViewAfter(['AH', '7H', '7S'], 'AH 7H'));

    expect([canHold(3, '9H'), canHold(3, '10H')]).toEqual([false, true]);
  });

  test('holds the other card of its belote', () => {
    const canHold = createBeloteConstraint(createViewAfter(['KH QH', '7S'], 'KH'));

    expect([canHold(0, 'QH'), canHold(1, 'QH')]).toEqual([true, false]);
  });
});
