import { createRange, getItem } from '@card-table/engine';
import { addDays, getUtcDate, SYNC_BATCH_SIZE } from '@card-table/progression';
import {
  AVATAR_IDS,
  LEADERBOARD_PAGE_SIZE,
  type LeaderboardEntry,
  type LeaderboardResponse,
  type OwnRankResponse,
} from '@card-table/protocol';
import type { Page } from 'playwright-core';
import { createPurchaseStorage } from '../../apps/mobile/test/purchases';
import { createEmail, signInWithEmail } from '../../apps/server/test/accounts';
import { syncEvents } from '../../apps/server/test/progress';
import { grantPass } from '../../apps/server/test/purchases';
import { TestClient } from '../../apps/server/test/TestClient';
import { createTestMatch } from '../../packages/progression/test/events';
import { signIn } from '../harness/accountSteps';
import { createProfileStorage, pressButton } from '../harness/onlineSteps';
import type { Scene, SceneContext } from '../harness/scene';
import { ALL_VIEWPORTS } from '../harness/viewports';

const storage = createProfileStorage('Camille');
const NAMES = ['Luca', 'Maximilian Alexander', 'Inès', 'Giulia', 'Noé', 'Tom', 'Søren', 'Amara'];
const GAME_IDS = ['belote', 'hearts', 'belote', 'tarot', 'rummy', 'belote', 'hearts'];
/** Enough turns of the wheel to reach the end of a leaderboard's page. */
const SCROLL_COUNT = 10;
const SOLO_MATCH_COUNT = 4 * SYNC_BATCH_SIZE;

function createEntry(rank: number): LeaderboardEntry {
  const winCount = Math.ceil(200 / (1 + rank / 12));
  const player = {
    id: `player-${rank}`,
    displayName: getItem(NAMES, (rank - 1) % NAMES.length),
    avatarId: getItem(AVATAR_IDS, rank % AVATAR_IDS.length),
  };
  return { rank, player, winCount, matchCount: 2 * winCount, points: 12 * winCount };
}

/** Answers with a first page and an own rank, which real matches would take minutes to produce. */
async function serveBoard(
  { page, serverUrl }: SceneContext,
  count: number,
  ownRank: number,
): Promise<void> {
  const entry = createEntry(ownRank);
  entry.player = { ...entry.player, displayName: 'Camille', avatarId: 'fox' };
  const own: OwnRankResponse = { seasonId: '2030-1', entry };
  const firstPage: LeaderboardResponse = {
    entries: createRange(count).map((index) =>
      index + 1 === ownRank ? entry : createEntry(index + 1),
    ),
    nextOffset: count === LEADERBOARD_PAGE_SIZE ? count : null,
  };
  await page.route(`${serverUrl}/leaderboards/**`, async (route) => {
    const url = route.request().url();
    if (url.endsWith(`offset=${count}`)) return route.abort();
    return route.fulfill({
      response: await route.fetch(),
      json: url.includes('/me?') ? own : firstPage,
    });
  });
}

function selectTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

const leaderboardScene: Scene = {
  name: 'rankings-leaderboards',
  path: '/leaderboards',
  storage,
  viewports: [],
  async run(context) {
    const { page, serverUrl, capture } = context;
    await page.getByText('Take your place').waitFor();
    await capture('guest');
    await signIn(page, serverUrl);
    await page.route(`${serverUrl}/leaderboards/**`, () => undefined);
    await page.goto('/leaderboards');
    await page.getByRole('progressbar').waitFor();
    await capture('loading');
    await page.route(`${serverUrl}/leaderboards/**`, (route) => route.abort());
    await page.getByText('Could not load this list').waitFor();
    await capture('error');
    await page.unroute(`${serverUrl}/leaderboards/**`);
    await selectTab(page, 'Friends');
    await page.getByText('No points among friends yet').waitFor();
    await capture('empty');

    await serveBoard(context, 2, 2);
    await page.getByRole('radio', { name: 'Belote' }).click();
    await page.getByTestId('own-rank').waitFor();
    await capture('friends');
    await serveBoard(context, LEADERBOARD_PAGE_SIZE, 1284);
    await selectTab(page, 'Everyone');
    await page.getByRole('radio', { name: 'Season' }).click();
    await page.getByText('1,284').waitFor();
    await capture('season', ALL_VIEWPORTS);
    const retryButton = page.getByRole('button', { name: /^Could not load more/ });
    for (let scrollIndex = 0; scrollIndex < SCROLL_COUNT; scrollIndex += 1) {
      await page.getByTestId('leaderboard').hover();
      await page.mouse.wheel(0, 1000);
    }
    await retryButton.scrollIntoViewIfNeeded();
    await capture('more-failed');
    await pressButton(page, 'How points work');
    await capture('rules');
    await page.goto('/progress');
    await page.getByText('Game Center achievements').scrollIntoViewIfNeeded();
    await capture('links');
  },
};

async function reportSoloMatches(client: TestClient): Promise<void> {
  const events = createRange(SOLO_MATCH_COUNT).map((index) => {
    const dayCount = Math.round(80 * (1 - index / SOLO_MATCH_COUNT) ** 1.5) + 1;
    return createTestMatch(addDays(getUtcDate(Date.now()), -dayCount), {
      gameId: getItem(GAME_IDS, index % GAME_IDS.length),
      outcome: (index * index) % 11 < 4 ? 'win' : 'loss',
    });
  });
  while (events.length > 0) await syncEvents(client, events.splice(0, SYNC_BATCH_SIZE));
}

const statisticsScene: Scene = {
  name: 'rankings-statistics',
  path: '/statistics',
  storage,
  viewports: [],
  async run({ page, serverUrl, capture }) {
    await page.getByText('Know your game').waitFor();
    await capture('locked', ['phone', 'landscape', 'small']);
    const email = createEmail();
    const client = await signInWithEmail(await TestClient.signIn({ url: serverUrl }), email);
    await grantPass(client);
    await reportSoloMatches(client);
    await signIn(page, serverUrl, email);
    await page.goto('/statistics');
    await page.getByText('Last 12 weeks').first().waitFor();
    await page.getByRole('button', { name: /^Tarot, win rate/ }).waitFor();
    await capture('full', ALL_VIEWPORTS);
    await pressButton(page, /^Belote, win rate/);
    await capture('game');
    await pressButton(page, 'Close');

    await page.route('**/me/statistics?*', () => undefined);
    await selectTab(page, 'Solo');
    await capture('loading');
    await page.context().setOffline(true);
    await selectTab(page, 'Online');
    await page.getByText('Could not load this list').waitFor();
    await capture('offline');
    await selectTab(page, 'All');
    await page.getByText('This list may be out of date').waitFor();
    await capture('stale');
  },
};

const guestSubscriberScene: Scene = {
  name: 'rankings-statistics-guest',
  path: '/statistics',
  storage: { ...storage, ...createPurchaseStorage() },
  async run({ page, capture }) {
    await page.getByText(/No games yet|Could not load/).waitFor();
    await selectTab(page, 'Online');
    await selectTab(page, 'All');
    await page.getByText('No games yet').waitFor();
    await capture('empty');
    await selectTab(page, 'Solo');
  },
};

export const scenes: Scene[] = [leaderboardScene, statisticsScene, guestSubscriberScene];
