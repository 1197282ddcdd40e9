import type { Page } from 'playwright-core';
import {
  createIncorrectCode,
  listDeliveries,
  readEmailedCode,
} from '../../apps/server/test/accounts';
import { signIn, submitEmail } from '../harness/accountSteps';
import { createProfileStorage, createTable, pressButton } from '../harness/onlineSteps';
import type { Scene } from '../harness/scene';
import { ALL_VIEWPORTS } from '../harness/viewports';

const storage = createProfileStorage('Camille');

async function refuseRequests(
  page: Page,
  url: string,
  status: number,
  error: object,
): Promise<void> {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(url, (route) => route.fulfill({ status, headers, json: { error } }));
}

export const scenes: Scene[] = [
  {
    name: 'account-sign-in',
    path: '/sign-in',
    storage,
    viewports: ['phone', 'landscape', 'small'],
    run: async ({ page, capture }) => {
      const emailField = page.getByLabel('Email', { exact: true });
      await emailField.waitFor();
      await capture('empty', ALL_VIEWPORTS);

      await emailField.fill('camille@example');
      await pressButton(page, 'Email me a code');
      await capture('invalid');

      await emailField.fill('camille@example.com');
      const error = { code: 'rateLimited', params: { retryAfterSeconds: 720 } };
      await refuseRequests(page, '**/auth/code', 429, error);
      await pressButton(page, 'Email me a code');
      await page.getByText('Too many attempts').waitFor();
      await capture('rate-limited');

      await page.route('**/auth/code', () => undefined);
      await pressButton(page, 'Email me a code');
      await capture('submitting');
      await page.getByText('Sign-in unavailable').waitFor();
    },
  },
  {
    name: 'account-at-table',
    storage,
    run: async ({ page, serverUrl, capture }) => {
      await createTable(page, 'hearts');
      await pressButton(page, 'Table settings');
      await capture('lobby-menu');
      await pressButton(page, 'Sign in');

      const code = await submitEmail(page, serverUrl, 'camille.moreau@example.com');
      const codeField = page.getByLabel('Sign-in code');
      await codeField.fill('482');
      await capture('code', ALL_VIEWPORTS);
      await codeField.fill('');
      await codeField.fill(createIncorrectCode(code));
      await page.getByText('That code is not right').waitFor();
      await capture('code-incorrect', ['phone', 'landscape', 'small']);

      await codeField.fill(code);
      await page.getByText(/^Signed in as/).waitFor();
    },
  },
  {
    name: 'account-in-match',
    storage,
    run: async ({ page, serverUrl, openClient, capture }) => {
      const email = 'ines@example.com';
      const otherDevice = await openClient({ storage: createProfileStorage('Inès') });
      await signIn(otherDevice.page, serverUrl, email);
      await createTable(page, 'war', ['Off']);
      await pressButton(page, 'Fill with bots');
      await pressButton(page, 'Add bots');
      await pressButton(page, 'Start game');
      await pressButton(page, 'Menu');
      await capture('menu');

      await pressButton(page, 'Sign in');
      await page.getByLabel('Sign-in code').fill(await submitEmail(page, serverUrl, email));
      await page.getByText('Signed in as Inès').waitFor();
      await page.getByText('No connection').waitFor({ state: 'hidden' });
      await page.getByTestId('table').waitFor();
    },
  },
  {
    name: 'account-settings',
    path: '/settings',
    storage,
    run: async ({ page, serverUrl, capture }) => {
      await page.getByRole('button', { name: 'Sign in' }).waitFor();
      await capture('guest', ['phone', 'landscape']);
      await signIn(page, serverUrl, 'camille.moreau-delacroix@mail.example.com');
      await page.goto('/settings');
      await page.getByRole('button', { name: 'Sign out' }).waitFor();
      await capture('signed-in', ALL_VIEWPORTS);

      await pressButton(page, 'Sign out');
      await capture('sign-out');
      await pressButton(page, 'Cancel');

      await refuseRequests(page, '**/me', 500, { code: 'internalError' });
      await page.getByRole('switch', { name: 'Four-colour deck' }).click();
      await page.getByRole('button', { name: 'Retry' }).waitFor();
      await capture('write-refused');
      await page.unroute('**/me');

      await pressButton(page, 'Delete account');
      await capture('delete', ['phone', 'landscape']);
      await pressButton(page, 'Delete for good');
      await page.getByText('Your account has been deleted.').waitFor();
    },
  },
  {
    name: 'account-web',
    run: async ({ page, serverUrl, capture }) => {
      const email = 'luca@example.com';
      await signIn(page, serverUrl, email);
      const [delivery] = await listDeliveries(serverUrl, email);
      await page.goto('about:blank');
      await page.setContent(delivery?.html ?? '');
      await capture('email');

      await page.goto(`${serverUrl}/account/delete`);
      await capture('deletion', ['phone', 'small']);
      await page.getByRole('textbox').fill(email);
      await pressButton(page, 'Email me a code');
      const codeField = page.getByLabel('Six-digit code');
      await codeField.waitFor();
      const code = await readEmailedCode(serverUrl, email);
      await codeField.fill(createIncorrectCode(code));
      await pressButton(page, 'Delete for good');
      await page.getByRole('alert').waitFor();
      await capture('deletion-code');

      await codeField.fill(code);
      await pressButton(page, 'Delete for good');
      await page.getByText('Account deleted').waitFor();
    },
  },
];
