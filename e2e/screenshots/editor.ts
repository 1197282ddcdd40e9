import { getGame, type CustomRules } from '@card-table/engine';
import { randomUUID } from 'node:crypto';
import type { Page, Route } from 'playwright-core';
import {
  createDraftStorage,
  createTestRecordStorage,
  createUnsentDraft,
} from '../../apps/mobile/test/myGames';
import { createPurchaseStorage } from '../../apps/mobile/test/purchases';
import { createStoredValue, findSoloMatch } from '../../apps/mobile/test/soloMatch';
import { SHORT_RULES } from '../../apps/server/test/customGames';
import { createProfileStorage, pressButton } from '../harness/onlineSteps';
import type { Scene } from '../harness/scene';
import { ALL_VIEWPORTS } from '../harness/viewports';

const storage = createProfileStorage('Camille');
const DRAFT_ID = randomUUID();
const TESTED_ID = randomUUID();
const DOUBLE_HEARTS: CustomRules = {
  baseGameId: 'hearts',
  options: { noPassing: true },
  overrides: { copyCount: 2, trump: 'S', cardValues: { '7': 5 }, targetScore: 150 },
};

function showStep(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

function toggleCards(page: Page, name: string): Promise<void> {
  return page.getByRole('checkbox', { name, exact: true }).click();
}

export const scenes: Scene[] = [
  {
    name: 'editor-steps',
    path: '/editor?base=hearts',
    storage,
    run: async ({ page, capture }) => {
      await page.getByText('Build the deck').waitFor();
      await capture('1-deck', ALL_VIEWPORTS);
      await pressButton(page, 'Increase Jokers');
      await toggleCards(page, 'All 10s');
      await toggleCards(page, 'king of diamonds');
      await toggleCards(page, 'All 7s');
      await capture('1-deck-edited');
      await showStep(page, 'Points');
      await capture('2-points');
      await pressButton(page, 'All kings');
      await page.getByRole('radio', { name: '5', exact: true }).click();
      await capture('2-points-sheet');
      await pressButton(page, 'Done');
      await showStep(page, 'Order');
      await page.getByRole('radio', { name: 'Spades' }).click();
      await page.getByRole('button', { name: /^jacks, position/ }).click();
      await capture('3-order', ALL_VIEWPORTS);
      await page.getByRole('button', { name: /^aces, position/ }).click();
      await showStep(page, 'Deal');
      await capture('4-deal');
      await showStep(page, 'Win');
      await capture('5-win', ['phone', 'small']);
      await showStep(page, 'Extras');
      await capture('6-extras');
      await showStep(page, 'Name');
      await page.getByLabel('Name', { exact: true }).last().fill('Black Jack of Hearts');
      await pressButton(page, 'Add a tip');
      await capture('7-name');
      await page.getByRole('button', { name: /changes$/ }).click();
      await page.getByText('Changes from Hearts').waitFor();
    },
  },
  {
    name: 'editor-discard',
    path: '/editor?base=hearts',
    storage,
    run: async ({ page }) => {
      await pressButton(page, 'Increase Jokers');
      await pressButton(page, '1 change');
      await pressButton(page, 'Discard changes');
      await page.getByText('Discard your changes?').waitFor();
    },
  },
  {
    name: 'editor-invalid',
    path: '/editor?base=hearts&step=deal',
    storage,
    run: async ({ page, capture }) => {
      await pressButton(page, 'Increase Most players');
      await page.getByRole('switch', { name: 'Deal the whole deck' }).click();
      await page.getByLabel('Cards each', { exact: true }).fill('10');
      await pressButton(page, 'Save draft');
      await page.getByRole('alert').scrollIntoViewIfNeeded();
      await capture('deal', ['phone', 'small']);
      await showStep(page, 'Finish');
    },
  },
  {
    name: 'editor-bases',
    path: '/editor?base=tarot&step=values',
    storage: { ...storage, ...createPurchaseStorage() },
    run: async ({ page, capture }) => {
      await page.getByText('Card values').waitFor();
      await capture('tarot');
      for (const [base, step] of [
        ['briscola', 'values'],
        ['war', 'values'],
        ['golf', 'order'],
        ['cuckoo', 'win'],
        ['kems', 'deal'],
        ['scopa', 'deck'],
      ]) {
        await page.goto(`/editor?base=${base}&step=${step}`);
        await page.getByRole('button', { name: /^Sample deal/ }).waitFor();
        await capture(`${base}`);
      }
      await page.goto('/editor?base=cheat&step=deal');
      await page.getByLabel('Most players', { exact: true }).fill('9');
    },
  },
  {
    name: 'editor-unused-options',
    path: '/editor?base=hearts',
    storage,
    run: async ({ page }) => {
      await toggleCards(page, 'queen of spades');
      await showStep(page, 'Win');
      await page.getByRole('switch', { name: 'Most tricks' }).click();
      await showStep(page, 'Extras');
    },
  },
  {
    name: 'editor-locked',
    path: '/editor?base=spades',
    run: ({ page }) => page.getByText('Spades').first().waitFor(),
  },
  {
    name: 'editor-test',
    path: `/editor?id=${DRAFT_ID}&step=finish`,
    storage: {
      ...storage,
      ...createDraftStorage(
        createUnsentDraft(DRAFT_ID, { name: 'Double Trouble', rules: DOUBLE_HEARTS }),
      ),
    },
    run: async ({ page, capture }) => {
      await page.getByText('To publish it').waitFor();
      await capture('untested', ALL_VIEWPORTS);
      await pressButton(page, 'Test against bots');
      await page.waitForURL('**/test-match');
      await capture('table');
      await page.goBack();
      await page.getByRole('button', { name: 'Continue test' }).waitFor();
    },
  },
  {
    name: 'editor-test-result',
    path: '/test-match',
    storage: {
      ...storage,
      testMatch: createStoredValue(
        findSoloMatch(getGame('briscola'), ({ phase }) => phase === 'finished'),
      ),
    },
    run: ({ page }) => page.getByRole('button', { name: 'Finish the test' }).waitFor(),
  },
  {
    name: 'editor-submit',
    path: `/editor?id=${TESTED_ID}&step=finish`,
    storage: {
      ...storage,
      ...createDraftStorage(createUnsentDraft(TESTED_ID, { rules: SHORT_RULES })),
      ...createTestRecordStorage(SHORT_RULES),
    },
    run: async ({ page, capture }) => {
      await page.getByRole('button', { name: 'Test again' }).waitFor();
      await capture('ready');
      const submission = new Promise<Route>((resolve) => void page.route('**/submit', resolve));
      await pressButton(page, 'Submit for review');
      await capture('submitting');
      await (await submission).abort();
      await page.getByRole('alert').waitFor();
      await capture('offline');
      await page.unroute('**/submit');
      await pressButton(page, 'Submit for review');
      await page.getByText('In review', { exact: true }).waitFor();
    },
  },
];
