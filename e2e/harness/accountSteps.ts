// Steps that sign in through the app's own controls, with the code from the SMTP delivery.
import type { Page } from 'playwright-core';
import { createEmail, readEmailedCode } from '../../apps/server/test/accounts';
import { pressButton } from './onlineSteps';

/** Submits `email` on the open Sign in screen, and returns the code that it receives. */
export async function submitEmail(page: Page, serverUrl: string, email: string): Promise<string> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await pressButton(page, 'Email me a code');
  await page.getByLabel('Sign-in code').waitFor();
  return readEmailedCode(serverUrl, email);
}

/** Ends on Home, by default in a new account. */
export async function signIn(page: Page, serverUrl: string, email = createEmail()): Promise<void> {
  await page.goto('/sign-in');
  const code = await submitEmail(page, serverUrl, email);
  await page.getByLabel('Sign-in code').fill(code);
  await page.getByText(/^Signed in as/).waitFor();
}
