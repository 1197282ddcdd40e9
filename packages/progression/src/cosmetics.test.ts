import { CARD_BACK_IDS, CARD_FACE_IDS, MAT_IDS } from '@card-table/protocol';

import { COSMETICS } from './cosmetics';
import { removeLockedCosmetics } from './cosmeticsAccess';

const CHOICES = { back: 'foil', face: 'midnight', mat: 'wine' } as const;

test.each([
  ['back', CARD_BACK_IDS],
  ['face', CARD_FACE_IDS],
  ['mat', MAT_IDS],
])('the catalog lists each %s once', (type, designIds) => {
  const listedIds = COSMETICS.filter((cosmetic) => cosmetic.type === type).map(
    ({ designId }) => designId,
  );

  expect(listedIds.sort()).toEqual([...designIds].sort());
});

test('no tier or badge awards two cosmetics', () => {
  const sources = COSMETICS.map(({ source }) => source).filter(
    ({ kind }) => kind === 'tier' || kind === 'badge',
  );

  expect(new Set(sources.map((source) => JSON.stringify(source))).size).toBe(sources.length);
});

test('the pass allows every choice', () => {
  expect(removeLockedCosmetics(CHOICES, { earnedIds: [], hasPass: true })).toEqual(CHOICES);
});

test('without the pass, starters and earned cosmetics remain', () => {
  const equipped = removeLockedCosmetics(CHOICES, { earnedIds: ['back:foil'], hasPass: false });

  expect(equipped).toEqual({ back: 'foil', face: null, mat: 'wine' });
});
