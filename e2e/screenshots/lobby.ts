import { createProfileStorage, createTable, joinByLink, pressButton } from '../harness/onlineSteps';
import type { Scene } from '../harness/scene';
import { ALL_VIEWPORTS } from '../harness/viewports';

const storage = createProfileStorage('Camille');

export const scenes: Scene[] = [
  {
    name: 'lobby-host',
    storage,
    run: async ({ page, openClient, capture }) => {
      const code = await createTable(page, 'hearts');
      await capture('alone');

      const luca = await joinByLink(openClient, 'Luca', code);
      await pressButton(luca.page, 'I’m ready');
      await joinByLink(openClient, 'Inès', code);
      await page.getByText('3 of 4 seats').waitFor();
      await capture('three-players', ALL_VIEWPORTS);

      await pressButton(page, 'Fill with bots');
      await capture('bot-offer');
      await pressButton(page, 'Add bots');
      await pressButton(page, 'Options for Bot Dot · Easy');
      await capture('bot-seat', ['phone', 'landscape']);
      await pressButton(page, 'Close');

      await pressButton(page, 'Options for Inès');
      await pressButton(page, 'Remove from table');
      await capture('remove-player');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Close');

      await pressButton(page, 'Table settings');
      await capture('settings');
      await pressButton(page, 'Close');

      await pressButton(page, 'Leave table');
      await capture('leave');
      await pressButton(page, 'Stay');
    },
  },
  {
    name: 'lobby-teams',
    storage,
    run: async ({ page, capture }) => {
      await createTable(page, 'kems', ['6 players']);
      for (const occupiedCount of [2, 3, 4, 5]) {
        await page.getByRole('button', { name: 'Add bot' }).first().click();
        await page.getByText(`${occupiedCount} of 6 seats`).waitFor();
      }
      await capture('five-of-six');
      await pressButton(page, 'Start game');
      await page.getByText('Start with bots?').waitFor();
    },
  },
  {
    name: 'lobby-guest',
    storage: createProfileStorage('Maximilian Alexander'),
    run: async ({ page, openClient, capture }) => {
      const host = await openClient({ storage });
      const code = await createTable(host.page, 'hearts', ['5 players']);
      await page.goto(`/join/${code}`);
      await page.getByText('2 of 5 seats').waitFor();
      await capture('not-ready', ['phone', 'small']);

      await pressButton(page, 'I’m ready');
      await page.context().setOffline(true);
      await page.getByText('No connection').waitFor();
      await capture('offline', ['phone', 'landscape']);
      await page.context().setOffline(false);
      await page.getByText('No connection').waitFor({ state: 'hidden' });
      await capture('ready');

      await pressButton(host.page, 'Options for Maximilian Alexander');
      await pressButton(host.page, 'Remove from table');
      await pressButton(host.page, 'Remove');
      await page.getByText('You were removed').waitFor();
    },
  },
  {
    name: 'lobby-unavailable',
    storage,
    run: async ({ page, serverUrl, capture }) => {
      await createTable(page, 'war');
      const tableUrl = page.url();

      // A request that is never answered holds the screen in its loading state.
      await page.route(`${serverUrl}/tables/*/state`, () => undefined);
      await page.reload();
      await page.getByText('Opening the table').waitFor();
      await capture('loading');

      await page.route(`${serverUrl}/**`, (route) => route.abort());
      await page.reload();
      await page.getByText('No connection').waitFor();
      await capture('offline', ['phone', 'landscape']);

      await page.unrouteAll();
      await pressButton(page, 'Leave table');
      const leaveResponse = page.waitForResponse(/\/leave$/);
      await pressButton(page, 'Leave');
      await leaveResponse;
      await page.goto(tableUrl);
      await page.getByText('This table has closed').waitFor();
    },
  },
];
