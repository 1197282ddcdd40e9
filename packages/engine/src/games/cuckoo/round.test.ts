import { createTestRound, getTestResult, playTestMove } from '../../../test/createTestRound';
import { createSeatView } from '../../round/seatView';
import { getSeatHand } from '../../round/zones';
import { cuckoo } from '.';
import { KEEP_MOVE, SWAP_MOVE } from './legalMoves';
import { getSeatCard } from './state';

/** One card for each seat, or `-` for a seat that is out. The last seat deals. */
function playRound(cards, moves, { stock = '9C', ties = 'allLose', scores } = {}) {
  const hands = cards.split(' ').map((card) => card.replace('-', ''));
  const context = scores && { scores };
  const round = createTestRound(cuckoo, { hands, zones: { stock }, options: { ties }, context });
  for (const move of moves) playTestMove(cuckoo, round, move);
  return round;
}

function showCards(cards, setup) {
  const moves = cards.split(' ').flatMap((card) => (card === '-' ? [] : [KEEP_MOVE]));
  return getTestResult(cuckoo, playRound(cards, moves, setup));
}

describe('a swap', () => {
  test('exchanges cards with the next seat', () => {
    const round = playRound('2S 9H 5D', [SWAP_MOVE]);

    expect([0, 1].map((seatIndex) => getSeatCard(round, seatIndex))).toEqual(['9H', '2S']);
  });

  test('leaves the giver knowing the card given', () => {
    const round = playRound('2S 9H 5D', [SWAP_MOVE]);

    expect(getSeatHand(createSeatView(round, 0), 1)).toEqual(['2S']);
  });

  test('shows neither card to a third seat', () => {
    const view = createSeatView(playRound('2S 9H 5D', [SWAP_MOVE]), 2);

    expect([0, 1].map((seatIndex) => getSeatCard(view, seatIndex))).toEqual(['?', '?']);
  });

  test('passes over a seat that is out', () => {
    const round = playRound('2S - 9H 5D', [SWAP_MOVE], { scores: [1, 0, 1, 1] });

    expect(getSeatCard(round, 0)).toBe('9H');
  });
});

describe('a king', () => {
  test('blocks a swap', () => {
    expect(getSeatCard(playRound('2S KH 5D', [SWAP_MOVE]), 0)).toBe('2S');
  });

  test('is shown to everyone when it blocks', () => {
    expect(getSeatCard(createSeatView(playRound('2S KH 5D', [SWAP_MOVE]), 2), 1)).toBe('KH');
  });

  test('ends its holder’s turn when it blocks', () => {
    const round = playRound('2S KH 5D', [SWAP_MOVE]);

    expect(cuckoo.getPrompt(round)).toEqual({ kind: 'turn', seatIndex: 2 });
  });

  test('ends the round when the dealer blocks', () => {
    const round = playRound('5S 2H KD', [KEEP_MOVE, SWAP_MOVE]);

    expect(getTestResult(cuckoo, round).points).toEqual([0, -1, 0]);
  });
});

describe('the dealer', () => {
  test('swaps with the stock', () => {
    expect(getSeatCard(playRound('5S 6H 2D', [KEEP_MOVE, KEEP_MOVE, SWAP_MOVE]), 2)).toBe('9C');
  });

  test('keeps their card on cutting a king', () => {
    const round = playRound('5S 6H 2D', [KEEP_MOVE, KEEP_MOVE, SWAP_MOVE], { stock: 'KC' });

    expect(getSeatCard(round, 2)).toBe('2D');
  });

  test('is the next seat still in', () => {
    const round = createTestRound(cuckoo, { seatCount: 4, context: { scores: [0, 1, 1, 0] } });

    expect(round.dealerIndex).toBe(1);
  });

  test('deals nothing to a seat that is out', () => {
    const round = createTestRound(cuckoo, { seatCount: 3, context: { scores: [1, 0, 1] } });

    expect(getSeatHand(round, 1)).toEqual([]);
  });
});

describe('the showdown', () => {
  test('ranks the ace lowest', () => {
    expect(showCards('2S AH KD').points).toEqual([0, -1, 0]);
  });

  test.each([
    ['allLose', [-1, -1, 0, 0]],
    ['nobodyLoses', [0, 0, 0, 0]],
    ['pairsAreSafe', [0, 0, -1, 0]],
  ])('settles a tie by the rule %s', (ties, expectedPoints) => {
    expect(showCards('3S 3H 8D QC', { ties }).points).toEqual(expectedPoints);
  });

  test('costs no life when every card is in a safe pair', () => {
    expect(showCards('3S 3H 8D 8C', { ties: 'pairsAreSafe' }).points).toEqual([0, 0, 0, 0]);
  });

  test('costs no life when every seat left would be out', () => {
    expect(showCards('3S - 3H', { scores: [1, 0, 1] }).points).toEqual([0, 0, 0]);
  });

  test('ends the match when one seat is left', () => {
    expect(showCards('3S - 3H', { scores: [2, 0, 1] }).endsMatch).toBe(true);
  });

  test('continues the match while two seats are left', () => {
    expect(showCards('3S 4D 5H', { scores: [1, 1, 1] }).endsMatch).toBe(false);
  });

  test('names a seat that is out', () => {
    const { headline } = showCards('3S 4D 5H', { scores: [1, 1, 1] });

    expect(headline).toEqual({ code: 'eliminated', seatIndex: 0 });
  });

  test('puts each card on its score line', () => {
    const cards = showCards('3S 4D 5H').items.map((item) => item.label.cards);

    expect(cards).toEqual([['3S'], ['4D'], ['5H']]);
  });
});
