import { getGame } from '../games/registry';
import { describeIdleHand } from './describeHand';
import { sortHand } from './sortHand';

function sortCards(gameId, cards, handSort) {
  const game = getGame(gameId);
  const hand = sortHand(game, game.defaultRules, describeIdleHand(cards.split(' ')), handSort);
  return hand.cards.map(({ card }) => card).join(' ');
}

test('sorting by rank follows the rank order of the game', () => {
  expect(sortCards('president', '2C 3H AS KD', 'rank')).toBe('3H KD AS 2C');
});

test('sorting by suit orders each suit by rank', () => {
  expect(sortCards('president', '3H 4C KH 9C', 'suit')).toBe('4C 9C 3H KH');
});

test('sorting by suit keeps the left bower among the trumps', () => {
  expect(sortCards('euchre', 'AD 9S 9H JD JH', 'suit')).toBe('AD 9S 9H JD JH');
});

test('sorting by rank keeps the Tarot trumps together', () => {
  expect(sortCards('tarot', 'KC 2D T2 T10', 'rank')).toBe('2D KC T2 T10');
});
