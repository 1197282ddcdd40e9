// Steps that reach an online table through the app's own controls.
import type { Page } from 'playwright-core';
import type { Client, Harness } from './harness';

const PROFILES = {
  Camille: 'fox',
  Luca: 'owl',
  Inès: 'panda',
  'Maximilian Alexander': 'lion',
};

type PlayerName = keyof typeof PROFILES;

/** Returns the device storage of a player who has already chosen `displayName`. */
export function createProfileStorage(displayName: PlayerName): Record<string, unknown> {
  return { profile: { version: 1, value: { displayName, avatarId: PROFILES[displayName] } } };
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Submits the Create table form with `choices` selected, and returns the code in the lobby. */
export async function createTable(
  page: Page,
  gameId: string,
  choices: string[] = [],
): Promise<string> {
  await page.goto(`/games/${gameId}/create`);
  for (const name of choices) await page.getByRole('radio', { name, exact: true }).click();
  await pressButton(page, 'Open table');
  const codeText = await page.getByRole('img', { name: /^Table code/ }).innerText();
  return codeText.replace(/\s/g, '');
}

/** Opens the table's link on another device, and waits for its lobby. */
export async function joinByLink(
  openClient: Harness['openClient'],
  displayName: PlayerName,
  code: string,
): Promise<Client> {
  const storage = createProfileStorage(displayName);
  const client = await openClient({ path: `/join/${code}`, storage });
  await client.page.getByRole('button', { name: 'I’m ready' }).waitFor();
  return client;
}

/** Plays War on the Auto setting, up to End of game. */
export async function playWar(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Auto' }).click();
  await pressButton(page, 'See the result');
}
