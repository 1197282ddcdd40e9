import { createProfileStorage, createTable, joinByLink, pressButton } from '../harness/onlineSteps';
import type { Scene } from '../harness/scene';
import { ALL_VIEWPORTS } from '../harness/viewports';

export const scenes: Scene[] = [
  {
    name: 'join',
    path: '/join',
    viewports: ALL_VIEWPORTS,
    run: ({ page }) => page.getByLabel('Table code').fill('k7q'),
  },
  {
    name: 'join-error',
    storage: createProfileStorage('Inès'),
    path: '/join',
    run: async ({ page, openClient, capture }) => {
      const codeField = page.getByLabel('Table code');
      await codeField.fill('K7QM2X');
      await page.getByText('Table not found').waitFor();
      await capture('not-found', ['phone', 'landscape', 'small']);

      const host = await openClient({ storage: createProfileStorage('Camille') });
      const code = await createTable(host.page, 'war');
      const luca = await joinByLink(openClient, 'Luca', code);
      await codeField.fill(code);
      await page.getByText('This table is full').waitFor();
      await capture('full');

      await pressButton(luca.page, 'Leave table');
      await pressButton(luca.page, 'Leave');
      await host.page.getByText('1 of 2 seats').waitFor();
      await pressButton(page, 'Join table');
      await pressButton(host.page, 'Options for Inès');
      await pressButton(host.page, 'Remove from table');
      await pressButton(host.page, 'Remove');
      await page.getByText('You were removed').waitFor();
      await page.goto(`/join/${code}`);
      await page.getByText('unless its host lets you in').waitFor();
      await capture('removed');

      const json = { error: { code: 'rateLimited', params: {} } };
      const headers = { 'Access-Control-Allow-Origin': '*' };
      await page.route('**/tables/join', (route) => route.fulfill({ status: 429, headers, json }));
      await pressButton(page, 'Join table');
      await page.getByText('Too many attempts').waitFor();
      await capture('rate-limited');

      await page.context().setOffline(true);
      await pressButton(page, 'Join table');
      await page.getByText('No connection').waitFor();
    },
  },
  {
    name: 'join-camera-denied',
    path: '/join',
    viewports: ['phone', 'small'],
    run: async ({ page }) => {
      await page.context().grantPermissions([]);
      await pressButton(page, 'Scan QR code');
      await page.getByText('Camera access is off').waitFor();
    },
  },
  {
    name: 'join-scanner',
    path: '/join',
    viewports: ['phone', 'landscape'],
    run: async ({ page }) => {
      await page.context().grantPermissions(['camera']);
      // Without a BarcodeDetector, expo-camera would download its decoder from a CDN.
      await page.evaluate('globalThis.BarcodeDetector = class { async detect() { return []; } }');
      await pressButton(page, 'Scan QR code');
      await page.getByText('Pinch to zoom').waitFor();
    },
  },
];
