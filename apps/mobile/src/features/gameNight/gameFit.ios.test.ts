import { repeatItem } from '@card-table/engine';

import { getGameFit } from './gameFit';

test.each([
  [4, 0, [3, 4, 5], { kind: 'fits' }],
  [3, 0, [2], { kind: 'tooManyPlayers', count: 3, max: 2 }],
  [5, 0, [4, 6, 8], { kind: 'needsPlayers', count: 1 }],
  [3, 1, [4], { kind: 'fits' }],
  [4, 2, [3, 4, 5], { kind: 'leavesWaiting', count: 1 }],
])(
  '%i seated and %i connected waiting players, with seat counts %j, give %j',
  (seatedCount, waitingCount, seatCounts, expectedFit) => {
    const table = {
      seats: [...repeatItem({ player: {} }, seatedCount), { player: null, botLevel: 'easy' }],
      waitingPlayers: [...repeatItem({ isConnected: true }, waitingCount), { isConnected: false }],
    };

    expect(getGameFit(table, seatCounts)).toEqual(expectedFit);
  },
);
