import type { Page } from 'playwright-core';

/** Within the index of a card, which the next card of the hand never covers. */
export const CARD_INDEX_POSITION = { x: 16, y: 26 };

export async function tapControl(page: Page, testId: string): Promise<void> {
  const position = testId.startsWith('hand-card-') ? CARD_INDEX_POSITION : undefined;
  await page.getByTestId(testId).click({ position });
}
