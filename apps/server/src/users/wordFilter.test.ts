import { containsProfanity } from './wordFilter';

test.each([
  ['English', 'sh1t'],
  ['an English compound', 'Asshole'],
  ['an English phrase', 'Big Ass'],
  ['French', 'Gros connard'],
  ['Italian', 'Vaffanculo'],
  ['Spanish', 'hijo de puta'],
  ['German', 'Arschloch'],
  ['a word without its accents', 'cabron'],
  ['a plural', 'salopes'],
  ['a word beside digits', 'Wichser99'],
  ['a word in camel case', 'SuperStronzo'],
  ['a word in mixed case', 'mErDe'],
])('refuses %s: %s', (_description, text) => {
  expect(containsProfanity(text)).toBe(true);
});

test.each([
  'Annalena',
  'Arsène',
  'Assunta',
  'Concha',
  'Dickinson',
  'Mona',
  'Peter',
  'Regina',
  'Pik-Ass',
])('allows the name %s', (name) => {
  expect(containsProfanity(name)).toBe(false);
});

test.each([
  'Ten points per dispute',
  'Assez de points, même en retard',
  'L’asso può battere la regina',
  'Gánalo con un palo negro y cumple el trío',
  'Bitte alle Asse ablegen',
])('allows the rule text "%s"', (text) => {
  expect(containsProfanity(text)).toBe(false);
});
