// Steps that sign in through the app's own controls, with the code from the SMTP delivery.
import type { Profile } from '@card-table/protocol';
import type { Page } from 'playwright-core';
import { createEmail, readEmailedCode, signInWithEmail } from '../../apps/server/test/accounts';
import { TestClient } from '../../apps/server/test/TestClient';
import { pressButton } from './onlineSteps';
import type { SceneContext } from './scene';

const CAMILLE: Profile = { displayName: 'Camille', avatarId: 'fox' };
export const LUCA: Profile = { displayName: 'Luca', avatarId: 'owl' };
export const INES: Profile = { displayName: 'Inès', avatarId: 'panda' };
export const MAXIMILIAN: Profile = { displayName: 'Maximilian Alexander', avatarId: 'lion' };

export async function createAccount(
  url: string,
  profile: Profile,
  email?: string,
): Promise<TestClient> {
  return signInWithEmail(await TestClient.signIn({ url }, profile), email);
}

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

/** Signs the page in, and returns a second device of the same account. */
export async function signInCamille({ page, serverUrl }: SceneContext): Promise<TestClient> {
  const email = createEmail();
  const camille = await createAccount(serverUrl, CAMILLE, email);
  await signIn(page, serverUrl, email);
  return camille;
}
