import { getGame } from '@card-table/engine';
import { findLockReason, getSeatLimit, NO_ENTITLEMENTS } from './entitlements';
import { getProductId, ITEM_IDS } from './purchases';

const NOW = 1_000;
const HOLDINGS = {
  nothing: NO_ENTITLEMENTS,
  Spades: { gameIds: ['spades'], pass: null },
  'the pass': { gameIds: [], pass: { expiresAt: NOW + 1, willRenew: true } },
  'an expired pass': { gameIds: [], pass: { expiresAt: NOW, willRenew: true } },
};

test.each([
  ['nothing', 'hearts', {}, null],
  ['nothing', 'spades', {}, 'premiumGame'],
  ['Spades', 'spades', {}, null],
  ['Spades', 'euchre', {}, 'premiumGame'],
  ['the pass', 'euchre', {}, null],
  ['an expired pass', 'euchre', {}, 'premiumGame'],
  ['Spades', 'spades', { isCommunityGame: true }, 'communityGame'],
  ['the pass', 'spades', { isCommunityGame: true }, null],
  ['nothing', 'cheat', { seatCount: 6 }, null],
  ['nothing', 'cheat', { seatCount: 7 }, 'seatCount'],
  ['the pass', 'cheat', { seatCount: 10 }, null],
])('with %s, %s %j has the lock reason %s', (holding, gameId, request, expectedReason) => {
  const reason = findLockReason(HOLDINGS[holding], { game: getGame(gameId), ...request }, NOW);

  expect(reason).toBe(expectedReason);
});

test.each([
  ['nothing', 6],
  ['the pass', 10],
  ['an expired pass', 6],
])('with %s, the seat limit is %i', (holding, expectedLimit) => {
  expect(getSeatLimit(HOLDINGS[holding], NOW)).toBe(expectedLimit);
});

test('every product id is valid on Google Play', () => {
  expect(ITEM_IDS.map(getProductId).filter((id) => !/^[a-z][a-z0-9_.]*$/.test(id))).toEqual([]);
});
