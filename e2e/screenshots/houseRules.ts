import { createRange } from '@card-table/engine';
import { MAX_HOUSE_RULE_SETS_PER_GAME, type HouseRuleSet } from '@card-table/protocol';
import { randomUUID } from 'node:crypto';
import { createProfileStorage, pressButton } from '../harness/onlineSteps';
import type { Scene } from '../harness/scene';
import { STATIC_PATH } from '../harness/soloSteps';
import { ALL_VIEWPORTS } from '../harness/viewports';

const storage = createProfileStorage('Camille');

function createFullSetList(): HouseRuleSet[] {
  return createRange(MAX_HOUSE_RULE_SETS_PER_GAME).map((index) => ({
    id: randomUUID(),
    gameId: 'hearts',
    name: `Club night ${index + 1}`,
    overrides: { noPassing: true },
  }));
}

export const scenes: Scene[] = [
  {
    name: 'editor-house-rules',
    path: '/games/hearts/create',
    storage,
    run: async ({ page, capture }) => {
      for (const [rule, name] of [
        ['No passing', 'Chez Mamie'],
        ['Jack of diamonds', 'Sunday rules'],
      ]) {
        await page.getByRole('switch', { name: rule }).click();
        await pressButton(page, 'Save these rules');
        await page.getByLabel('Name', { exact: true }).fill(`${name}`);
        await capture('naming');
        await pressButton(page, 'Save');
      }
      await page.getByText('Your saved rules').scrollIntoViewIfNeeded();
      await capture('saved', ALL_VIEWPORTS);
      await pressButton(page, 'Edit Chez Mamie');
      await page.getByLabel('Name', { exact: true }).fill('sunday rules');
      await pressButton(page, 'Save');
      await capture('name-taken');
      await pressButton(page, 'Delete these rules');
      await capture('delete');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Close');
      await pressButton(page, 'Discard');
      await pressButton(page, 'Open table');
      await page.getByText(/^Sunday rules ·/).waitFor();
    },
  },
  {
    name: 'editor-set-limit',
    path: STATIC_PATH,
    storage: { ...storage, houseRuleSets: { version: 1, value: { sets: createFullSetList() } } },
    run: async ({ page }) => {
      await page.route('**/me/house-rule-sets', (route) => route.abort());
      await page.goto('/games/hearts/create');
      await page.getByText(/Delete one to save another/).scrollIntoViewIfNeeded();
    },
  },
];
