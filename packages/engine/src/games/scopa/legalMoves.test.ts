import { createTestRound, parseCards, validateTestMove } from '../../../test/createTestRound';
import { scopa } from '.';
import { listCaptures } from './captures';

function listCaptureTexts(card, layout, options = {}) {
  const rules = scopa.createRules({ ...scopa.defaultRules.options, ...options });
  return listCaptures(rules, parseCards(layout), card).map((cards) => cards.join(' '));
}

function validateCapture(card, layout, targets, options = {}) {
  const round = createTestRound(scopa, { hands: [`${card} KC`, ''], zones: { layout }, options });
  const move = { action: 'play', cards: [card], targetCards: parseCards(targets) };
  return validateTestMove(scopa, round, move);
}

test.each([
  ['a card captures its match', '5S', '5H 6D', ['5H']],
  ['a card captures either of two matches, not both', '5S', '5H 5D', ['5H', '5D']],
  ['a card captures any one sum', '6S', 'AH 5D 2C 4C 3S', ['AH 5D', 'AH 2C 3S', '2C 4C']],
  ['a single match excludes a sum', '7S', '3H 4D 7C', ['7C']],
  ['the jack counts 8', 'JS', '3H 5D', ['3H 5D']],
  ['the knight counts 9', 'NS', 'AH JD', ['AH JD']],
  ['the king counts 10', 'KS', 'AH ND', ['AH ND']],
  ['an ace captures only an ace', 'AS', '3H 4D', []],
])('%s', (_title, card, layout, expectedCaptures) => {
  expect(listCaptureTexts(card, layout)).toEqual(expectedCaptures);
});

test.each([
  ['takes the whole layout', '3H KD', ['3H KD']],
  ['takes only an ace that lies on the table', '3H AD', ['AD']],
  ['stays on an empty table', '', []],
])('with ace takes all, an ace %s', (_title, layout, expectedCaptures) => {
  expect(listCaptureTexts('AS', layout, { aceTakesAll: true })).toEqual(expectedCaptures);
});

test.each([
  ['does not capture its match', '5H', []],
  ['captures one card or several that make 15 with it', 'KH 4D 6C', ['KH', '4D 6C']],
])('in Escoba a five %s', (_title, layout, expectedCaptures) => {
  expect(listCaptureTexts('5S', layout, { fifteen: true })).toEqual(expectedCaptures);
});

test('accepts a card that captures nothing although another card could capture', () => {
  expect(validateCapture('2S', 'KH', '')).toBeNull();
});

test('accepts the captured cards in any order', () => {
  expect(validateCapture('7S', '3H 4D', '4D 3H')).toBeNull();
});

test.each([
  ['laying down a card that can capture', '3H 4D', '', { code: 'mustCapture', card: '7S' }],
  ['a sum when a single card matches', '3H 4D 7C', '3H 4D', { code: 'mustTakeSingleCard' }],
  ['a wrong sum', '3H 5D', '3H 5D', { code: 'wrongCaptureTotal', total: 7 }],
  ['a card that is not on the table', '3H 5D', '7H', { code: 'cardNotOnTable' }],
])('rejects %s', (_title, layout, targets, expectedRejection) => {
  expect(validateCapture('7S', layout, targets)).toEqual(expectedRejection);
});

test('rejects an ace that takes part of the layout under ace takes all', () => {
  const rejection = validateCapture('AS', '3H 4D', '3H', { aceTakesAll: true });

  expect(rejection).toEqual({ code: 'aceMustTakeAll' });
});
