import { createTestRound, playTestCards, validateTestMove } from '../../../test/createTestRound';
import { createPlayMove } from '../../round/move';
import { createSeatView } from '../../round/seatView';
import { belote } from '.';

/** Hearts are trumps. `hands` are in the order of play, which is seats 0, 3, 2, 1. */
function createPlayingRound([first, second = '', third = '', fourth = ''], playedCards, options) {
  const round = createTestRound(belote, {
    hands: [first, fourth, third, second],
    options,
    state: { contract: { takerIndex: 0, trump: 'H' } },
  });
  playTestCards(belote, round, playedCards);
  return round;
}

function listLegalCards(round) {
  const view = createSeatView(round, round.state.currentSeatIndex);
  return belote.listLegalMoves(view).flatMap((move) => move.cards);
}

const listCallCodes = (round) =>
  round.events.filter((event) => event.kind === 'call').map((event) => event.message.code);

describe('the obligations', () => {
  test('a seat follows suit, without having to beat a plain card', () => {
    expect(listLegalCards(createPlayingRound(['KS', '7S AS JH'], 'KS'))).toEqual(['7S', 'AS']);
  });

  test('a void seat must trump an opponent', () => {
    expect(listLegalCards(createPlayingRound(['KS', '7H 9H AC'], 'KS'))).toEqual(['7H', '9H']);
  });

  test('a void seat without trumps plays any card', () => {
    expect(listLegalCards(createPlayingRound(['KS', '7D AC'], 'KS'))).toEqual(['7D', 'AC']);
  });

  test('a void seat need not trump its partner', () => {
    const round = createPlayingRound(['AS', '7S', '7H AC'], 'AS 7S');

    expect(listLegalCards(round)).toEqual(['7H', 'AC']);
  });

  test('a void seat must overtrump an opponent', () => {
    const round = createPlayingRound(['AS', 'AH', '7H 9H AC'], 'AS AH');

    expect(listLegalCards(round)).toEqual(['9H']);
  });

  test('a void seat that cannot overtrump must undertrump', () => {
    expect(listLegalCards(createPlayingRound(['AS', 'AH', '7H AC'], 'AS AH'))).toEqual(['7H']);
  });

  test('a seat may discard instead of undertrumping under the house rule', () => {
    const round = createPlayingRound(['AS', 'AH', '7H AC'], 'AS AH', { mustUndertrump: false });

    expect(listLegalCards(round)).toEqual(['7H', 'AC']);
  });

  test('a seat may undertrump its partner', () => {
    const round = createPlayingRound(['AS', 'AH', '7S', '7H JH'], 'AS AH 7S');

    expect(listLegalCards(round)).toEqual(['7H', 'JH']);
  });

  test('a seat must beat even its partner when trumps are led', () => {
    expect(listLegalCards(createPlayingRound(['AH', '7H', '8H 9H'], 'AH 7H'))).toEqual(['9H']);
  });

  test('a seat that plays alone must trump whoever is winning', () => {
    const state = { contract: { takerIndex: 0, trump: 'H' } };
    const round = createTestRound(belote, { hands: ['AS', '9H AC', '9S'], state });

    playTestCards(belote, round, 'AS 9S');

    expect(listLegalCards(round)).toEqual(['9H']);
  });

  test.each([
    ['mustTrump', 'KS', '9H AC', 'AC'],
    ['mustOvertrump', 'AH', '7H 9H', '7H'],
    ['mustUndertrump', 'AH', '7H AC', 'AC'],
  ])('explains a rejection as %s', (code, winningCard, hand, card) => {
    const round = createPlayingRound(['9S', winningCard, hand], `9S ${winningCard}`);

    expect(validateTestMove(belote, round, createPlayMove(card))).toEqual({ code });
  });
});

describe('the trick', () => {
  test.each([
    ['the jack of trumps beats the nine', '9H JH AH 10H', 'JH'],
    ['the nine of trumps beats the ace', 'AH 9H 10H KH', '9H'],
    ['a plain ten beats the king', 'KS 10S QS JS', '10S'],
    ['the lowest trump beats a plain ace', 'AS 7H 10S KS', '7H'],
    ['a discarded king does not beat a led jack', 'JS KD 7S 8S', 'JS'],
  ])('%s', (_title, cards, expectedCard) => {
    const [trick] = createPlayingRound(cards.split(' '), cards).state.completedTricks;

    expect(trick.cards[trick.seatIndexes.indexOf(trick.winnerIndex)]).toBe(expectedCard);
  });
});

describe('belote-rebelote', () => {
  test('is called as the king and the queen of trumps are played', () => {
    const round = createPlayingRound(['KH QH', '7S', '8S', '9S'], 'QH 7S 8S 9S KH');

    expect(listCallCodes(round)).toEqual(['belote', 'rebelote']);
  });

  test('is not called when partners hold one card each', () => {
    expect(listCallCodes(createPlayingRound(['QH', '7S', 'KH'], 'QH 7S KH'))).toEqual([]);
  });

  test('is not called in a plain suit', () => {
    expect(listCallCodes(createPlayingRound(['KS QS'], 'KS'))).toEqual([]);
  });
});
