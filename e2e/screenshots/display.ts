// The table display in each kind of arrangement, at a small and a full table.
import { approveLatestDisplay } from '../../apps/server/test/gameNight';
import type { Scene } from '../harness/scene';
import { playMoves, signInDevice, startAndDeal, stayConnected } from '../harness/scriptedTable';

/** The game, its seat count, and the `seq` to capture. */
const POSITIONS: [string, number, number][] = [
  ['cribbage', 2, 5],
  ['durak', 6, 9],
  ['golf', 6, 30],
  ['president', 10, 12],
  ['rummy', 4, 40],
  ['spades', 4, 2],
  ['tarot', 5, 14],
  ['war', 2, 3],
];

function createScene([gameId, seatCount, seq]: [string, number, number]): Scene {
  return {
    name: `display-${gameId}`,
    path: '/join',
    viewports: ['tabletLandscape', 'tablet'],
    async run({ page, serverUrl }) {
      const host = await signInDevice(serverUrl, 'Camille', 'fox');
      const code = await host.createTable({ gameId, seatCount, turnTimeoutSeconds: null });
      await stayConnected(host, page);
      await page.getByRole('switch', { name: 'Use as table display' }).click();
      await page.getByRole('textbox', { name: 'Table code' }).fill(code);
      await page.getByText('Waiting for the host').waitFor();
      await approveLatestDisplay(host);
      await host.post('bots', { botLevel: 'easy' });
      await startAndDeal(host);
      await playMoves([host], seq);
      await page.getByTestId('display-table').waitFor();
    },
  };
}

export const scenes: Scene[] = POSITIONS.map(createScene);
