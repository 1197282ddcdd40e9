import { createTestRound } from '../../../test/createTestRound';
import { chooseBotMove, finishSearch } from '../../bots/bot';
import { HIDDEN_CARD } from '../../cards/card';
import { repeatItem } from '../../collections/arrays';
import { createSeatView } from '../../round/seatView';
import { ginRummy } from '.';

const THREE_MELDS = '4H 5H 6H 9S 9D 9C JS QS KS';
const HAS_DRAWN = { phase: 'playing', hasDrawn: true };

function chooseMove(level, { hand, discard = 'AD', stockSize = 18, knownCards = [], ...setup }) {
  const round = createTestRound(ginRummy, {
    hands: [hand, ''],
    zones: { discard },
    state: HAS_DRAWN,
    ...setup,
  });
  const view = createSeatView(round, 0);
  view.zones.stock = repeatItem(HIDDEN_CARD, stockSize);
  view.zones['hand:1'] = [...knownCards, ...repeatItem(HIDDEN_CARD, 10 - knownCards.length)];
  return finishSearch(chooseBotMove(ginRummy, view, { level, botSeed: 1, playoutBudgetScale: 1 }));
}

describe.each(['easy', 'hard'])('the %s bot', (level) => {
  test('takes an upcard that completes a meld', () => {
    expect(chooseMove(level, { hand: '2D 3D KC 8S', state: {} }).choice).toBe('discard');
  });

  test('passes an upcard that it cannot use', () => {
    expect(chooseMove(level, { hand: '5C 7H KC 9S', state: {} }).action).toBe('pass');
  });

  test('goes gin', () => {
    expect(chooseMove(level, { hand: `${THREE_MELDS} 7H KD` })).toEqual({
      action: 'declare',
      cards: ['KD'],
    });
  });
});

test('Easy knocks as soon as it can', () => {
  expect(chooseMove('easy', { hand: `${THREE_MELDS} 8C KD` }).action).toBe('declare');
});

test('Hard plays on for gin in the middle of the stock', () => {
  expect(chooseMove('hard', { hand: `${THREE_MELDS} 8C KD` }).action).toBe('play');
});

test('Hard knocks when that is likely to win the match', () => {
  const position = { hand: `${THREE_MELDS} 8C KD`, context: { scores: [95, 0] } };

  expect(chooseMove('hard', position).action).toBe('declare');
});

test('Hard keeps a card that completes a meld the opponent is known to collect', () => {
  const position = { hand: '4H 5H 6H KD QC 8S 2C', knownCards: ['KH', 'KC'] };

  expect(chooseMove('hard', position).cards).not.toEqual(['KD']);
});
