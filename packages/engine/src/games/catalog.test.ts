import * as allGames from './allGames';

describe.each([
  ['hearts', 'free', [4, 3, 5]],
  ['war', 'free', [2]],
  ['belote', 'free', [4, 2, 3]],
  ['tarot', 'free', [4, 3, 5]],
  ['president', 'free', [4, 3, 5, 6, 7, 8, 9, 10]],
  ['cheat', 'free', [4, 3, 5, 6, 7, 8, 9, 10]],
  ['kems', 'free', [4, 6, 8]],
  ['crazyEights', 'free', [4, 2, 3, 5, 6, 7, 8]],
  ['rummy', 'free', [2, 3, 4, 5, 6]],
  ['briscola', 'free', [2, 3, 4, 6]],
  ['coinche', 'premium', [4]],
  ['spades', 'premium', [4]],
  ['euchre', 'premium', [4]],
  ['ohHell', 'premium', [4, 3, 5, 6, 7]],
  ['tressette', 'premium', [4, 2]],
  ['scopa', 'premium', [2, 3, 4]],
  ['ginRummy', 'premium', [2]],
  ['cribbage', 'premium', [2, 3, 4]],
  ['durak', 'premium', [2, 3, 4, 5, 6]],
  ['golf', 'premium', [4, 2, 3, 5, 6, 7, 8, 9, 10]],
  ['thirtyOne', 'premium', [4, 2, 3, 5, 6, 7, 8, 9]],
  ['cuckoo', 'premium', [5, 3, 4, 6, 7, 8, 9, 10]],
])('%s', (gameId, expectedTier, expectedSeatCounts) => {
  const game = Object.values(allGames).find(({ id }) => id === gameId);

  test(`is ${expectedTier}`, () => {
    expect(game.catalog.tier).toBe(expectedTier);
  });

  test('offers its seat counts, with the default first', () => {
    expect(game.defaultRules.seatCounts).toEqual(expectedSeatCounts);
  });
});
