import { getGame } from '@card-table/engine';
import { createTestConfig, simulateMatch } from '../../engine/test/simulateMatch';
import { tallyRounds } from './tallyRounds';

function createResult(sideCount, fields) {
  return {
    points: Array(sideCount).fill(0),
    items: [],
    headline: null,
    carryOver: null,
    ...fields,
  };
}

const createItem = (code, values, label = {}) => ({ label: { code, ...label }, values });

describe('for seat 0', () => {
  test.each([
    ['own tricks', 'briscola', 2, { trickCounts: [7, 5, 6, 2] }, { tricks: 7 }],
    [
      'a moon shot',
      'hearts',
      4,
      { headline: { code: 'shotTheMoon', seatIndex: 0 } },
      { moonShots: 1 },
    ],
    [
      "nothing for another's moon shot",
      'hearts',
      4,
      { headline: { code: 'shotTheMoon', seatIndex: 1 } },
      {},
    ],
    [
      'a round without hearts',
      'hearts',
      4,
      { items: [createItem('heartsItem', [null, 13, null, null])] },
      { cleanRounds: 1 },
    ],
    [
      'nothing for a round with the queen',
      'hearts',
      4,
      { items: [createItem('queenItem', [13, null, null, null])] },
      {},
    ],
    [
      "the partner's contract",
      'belote',
      2,
      { headline: { code: 'madeContract', seatIndex: 2 } },
      { contracts: 1 },
    ],
    [
      'nothing for a failed contract',
      'belote',
      2,
      { headline: { code: 'failedContract', seatIndex: 0 } },
      {},
    ],
    ['a capot', 'belote', 2, { items: [createItem('capotItem', [100, null])] }, { capots: 1 }],
    [
      "nothing for the opponents' petit au bout",
      'tarot',
      3,
      { items: [createItem('petitAuBoutItem', [-10, 20, -10])] },
      {},
    ],
    [
      'nothing for a set bid',
      'spades',
      2,
      { items: [createItem('bidAndTricks', [-40, null])] },
      {},
    ],
    [
      "nothing for the partner's nil",
      'spades',
      2,
      { items: [createItem('nilMadeItem', [100, null], { seatIndex: 2 })] },
      {},
    ],
    [
      'gin',
      'ginRummy',
      2,
      { headline: { code: 'ginHeadline', seatIndex: 0 } },
      { gins: 1, goOuts: 1 },
    ],
    ['each scopa', 'scopa', 2, { items: [createItem('scopeItem', [3, 1])] }, { sweeps: 3 }],
    [
      'at most 300 tricks',
      'hearts',
      4,
      { trickCounts: [500], headline: { code: 'other' } },
      { tricks: 300 },
    ],
  ])('counts %s', (_name, gameId, sideCount, fields, expectedTally) => {
    expect(tallyRounds(gameId, [createResult(sideCount, fields)], 0)).toEqual(expectedTally);
  });
});

// These fail when a game renames a message code that the tally reads.
test.each([
  ['belote', 'contracts'],
  ['crazyEights', 'goOuts'],
  ['euchre', 'contracts'],
  ['hearts', 'cleanRounds'],
  ['kems', 'kemsCalls'],
  ['ohHell', 'contracts'],
  ['president', 'presidencies'],
  ['scopa', 'sweeps'],
  ['spades', 'contracts'],
  ['tarot', 'contracts'],
])('a full match of %s gives some seat %s', (gameId, metric) => {
  const config = createTestConfig(getGame(gameId));
  const { results } = [...simulateMatch(config)].at(-1).match;

  const tallies = config.nonces.map((_, seatIndex) => tallyRounds(gameId, results, seatIndex));

  expect(tallies.some((tally) => tally[metric] > 0)).toBe(true);
});
