import type { Locator, Page } from 'playwright-core';

/** Within the index of a card, which the next card of the hand never covers. */
const CARD_INDEX_POSITION = { x: 16, y: 26 };
const PASSED_CARD_COUNT = 3;
const LOOK_INTERVAL_MS = 25;

/** Returns the control that a player would press next, from what the screen shows. */
async function chooseControl(page: Page): Promise<Locator> {
  const handCards = page.getByTestId(/^hand-card-/);
  const liftedCards = page.locator('[aria-selected="true"]');

  if (await page.getByText(/^Choose 3 cards for/).isVisible()) {
    const liftedCount = await handCards.and(liftedCards).count();
    if (liftedCount === PASSED_CARD_COUNT) return page.getByTestId('move-button-0');
    return handCards.and(page.locator(':not([aria-selected="true"])'));
  }
  if (await page.getByTestId('move-button-0').isVisible()) return page.getByTestId('move-button-0');
  // The first tap lifts the first playable card, and the second plays it.
  if (await page.getByText('Your turn', { exact: true }).isVisible()) {
    return handCards.and(page.locator(':not([aria-label$="cannot be played"])'));
  }
  return page.getByTestId('continue-button');
}

/** Taps the first of `controls`, if there is one. Other seats may change the table at any time. */
async function tapFirst(page: Page, controls: Locator): Promise<void> {
  const [corner] = await controls.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect()).map(({ x, y }) => ({ x, y })),
  );
  if (!corner) return;
  await page.mouse.click(corner.x + CARD_INDEX_POSITION.x, corner.y + CARD_INDEX_POSITION.y);
}

/** Plays one seat of a trick game or of Cuckoo, until End of game appears. */
export async function playByTapping(page: Page): Promise<void> {
  const endOfGame = page.getByRole('button', { name: 'Verify shuffle' });
  while (!(await endOfGame.isVisible())) {
    await tapFirst(page, await chooseControl(page));
    await page.waitForTimeout(LOOK_INTERVAL_MS);
  }
}
