import type { Page } from 'playwright-core';
import type { FakeStoreBehavior } from '../../apps/mobile/dev/fakePurchases';
import { createPurchaseStorage } from '../../apps/mobile/test/purchases';
import { pressButton } from '../harness/onlineSteps';
import type { Scene } from '../harness/scene';
import { ALL_VIEWPORTS } from '../harness/viewports';

const BUY = 'Buy for $1.99';
const SUBSCRIBE = 'Subscribe for $3.99 a month';

const NOTICE_TITLES = [
  ['pending', 'Waiting for approval'],
  ['cancelled', 'Purchase cancelled'],
  ['failed', 'The purchase failed'],
] as const;

function setStoreBehavior(page: Page, value: FakeStoreBehavior): Promise<void> {
  const text = JSON.stringify({ version: 1, value });
  return page.evaluate((stored) => localStorage.setItem('fakeStoreBehavior', stored), text);
}

function waitForText(page: Page, text: string): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'shop-store',
    path: '/shop',
    async run({ page, serverUrl, capture }) {
      await waitForText(page, SUBSCRIBE);
      await capture('top', ALL_VIEWPORTS);
      await page.getByText('Golf').evaluate((title) => title.scrollIntoView({ block: 'end' }));
      await capture('games');
      await pressButton(page, 'Restore purchases');
      await waitForText(page, 'nothing to restore');
      await capture('nothing-restored');

      const storesUrl = `${serverUrl}/entitlements/stores`;
      await page.route(storesUrl, () => undefined);
      await page.reload();
      await waitForText(page, 'Loading prices');
      await capture('loading');
      await page.route(storesUrl, (route) => route.abort());
      await page.reload();
      await waitForText(page, 'No connection');
      await capture('offline');
      await page.unrouteAll({ behavior: 'ignoreErrors' });

      await pressButton(page, 'Retry');
      await setStoreBehavior(page, 'pending');
      await pressButton(page, SUBSCRIBE);
      await waitForText(page, 'Waiting for approval');
      await capture('pending');
      await setStoreBehavior(page, 'purchased');
      await pressButton(page, SUBSCRIBE);
      await waitForText(page, 'Manage subscription');
      await capture('subscribed');
      await pressButton(page, /^Coinche/);
      await waitForText(page, 'Play Coinche');
      await capture('included');
      await page.goto('/shop/pass');
      await waitForText(page, 'Manage subscription');
    },
  },
  {
    name: 'shop-down',
    path: '/shop',
    storage: createPurchaseStorage(['coinche']),
    async run({ page, capture }) {
      await waitForText(page, SUBSCRIBE);
      await page.waitForFunction(() => localStorage.getItem('fakeTransactions')?.includes('true'));
      await setStoreBehavior(page, 'down');
      await page.reload();
      await waitForText(page, 'The store is unavailable');
      await capture('store');
      await pressButton(page, /^Coinche/);
      await waitForText(page, 'Play Coinche');
      await capture('owned');
      await page.goto('/shop/spades');
      await waitForText(page, 'The store is unavailable');
    },
  },
  {
    name: 'shop-game',
    path: '/games/scopa',
    async run({ page, serverUrl, capture }) {
      await waitForText(page, 'Locked');
      await capture('locked');
      await pressButton(page, 'Create table');
      await waitForText(page, BUY);
      await capture('offer', ALL_VIEWPORTS);
      await page.getByRole('radio', { name: 'Card Table Pass' }).click();
      await capture('offer-pass');
      await page.getByRole('radio', { name: 'Scopa only' }).click();
      for (const [behavior, title] of NOTICE_TITLES) {
        await setStoreBehavior(page, behavior);
        await pressButton(page, BUY);
        await waitForText(page, title);
        await capture(
          behavior,
          behavior === 'failed' ? ['phone', 'small', 'landscape'] : ['phone'],
        );
      }

      await setStoreBehavior(page, 'purchased');
      await page.route(`${serverUrl}/entitlements/verify`, () => undefined);
      await pressButton(page, BUY);
      await capture('submitting');
      await waitForText(page, 'Paid, but not unlocked yet');
      await capture('unconfirmed');
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.reload();
      await waitForText(page, 'Play Scopa');
    },
  },
  {
    name: 'shop-pass',
    path: '/games/cheat/create',
    viewports: ALL_VIEWPORTS,
    async run({ page, capture }) {
      await page.getByRole('radio', { name: '8 players' }).click();
      await capture('seat-cap');
      await pressButton(page, /need the pass/);
      await waitForText(page, SUBSCRIBE);
    },
  },
  {
    name: 'shop-legal',
    async run({ page, serverUrl, capture }) {
      await page.goto(`${serverUrl}/terms`);
      await capture('terms');
      await page.goto(`${serverUrl}/privacy`);
    },
  },
];
