import { createTarotRound } from '../../../test/createTarotRound';
import { parseCards, playTestMove, validateTestMove } from '../../../test/createTestRound';
import { createSeatView } from '../../round/seatView';
import { getCards } from '../../round/zones';
import { tarot } from '.';
import { createDiscardMove } from './chien';

const ORDINARY_HAND = '2S QS 3H KH T1 T21 EX T5';
const STRONG_HAND = '2S KH KS T1 T5 T6';

/** The chien has two cards, so the écart has two. */
function createDiscardingRound(hand) {
  const chienCards = parseCards(hand).slice(0, 2);
  return createTarotRound({
    hands: [hand, '', '', ''],
    state: { phase: 'discarding', chienCards },
  });
}

function validateEcart(hand, cards) {
  return validateTestMove(tarot, createDiscardingRound(hand), createDiscardMove(parseCards(cards)));
}

test('accepts suit cards up to the queen', () => {
  expect(validateEcart(ORDINARY_HAND, '2S QS')).toBeNull();
});

test('needs as many cards as the chien', () => {
  expect(validateEcart(ORDINARY_HAND, '2S')).toEqual({ code: 'wrongCardCount', count: 2 });
});

test('rejects a king', () => {
  expect(validateEcart(ORDINARY_HAND, '2S KH')).toEqual({ code: 'cannotDiscardKing' });
});

test.each(['T1', 'T21', 'EX'])('rejects the oudler %s', (oudler) => {
  expect(validateEcart(ORDINARY_HAND, `2S ${oudler}`)).toEqual({ code: 'cannotDiscardOudler' });
});

test('rejects a trump while other cards could go', () => {
  expect(validateEcart(ORDINARY_HAND, '2S T5')).toEqual({ code: 'cannotDiscardTrump' });
});

test('accepts a trump when too few other cards can go', () => {
  expect(validateEcart(STRONG_HAND, '2S T5')).toBeNull();
});

test('rejects more trumps than are forced', () => {
  expect(validateEcart(STRONG_HAND, 'T5 T6')).toEqual({ code: 'cannotDiscardTrump' });
});

test('shows the defence a discarded trump and nothing else', () => {
  const round = createDiscardingRound(STRONG_HAND);

  playTestMove(tarot, round, createDiscardMove(['2S', 'T5']));

  expect(getCards(createSeatView(round, 1), 'aside:0')).toEqual(['?', 'T5']);
});
