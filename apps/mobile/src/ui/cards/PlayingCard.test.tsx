import { ALL_CARDS, HIDDEN_CARD } from '@card-table/engine';
import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Image } from 'react-native';

import { cardBacks, cardFaces, heritageCardFaces } from '../../../generated';
import { i18n, setLanguage } from '../../i18n';
import { updateSettings } from '../../state';
import { getCardName, PlayingCard } from '.';

const wrapper = ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
const getIndex = (text) => screen.getByText(text, { includeHiddenElements: true });
const getImageSource = () => screen.UNSAFE_getByType(Image).props.source;

beforeEach(async () => {
  setLanguage('en');
  updateSettings({ fourColorDeck: false, latinSuits: true });
});

test.each([
  ['10H', '10', '#C62F2A'],
  ['QS#2', 'Q', '#1B2230'],
  ['NC', 'C', '#1B2230'],
  ['T21', '21', '#4B2E8C'],
])('prints %s with the index %s in %s', (card, index, color) => {
  render(<PlayingCard card={card} width={80} />, { wrapper });

  expect(getIndex(index)).toHaveStyle({ color });
});

test('prints diamonds in blue with the four-colour deck', () => {
  updateSettings({ fourColorDeck: true });

  render(<PlayingCard card="7D" width={80} />, { wrapper });

  expect(getIndex('7')).toHaveStyle({ color: '#1D63C9' });
});

test('applies the four-colour deck to another face design', () => {
  updateSettings({ fourColorDeck: true });

  render(<PlayingCard card="KD" width={80} faceId="heritage" />, { wrapper });

  expect(getImageSource()).toBe(heritageCardFaces.blueDiamondsK);
});

test("prints the index in the face design's ink and font", () => {
  render(<PlayingCard card="7S" width={80} faceId="midnight" />, { wrapper });

  expect(getIndex('7')).toHaveStyle({ color: '#F5EFDC', fontFamily: 'Righteous_400Regular' });
});

test('prints an ace of a Tarot deck as 1', () => {
  render(<PlayingCard card="AH" width={80} deckStyle="tarot" />, { wrapper });

  expect(getIndex('1')).toBeOnTheScreen();
});

test('shows swords for a spade of a Latin deck', () => {
  render(<PlayingCard card="7S" width={80} deckStyle="latin" />, { wrapper });

  expect(getImageSource()).toBe(cardFaces.swordsPip);
});

test('shows French suits for a Latin deck when Latin suits are off', () => {
  updateSettings({ latinSuits: false });

  render(<PlayingCard card="7S" width={80} deckStyle="latin" />, { wrapper });

  expect(getImageSource()).toBe(cardFaces.spadesPip);
});

test('shows the given back for a hidden card', () => {
  render(<PlayingCard card={HIDDEN_CARD} width={80} backId="purple" />, { wrapper });

  expect(getImageSource()).toBe(cardBacks.purple);
});

test.each(['french', 'latin'] as const)('has a face for every card of a %s deck', (deckStyle) => {
  const cards = ALL_CARDS.filter((card) => !card.includes('#'));

  render(
    <>
      {cards.map((card) => (
        <PlayingCard key={card} card={card} width={80} deckStyle={deckStyle} />
      ))}
    </>,
    { wrapper },
  );

  expect(screen.UNSAFE_getAllByType(Image)).toHaveLength(cards.length);
});

test.each([
  ['QS', 'french', 'queen of spades'],
  ['10H#2', 'french', '10 of hearts'],
  ['ND', 'latin', 'knight of coins'],
  ['T21', 'tarot', '21 of trumps'],
  ['AH', 'tarot', '1 of hearts'],
  ['EX', 'tarot', 'Excuse'],
  ['JK2', 'french', 'joker'],
  [HIDDEN_CARD, 'french', 'face-down card'],
] as const)('names %s of a %s deck "%s"', (card, deckStyle, expectedName) => {
  expect(getCardName(i18n.t, card, deckStyle)).toBe(expectedName);
});
