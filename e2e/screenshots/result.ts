import { getGame, type Match, type OptionSelection } from '@card-table/engine';
import type { Page } from 'playwright-core';
import { z } from 'zod';
import type { SavedMatch } from '../../apps/mobile/src/state/soloMatch';
import { findSoloMatch } from '../../apps/mobile/test/soloMatch';
import {
  createProfileStorage,
  createTable,
  joinByLink,
  playWar,
  pressButton,
} from '../harness/onlineSteps';
import type { Scene } from '../harness/scene';
import { openSavedMatch } from '../harness/soloSteps';
import { ALL_VIEWPORTS } from '../harness/viewports';

const storage = createProfileStorage('Camille');
const OTHER_SEED = 'ab'.repeat(32);

const frameSchema = z.object({ type: z.string(), table: z.looseObject({}).optional() });

const isFinished = (match: Match): boolean => match.phase === 'finished';

/** Simulates matches until one has `winningSideIndexes`, where side 0 is the player's. */
function findResult(
  gameId: string,
  winningSideIndexes: number[],
  setup: { seatCount?: number; options?: OptionSelection } = {},
): SavedMatch {
  for (let seedNumber = 1; ; seedNumber += 1) {
    const saved = findSoloMatch(getGame(gameId), isFinished, { ...setup, seedNumber });
    if (saved.match.winningSideIndexes.join() === winningSideIndexes.join()) return saved;
  }
}

async function openResult(page: Page, saved: SavedMatch): Promise<void> {
  await openSavedMatch(page, saved);
  await page.getByRole('button', { name: 'Rematch' }).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'result-solo',
    storage,
    run: async ({ page, capture }) => {
      await openResult(page, findResult('hearts', [0], { options: { matchLength: 50 } }));
      await page.waitForFunction('document.getAnimations().length === 0');
      await capture('win', ALL_VIEWPORTS);
      await openResult(page, findResult('hearts', [2], { seatCount: 5 }));
      await capture('loss');
      await openResult(page, findResult('spades', [0]));
      await capture('team-win');
      await openResult(page, findResult('president', [3], { seatCount: 10 }));
      await capture('ten-seats', ['phone', 'small']);
      await openResult(page, findResult('war', [0, 1], { options: { matchLength: 10 } }));
    },
  },
  {
    name: 'verify-solo',
    storage,
    run: async ({ page, capture }) => {
      const saved = findResult('hearts', [0], { options: { matchLength: 50 } });
      await openResult(page, saved);
      await pressButton(page, 'Verify shuffle');
      await page.getByText('The shuffle was fair').waitFor();
      await capture('passed', ALL_VIEWPORTS);
      await page.getByText('Share these values').scrollIntoViewIfNeeded();
      await capture('values');

      const config = { ...saved.match.config, seed: OTHER_SEED };
      await openResult(page, { ...saved, match: { ...saved.match, config } });
      await pressButton(page, 'Verify shuffle');
      await page.getByText('The shuffle does not match').waitFor();
    },
  },
  {
    name: 'result-online',
    storage,
    run: async ({ page, openClient, serverUrl, capture }) => {
      const code = await createTable(page, 'war', ['10 battles']);
      const luca = await joinByLink(openClient, 'Luca', code);
      // Without this phone's nonce, the deal waits, and the shuffle is only partly verified.
      await page.route(`${serverUrl}/tables/*/nonce`, (route) => route.abort());
      await pressButton(page, 'Start game');
      await page.getByText('Shuffling').waitFor();
      await capture('shuffling');

      await Promise.all([playWar(page), playWar(luca.page)]);
      await pressButton(luca.page, 'Rematch');
      await page.getByText('Luca wants a rematch').waitFor();
      await capture('rematch-request', ['phone', 'landscape']);

      await page.route(`${serverUrl}/matches/*`, (route) => route.abort());
      await pressButton(page, 'Verify shuffle');
      await page.getByText('The seed could not be loaded').waitFor();
      await capture('verify-offline');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
      await page.unroute(`${serverUrl}/matches/*`);
      await pressButton(page, 'Retry');
      await page.getByText('Partly verified').waitFor();
      await capture('verify-partly');
      await pressButton(page, 'Close');

      await page.context().setOffline(true);
      await page.getByText('No connection').waitFor();
    },
  },
  {
    name: 'result-abandoned',
    storage,
    run: async ({ page, openClient }) => {
      // A table closes after 30 idle minutes, so this scene turns an emoji into that event.
      let latestTable: object = {};
      await page.routeWebSocket(/\/live$/, (socket) => {
        socket.connectToServer().onMessage((frame) => {
          const { type, table } = frameSchema.parse(JSON.parse(frame.toString()));
          latestTable = table ?? latestTable;
          const closure = { type: 'seat-update', table: { ...latestTable, status: 'closed' } };
          socket.send(type === 'emoji' ? JSON.stringify(closure) : frame);
        });
      });
      const code = await createTable(page, 'war');
      await joinByLink(openClient, 'Luca', code);
      await pressButton(page, 'Start game');
      await pressButton(page, 'Send an emoji');
      await pressButton(page, 'Applause');
      await page.getByText('Match abandoned').waitFor();
    },
  },
];
