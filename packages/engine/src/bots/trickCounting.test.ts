import { createPosition } from '../../test/createPosition';
import { hearts } from '../games/hearts';
import { getRanking } from '../games/hearts/state';
import { getHand } from '../round/zones';
import { getValueLookup } from '../rules/rules';
import { excludeEquivalentCards } from './trickCounting';

test.each([
  ['merges adjacent cards', '', '5D 6D 8D', ['5D', '8D']],
  ['merges cards around one of an earlier trick', '7D 2C 3C 4C', '6D 8D', ['6D']],
  ['separates cards around one of this trick', '7D', '6D 8D', ['6D', '8D']],
  ['separates adjacent cards of different values', '', 'JS QS', ['JS', 'QS']],
])('%s', (_title, plays, hand, expectedCards) => {
  const view = createPosition(hearts, { state: { passingSeatIndexes: [] }, plays, hand });

  const cards = excludeEquivalentCards(
    view,
    getHand(view),
    getRanking(view),
    getValueLookup(view.rules),
  );

  expect(cards).toEqual(expectedCards);
});
