// The expected values come from a separate Python implementation of docs/fair-play.md.
import { createRange } from '../collections/arrays';
import { hearts } from '../games/hearts';
import { createMatch } from '../match/match';
import { getSeatHand } from '../round/zones';
import { createShuffleStream, deriveShuffleKey, hashSeed } from './committedShuffle';

const SEED = '000102030405060708090a0b0c0d0e0f101112131415161718191a1b1c1d1e1f';
const NONCES = ['aa'.repeat(32), null, 'bb'.repeat(32), null];
const KEY = '39cd2a9b424c663280df54e3df3e3485c46ca52fd28490a4b4d8ebc422677184';

function readIndexes(streamId, bound, count) {
  const stream = createShuffleStream(KEY, streamId);
  return createRange(count).map(() => stream.nextIndex(bound));
}

function dealHearts(nonces) {
  const config = { gameId: 'hearts', rulesVersion: 1, rules: hearts.defaultRules, seatCount: 4 };
  return createMatch({ ...config, seed: SEED, nonces }).match.round;
}

test('commits to the SHA-256 of the bytes of the seed', () => {
  expect(hashSeed(SEED)).toBe('630dcd2966c4336691125448bbb25b4ff412a49c732db2c8abc1b8581bd710dd');
});

test('derives the key from the seed and the nonces', () => {
  expect(deriveShuffleKey(SEED, NONCES)).toBe(KEY);
});

test('reads big-endian words across block boundaries', () => {
  expect(readIndexes('shuffle:0:0', 2 ** 32, 10)).toEqual([
    216251602, 1429465304, 1184023008, 3476651804, 822911521, 889756104, 3978393601, 3065152727,
    1791501432, 3533365122,
  ]);
});

test('discards a word that would bias the result', () => {
  expect(readIndexes('shuffle:0:0', 2 ** 31 + 1, 4)).toEqual([
    216251602, 1429465304, 1184023008, 822911521,
  ]);
});

test('draws the first dealer from its own stream', () => {
  expect(dealHearts(NONCES).dealerIndex).toBe(2);
});

test('deals the top of the shuffled deck to the seat after the dealer', () => {
  expect(getSeatHand(dealHearts(NONCES), 3).join(' ')).toBe(
    '10D QH 10S 7D 3S 7C 8H 4S 4D 2C 10H 5S KS',
  );
});

test('deals differently when one nonce changes', () => {
  expect(dealHearts(NONCES.with(1, 'cc'.repeat(32))).zones).not.toEqual(dealHearts(NONCES).zones);
});
