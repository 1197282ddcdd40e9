import { createDeck, createDeckRules } from './deck';

test('lists the cards in canonical order whatever the order of the rules', () => {
  const deck = createDeck({ ...createDeckRules(['A', '7']), suits: ['C', 'S'] });

  expect(deck).toEqual(['7S', 'AS', '7C', 'AC']);
});

test('numbers further copies', () => {
  expect(createDeck({ ...createDeckRules(['Q']), suits: ['H'], copyCount: 2 })).toEqual([
    'QH',
    'QH#2',
  ]);
});

test('adds the jokers last', () => {
  const deck = createDeck({ ...createDeckRules(['Q']), suits: ['H'], jokerCount: 2 });

  expect(deck).toEqual(['QH', 'JK1', 'JK2']);
});

test('yields one card for a Tarot trump and for the Excuse', () => {
  expect(createDeck(createDeckRules(['T21', 'EX']))).toEqual(['T21', 'EX']);
});
