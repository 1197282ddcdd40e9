import { createRange } from '@card-table/engine';
import {
  applyEvent,
  getCosmetic,
  OFFLINE_MATCH_LIMIT,
  type ActivityEvent,
} from '@card-table/progression';
import type { Page } from 'playwright-core';
import { findAlmostWonMatch } from '../../apps/mobile/test/almostWonMatch';
import { createProgressStorage } from '../../apps/mobile/test/progressStorage';
import {
  applyEvents,
  createHistory,
  createTestMatch,
} from '../../packages/progression/test/events';
import { signIn } from '../harness/accountSteps';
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

/** Its daily challenge is the moon shot. */
const FRIDAY = '2030-01-11';
const READY_CHEST = 'Daily chest, ready to open';
const SETTLE_MS = 2000;

const HISTORY: ActivityEvent[] = [
  ...createHistory('2030-01-10', 10, 3),
  createTestMatch(FRIDAY, { gameId: 'crazyEights', outcome: 'win', tally: { goOuts: 3 } }),
  createTestMatch(FRIDAY, { gameId: 'tarot', tally: { tricks: 31, petits: 1 } }),
];

/** Returns a history after which Friday's chest holds a cosmetic. */
function findCosmeticHistory(): ActivityEvent[] {
  for (let dayCount = 1; ; dayCount += 1) {
    const history = createHistory('2030-01-10', dayCount, 0);
    const { result } = applyEvent(applyEvents(history), { kind: 'chestOpened', date: FRIDAY });
    if (
      result.isApplied &&
      result.reward.cosmeticIds.some((id) => getCosmetic(id).source.kind === 'chest')
    )
      return history;
  }
}

function createStorage(events: ActivityEvent[]): Record<string, unknown> {
  return { ...createProfileStorage('Camille'), ...createProgressStorage(events) };
}

async function openOnFriday(page: Page, path: string): Promise<void> {
  await page.clock.setSystemTime(`${FRIDAY}T14:48:00`);
  await page.goto(path);
  await page.getByText('This week’s quests').waitFor();
}

async function winSoloMatch(page: Page): Promise<void> {
  await page.clock.setSystemTime(`${FRIDAY}T14:48:00`);
  await openSavedMatch(page, findAlmostWonMatch(50));
  await pressButton(page, 'See the result');
  await page.waitForTimeout(SETTLE_MS);
}

export const scenes: Scene[] = [
  {
    name: 'progress-home',
    storage: createStorage(HISTORY),
    paceScale: 1,
    run: async ({ page, capture }) => {
      await openOnFriday(page, '/');
      await capture('ready', ALL_VIEWPORTS);
      await pressButton(page, READY_CHEST);
      await page.waitForTimeout(SETTLE_MS);
      await capture('chest-open', ALL_VIEWPORTS);
      await pressButton(page, 'Collect');
      await capture('chest-countdown');
      await page
        .getByRole('button', { name: /^Claim/ })
        .first()
        .click();
      await page.waitForTimeout(SETTLE_MS);
    },
  },
  {
    name: 'progress-chest-cosmetic',
    storage: createStorage(findCosmeticHistory()),
    run: async ({ page, capture }) => {
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await openOnFriday(page, '/');
      await pressButton(page, READY_CHEST);
      await capture('found', ['phone', 'small', 'landscape']);
      await pressButton(page, /^New (mat|card)/);
      await capture('sheet');
      await pressButton(page, 'Equip');
    },
  },
  {
    name: 'progress-quest-complete',
    storage: createStorage(createRange(8).map(() => createTestMatch(FRIDAY))),
    run: async ({ page }) => {
      await openOnFriday(page, '/');
      await pressButton(page, /^Claim/);
      await page.waitForTimeout(SETTLE_MS);
    },
  },
  {
    name: 'progress-tab',
    storage: createStorage([
      ...HISTORY,
      createTestMatch(FRIDAY, { gameId: 'hearts', tally: { moonShots: 1 } }),
    ]),
    run: async ({ page, capture }) => {
      await openOnFriday(page, '/progress');
      await capture('top', ALL_VIEWPORTS);
      await page.getByText('Keep your progress').scrollIntoViewIfNeeded();
      await capture('quests');
      await page
        .getByText('Badges', { exact: true })
        .evaluate((element) => element.scrollIntoView());
      await capture('badges', ['phone', 'small']);
      await pressButton(page, 'Moon shot, earned');
      await capture('badge-earned');
      await pressButton(page, 'Close');
      await pressButton(page, /^Champion/);
    },
  },
  {
    name: 'progress-account',
    storage: createProfileStorage('Camille'),
    run: async ({ page, serverUrl, capture }) => {
      await page.goto('/progress');
      await page.getByText('Keep your progress').scrollIntoViewIfNeeded();
      await capture('guest');

      const syncUrl = `${serverUrl}/me/progress`;
      await page.route(syncUrl, () => undefined);
      await signIn(page, serverUrl);
      await page.goto('/progress');
      await page.getByLabel('Loading').waitFor();
      await capture('skeleton');
      await page.route(syncUrl, (route) => route.abort());
      await page.reload();
      await page.getByText(/^No connection/).waitFor();
      await capture('offline');
      await page.route(syncUrl, (route) =>
        route.fulfill({ status: 500, json: { error: { code: 'internalError', params: {} } } }),
      );
      await page.getByText(/could not be synced/).waitFor();
    },
  },
  {
    name: 'progress-result-solo',
    storage: createStorage([]),
    run: async ({ page, capture }) => {
      await winSoloMatch(page);
      await capture('top', ALL_VIEWPORTS);
      // Rotating back remounts the tile, and `hover` retries on a detached element.
      await page.getByText('rounds won').hover();
    },
  },
  {
    name: 'progress-result-limit',
    storage: createStorage(createRange(OFFLINE_MATCH_LIMIT).map(() => createTestMatch(FRIDAY))),
    run: ({ page }) => winSoloMatch(page),
  },
  {
    name: 'progress-result-online',
    storage: createProfileStorage('Camille'),
    run: async ({ page, openClient, serverUrl, capture }) => {
      await signIn(page, serverUrl);
      const code = await createTable(page, 'war', ['10 battles']);
      const luca = await joinByLink(openClient, 'Luca', code);
      const rewardUrl = `${serverUrl}/matches/*/reward`;
      await page.route(rewardUrl, (route) => route.abort());
      await pressButton(page, 'Start game');
      await Promise.all([playWar(page), playWar(luca.page)]);
      await page.getByText('XP on its way').waitFor();
      await capture('offline');
      await page.unroute(rewardUrl);
      await page.getByText('Dealt in').waitFor();
    },
  },
];
