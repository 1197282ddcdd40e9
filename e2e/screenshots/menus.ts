import { GAMES } from '@card-table/engine';
import { createPurchaseStorage } from '../../apps/mobile/test/purchases';
import { pressButton } from '../harness/onlineSteps';
import type { Scene } from '../harness/scene';
import { ALL_VIEWPORTS } from '../harness/viewports';

const storage = { profile: { version: 1, value: { displayName: 'Camille', avatarId: 'fox' } } };

export const scenes: Scene[] = [
  {
    name: 'menu-home',
    storage,
    viewports: ALL_VIEWPORTS,
    run: ({ page }) => page.getByText('Deal your friends in').waitFor(),
  },
  {
    name: 'menu-solo-picker',
    storage,
    run: async ({ page }) => {
      await page.getByRole('button', { name: 'Solo' }).click();
      await page.getByText('Play against bots').waitFor();
    },
  },
  {
    name: 'menu-profile',
    storage,
    run: async ({ page, capture }) => {
      await page.getByRole('button', { name: 'edit profile' }).click();
      await page.getByText('Name and avatar').waitFor();
      await capture('open', ALL_VIEWPORTS);
      await page.getByRole('textbox', { name: 'Name' }).fill('C');
      await page.getByRole('button', { name: 'Save' }).click();
      await capture('invalid');
      await page.getByRole('button', { name: 'Close' }).click();
      await page.getByText('Discard your changes?').waitFor();
    },
  },
  {
    name: 'menu-catalog',
    path: '/catalog',
    run: async ({ page, capture }) => {
      await page.getByRole('button', { name: /^Hearts/ }).waitFor();
      await capture('all', ALL_VIEWPORTS);
      await page.getByRole('button', { name: 'Search games' }).click();
      await page.getByRole('textbox').fill('Chess');
      await page.getByText('No games found').waitFor();
    },
  },
  {
    name: 'menu-game',
    path: '/games/hearts',
    run: async ({ page, capture }) => {
      await page.getByText('The app handles').waitFor();
      await capture('overview', ALL_VIEWPORTS);
      await page.getByRole('tab', { name: 'Rules' }).click();
      await capture('rules');
      await page.getByRole('tab', { name: 'Tips' }).click();
    },
  },
  {
    name: 'menu-create-table',
    path: '/games/hearts/create',
    storage,
    viewports: ALL_VIEWPORTS,
    run: async ({ page }) => {
      await page.getByRole('radio', { name: 'Omnibus' }).click();
      await page.getByText('Players', { exact: true }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'setup-forms',
    storage: { ...storage, ...createPurchaseStorage() },
    run: async ({ page, capture }) => {
      for (const { id } of GAMES) {
        await page.goto(`/games/${id}/create`);
        await page.getByRole('button', { name: 'Open table' }).waitFor();
        await capture(id, ['smallTall']);
      }
    },
  },
  {
    name: 'menu-saved-rules',
    path: '/games/hearts/create',
    storage,
    run: async ({ page, capture }) => {
      await page.getByRole('radio', { name: 'Omnibus' }).click();
      await pressButton(page, 'Save these rules');
      await pressButton(page, 'Save');
      await capture('unnamed');
      await page.getByRole('textbox', { name: 'Name' }).fill('Sunday rules');
      await pressButton(page, 'Save');
      await page.getByText('Your saved rules').scrollIntoViewIfNeeded();
      await capture('list');
      await pressButton(page, 'Edit Sunday rules');
    },
  },
  {
    name: 'menu-solo-setup',
    path: '/games/war/solo',
    storage,
    run: async ({ page, capture }) => {
      await page.getByRole('button', { name: 'Deal the cards' }).waitFor();
      await capture('form', ['phone', 'small']);
      await page.getByRole('button', { name: 'Deal the cards' }).click();
      await page.waitForURL('/solo');
      await page.goto('/games/hearts/solo');
      await page.getByRole('button', { name: 'Deal the cards' }).click();
      await page.getByText('Start a new match?').waitFor();
      await capture('replace');
      await page.getByRole('button', { name: 'Cancel' }).click();
      await page.getByRole('button', { name: 'Back' }).click();
      await page.getByText('Continue War').waitFor();
    },
  },
  {
    name: 'menu-settings',
    path: '/settings',
    storage,
    viewports: ALL_VIEWPORTS,
    run: async ({ page, capture }) => {
      await pressButton(page, 'Language');
      await capture('language');
      await pressButton(page, 'Close');
      await page.getByRole('switch', { name: 'Four-colour deck' }).click();
    },
  },
  {
    name: 'menu-about',
    path: '/about',
    viewports: ['phone', 'landscape'],
    run: ({ page }) => page.getByText('Credits').waitFor(),
  },
  {
    name: 'menu-not-found',
    path: '/games/chess',
    run: ({ page }) => page.getByText('Nothing here').waitFor(),
  },
];
