import type { Page } from 'playwright-core';

import type { SavedMatch } from '../../apps/mobile/src/state/soloMatch';
import { SOLO_STORAGE_KEY, createStoredValue } from '../../apps/mobile/test/soloMatch';

/** A file of the app's origin, where no running app overwrites the storage. */
export const STATIC_PATH = '/metadata.json';

/** Launches the app on `saved`, as if the player had quit it there. */
export async function openSavedMatch(page: Page, saved: SavedMatch): Promise<void> {
  const entry = [SOLO_STORAGE_KEY, JSON.stringify(createStoredValue(saved))] as const;
  await page.goto(STATIC_PATH);
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), entry);
  await page.goto('/solo');
}

/** A card may lie under another, where a pointer cannot reach it, so this dispatches the click. */
export async function pressControls(page: Page, testIds: readonly string[]): Promise<void> {
  for (const testId of testIds) await page.getByTestId(testId).dispatchEvent('click');
}
