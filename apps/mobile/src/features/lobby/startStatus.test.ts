import { getStartStatus } from './startStatus';

const SEATS = {
  host: { player: { id: 'host' }, botLevel: null, isReady: false },
  ready: { player: { id: 'ready' }, botLevel: null, isReady: true },
  waiting: { player: { id: 'waiting' }, botLevel: null, isReady: false },
  bot: { player: null, botLevel: 'easy', isReady: false },
  empty: { player: null, botLevel: null, isReady: false },
};

test.each([
  ['host empty empty empty', [4, 3, 5], { kind: 'belowMinimum', missingCount: 2 }],
  ['host ready bot empty', [4, 3, 5], { kind: 'dropsEmptySeats', occupiedCount: 3 }],
  ['host ready bot bot bot empty', [4, 6, 8], { kind: 'needsBots', missingCount: 1 }],
  ['host waiting', [2], { kind: 'playersNotReady', notReadyCount: 1 }],
  ['host ready bot', [3], { kind: 'ready' }],
])('seats "%s" with valid counts %j give %j', (seatNames, validSeatCounts, expectedStatus) => {
  const seats = seatNames.split(' ').map((name) => SEATS[name]);

  expect(getStartStatus({ seats, hostId: 'host' }, validSeatCounts)).toEqual(expectedStatus);
});
