import { parseCards } from '../../test/createTestRound';
import { RANKS_52_ACE_LOW } from '../cards/deck';
import { listExtensions, planLayOffs } from './layOffs';
import { findCheapestArrangement, listArrangements } from './meldArrangement';
import { listCompleteMelds } from './melds';

const ACE_LOW = RANKS_52_ACE_LOW;
const ACE_HIGH_OR_LOW = [...RANKS_52_ACE_LOW, 'A'];

const formatMelds = (melds) => melds.map((meld) => meld.cards.join(' '));
const readMelds = (text, ranks = ACE_LOW) =>
  formatMelds(listCompleteMelds(ranks, parseCards(text)));
const extendMeld = (meld, cards) =>
  formatMelds(listExtensions(ACE_LOW, parseCards(meld), parseCards(cards)));

describe('a meld', () => {
  test.each([
    ['three of a rank', '7H 7S 7D', '7H 7S 7D'],
    ['four of a rank', '7H 7S 7D 7C', '7H 7S 7D 7C'],
    ['a run given in any order', '6H 4H 5H', '4H 5H 6H'],
    ['a run from the ace', 'AH 2H 3H', 'AH 2H 3H'],
    ['a set with a joker', 'JK1 7H 7S', '7H 7S JK1'],
    ['a run with a joker in its gap', '4H 6H JK1', '4H JK1 6H'],
    ['a run whose joker cannot follow the king', 'QH KH JK1', 'JK1 QH KH'],
  ])('is %s', (_title, cards, expectedMeld) => {
    expect(readMelds(cards)).toEqual([expectedMeld]);
  });

  test.each([
    ['a pair', '7H 7S'],
    ['a run of mixed suits', '4H 5S 6H'],
    ['a run with a gap', '4H 5H 7H'],
    ['a run to the ace while aces are low', 'QH KH AH'],
    ['a set that repeats a suit', '7H 7H#2 7S'],
    ['a set of five', '7H 7S 7D 7C JK1'],
    ['a run with two jokers', '4H 5H JK1 JK2'],
  ])('is not %s', (_title, cards) => {
    expect(readMelds(cards)).toEqual([]);
  });

  test('may end with the ace when aces are high or low', () => {
    expect(readMelds('AH QH KH', ACE_HIGH_OR_LOW)).toEqual(['QH KH AH']);
  });

  test('never wraps from the king to the two', () => {
    expect(readMelds('KH AH 2H', ACE_HIGH_OR_LOW)).toEqual([]);
  });

  test('takes a joker at either end, the high end first', () => {
    expect(readMelds('5H 6H JK1')).toEqual(['5H 6H JK1', 'JK1 5H 6H']);
  });
});

describe('an arrangement', () => {
  const listMeldCounts = (text) =>
    listArrangements(ACE_LOW, parseCards(text)).map(({ melds }) => melds.length);

  test('never uses a card in two melds', () => {
    expect(listMeldCounts('5H 6H 7H 7S 7D')).toEqual([0, 1, 1]);
  });

  test('never uses a joker in two melds', () => {
    expect(listMeldCounts('2H 2S 9D 9C JK1')).toEqual([0, 1, 1]);
  });

  test('gives each meld its own joker', () => {
    const { melds } = listArrangements(ACE_LOW, parseCards('2H 2S 9D 9C JK1 JK2')).at(-1);

    expect(formatMelds(melds)).toEqual(['2H 2S JK1', '9D 9C JK2']);
  });
});

describe('the cheapest arrangement', () => {
  const arrangeCards = (text) => findCheapestArrangement(ACE_LOW, parseCards(text), () => 1);

  test('splits a run to give each joker a meld', () => {
    const { melds } = arrangeCards('JK1 JK2 JK3 2S 3S 4S 5S 6S 7S');

    expect(melds.map(({ cards }) => cards.length)).toEqual([3, 3, 3]);
  });

  test('leaves the jokers that outnumber the possible melds', () => {
    expect(arrangeCards('JK1 JK2 JK3 2S 3S 4S 5S 6S').deadwood).toEqual(['JK3']);
  });

  test('keeps a long run whole', () => {
    expect(formatMelds(arrangeCards('2S 3S 4S 5S 6S 7S').melds)).toEqual(['2S 3S 4S 5S 6S 7S']);
  });
});

describe('a lay-off', () => {
  test.each([
    ['extends a run upwards', '4H 5H 6H', '7H', '4H 5H 6H 7H'],
    ['extends both ends of a run at once', '4H 5H 6H', '7H 3H', '3H 4H 5H 6H 7H'],
    ['completes a set', '7H 7S 7D', '7C', '7H 7S 7D 7C'],
    ['follows a joker', '4H 5H JK1', '7H', '4H 5H JK1 7H'],
    ['replaces the joker of a run', '4H 5H JK1', '6H', '4H 5H 6H'],
    ['leaves the joker in a set that lacks a suit', '7H 7S JK1', '7D', '7H 7S 7D JK1'],
    ['replaces the joker of a set with the last suit', '7H 7S 7D JK1', '7C', '7H 7S 7D 7C'],
  ])('%s', (_title, meld, cards, expectedMeld) => {
    expect(extendMeld(meld, cards)).toEqual([expectedMeld]);
  });

  test.each([
    ['skip a rank', '4H 5H 6H', '8H'],
    ['move a joker to the other end', 'JK1 5H 6H', '8H'],
    ['add a second joker', '4H 5H JK1', 'JK2'],
  ])('cannot %s', (_title, meld, cards) => {
    expect(extendMeld(meld, cards)).toEqual([]);
  });

  test('is planned on a run rather than a set, which makes room for the next card', () => {
    const tableMelds = [parseCards('7S 7D 7C'), parseCards('4H 5H 6H')];

    expect(planLayOffs(ACE_LOW, tableMelds, parseCards('8H 7H'))).toEqual([
      { meldIndex: 1, card: '7H' },
      { meldIndex: 1, card: '8H' },
    ]);
  });
});
