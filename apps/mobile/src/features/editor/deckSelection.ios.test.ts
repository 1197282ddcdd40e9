import { createCustomRules, getRuleSettings } from '@card-table/engine';

import { toggleCard, toggleRank, toggleSuit } from './deckSelection';

const hearts = createCustomRules('hearts');
const belote = createCustomRules('belote');

test('taking out one card keeps its rank', () => {
  expect(toggleCard(hearts, 'KD').overrides).toEqual({ removedCards: ['KD'] });
});

test('putting a card back leaves no override', () => {
  expect(toggleCard(toggleCard(hearts, 'KD'), 'KD').overrides).toEqual({});
});

test('taking out the last card of a rank removes the rank', () => {
  const edited = ['7S', '7H', '7D', '7C'].reduce(toggleCard, belote);

  expect(edited.overrides).toEqual({ ranks: ['8', '9', '10', 'J', 'Q', 'K', 'A'] });
});

test('adding a card of an absent rank adds only that card', () => {
  expect(getRuleSettings(toggleCard(belote, '6S')).removedCards).toEqual(['6C', '6D', '6H']);
});

test('a rank comes back only in the suits of the deck', () => {
  const edited = toggleRank(toggleRank(toggleSuit(hearts, 'C'), '2'), '2');

  expect(edited.overrides).toEqual({ suits: ['S', 'H', 'D'] });
});

test('a suit comes back with the base ranks after the deck was emptied', () => {
  const empty = ['S', 'H', 'D', 'C'].reduce(toggleSuit, hearts);

  expect(toggleSuit(empty, 'H').overrides).toEqual({ suits: ['H'] });
});
