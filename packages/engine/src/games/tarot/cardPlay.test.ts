import { createTarotRound } from '../../../test/createTarotRound';
import { playTestCards, validateTestMove } from '../../../test/createTestRound';
import { createPlayMove } from '../../round/move';
import { createSeatView } from '../../round/seatView';
import { getCards } from '../../round/zones';
import { tarot } from '.';
import { listPlayableCards } from './cardPlay';

/** Seats 0 and 3 play the one or two cards of `trick`, and the next seat holds `hand`. */
function createRoundAfterTrick(trick, hand) {
  const [firstCard, secondCard] = trick.split(' ');
  const hands = secondCard ? [firstCard, '', hand, secondCard] : [firstCard, '', '', hand];
  const round = createTarotRound({ hands });
  playTestCards(tarot, round, trick);
  return round;
}

/** Plays `cards` from seats 0, 3, 2 and 1, each of which holds one more card. */
function playTrick(cards) {
  const [first, second, third, fourth] = cards.split(' ');
  const hands = [`${first} 2C`, `${fourth} 3C`, `${third} 4C`, `${second} 5C`];
  const round = createTarotRound({ hands });
  playTestCards(tarot, round, cards);
  return round;
}

test.each([
  ['follows suit, high or low', '5H', '2H KH T9 2S', '2H KH'],
  ['follows suit after another seat has trumped', '5H T4', '2H T9', '2H'],
  ['trumps when void', '5H', 'T2 T9 2S', 'T2 T9'],
  ['overtrumps when void', '5H T4', 'T2 T9 2S', 'T9'],
  ['undertrumps when it cannot overtrump', '5H T14', 'T2 T9 2S', 'T2 T9'],
  ['beats a trump lead', 'T4', 'T2 T9 2S', 'T9'],
  ['discards anything with neither the suit nor a trump', '5H', '2S KD', '2S KD'],
  ['may play the Excuse instead of following', '5H', '2H EX 2S', '2H EX'],
  ['may play a heart on a trump lead when its other card is the Excuse', 'T4', '2H EX', '2H EX'],
  ['plays anything after a led Excuse', 'EX', '2H T9 2S', '2H T9 2S'],
  ['follows the card after a led Excuse', 'EX 5H', '2H T9 2S', '2H'],
])('a seat %s', (_title, trick, hand, expectedCards) => {
  const round = createRoundAfterTrick(trick, hand);

  const cards = listPlayableCards(createSeatView(round, round.state.currentSeatIndex));

  expect(cards.join(' ')).toBe(expectedCards);
});

test.each([
  ['5H', '2H T9', 'T9', { code: 'mustFollowSuit', suit: 'H' }],
  ['5H', '2S T9', '2S', { code: 'mustTrump' }],
  ['T4', 'T2 T9', 'T2', { code: 'mustOvertrump' }],
])('after %s, a hand of %s cannot play %s', (trick, hand, card, expectedRejection) => {
  const round = createRoundAfterTrick(trick, hand);

  expect(validateTestMove(tarot, round, createPlayMove(card))).toEqual(expectedRejection);
});

test.each([
  ['the knight over the jack', 'JH NH 10H 2H', 3],
  ['the two over the ace', 'AH 2H KS KD', 3],
  ['the Petit over a king', 'KH T1 2H 3H', 3],
  ['the highest trump', '2H T2 T10 T21', 1],
  ['the suit that follows a led Excuse', 'EX 2H KS 3H', 1],
])('the trick goes to %s', (_title, cards, expectedSeatIndex) => {
  expect(playTrick(cards).state.completedTricks[0].winnerIndex).toBe(expectedSeatIndex);
});

test('the Excuse returns to the seat that played it', () => {
  expect(getCards(playTrick('KH EX 2H 3H'), 'won:3')).toEqual(['EX']);
});

test.each([
  ['2H', { code: 'cannotLeadCalledSuit', rank: 'K', suit: 'H' }],
  ['KH', null],
])('with the king of hearts called, a first lead of %s gets %j', (card, expectedRejection) => {
  const state = { calledCard: { rank: 'K', suit: 'H' } };
  const round = createTarotRound({ hands: ['2H KH 2S', '', '', '', ''], state });

  expect(validateTestMove(tarot, round, createPlayMove(card))).toEqual(expectedRejection);
});
