import { createCustomRules, type CustomRules } from '@card-table/engine';
import { HIDING_REPORTER_COUNT } from '@card-table/protocol';
import { randomUUID } from 'node:crypto';
import { createDraftStorage, createUnsentDraft } from '../../apps/mobile/test/myGames';
import { createEmail, signInWithEmail } from '../../apps/server/test/accounts';
import {
  createDraft,
  editGame,
  publishGame,
  sendDecision,
  sendReport,
  SHORT_RULES,
  signInModerator,
  submitGame,
} from '../../apps/server/test/customGames';
import { TestClient } from '../../apps/server/test/TestClient';
import { LUCA, signIn } from '../harness/accountSteps';
import { createProfileStorage, pressButton } from '../harness/onlineSteps';
import type { Scene } from '../harness/scene';
import { STATIC_PATH } from '../harness/soloSteps';
import { ALL_VIEWPORTS } from '../harness/viewports';

const storage = createProfileStorage('Camille');
const UNSUPPORTED_ID = randomUUID();
const SHORT_HEARTS: CustomRules = {
  baseGameId: 'hearts',
  options: {},
  overrides: { copyCount: 2, trump: 'S', cardValues: { '7': 5 }, roundCount: 2 },
};
const SHORT_EIGHTS: CustomRules = {
  baseGameId: 'crazyEights',
  options: {},
  overrides: { firstToEmptyHand: true },
};

export const scenes: Scene[] = [
  {
    name: 'my-games-empty',
    storage,
    run: async ({ page, capture }) => {
      await page.route('**/me/games', () => undefined);
      await page.goto('/my-games');
      await page.getByRole('progressbar').waitFor();
      await capture('loading');
      await page.getByText('Your games could not be loaded').waitFor();
      await capture('offline');
      await page.unroute('**/me/games');
      await page.reload();
      await page.getByText('Invent your own game').waitFor();
      await capture('none');
      await pressButton(page, 'New game');
      await page.getByText('Start from a game').waitFor();
    },
  },
  {
    name: 'my-games-list',
    run: async ({ page, serverUrl, capture }) => {
      const [server, email] = [{ url: serverUrl }, createEmail()];
      const guest = await TestClient.signIn(server, { displayName: 'Camille', avatarId: 'fox' });
      const [author, moderator] = [
        await signInWithEmail(guest, email),
        await signInModerator(server),
      ];
      await createDraft(author, { name: 'Grandma’s Very Long Sunday Night Special' });
      await publishGame(author, moderator, { name: 'Lucky Sevens' });
      const rejected = await createDraft(author, { name: 'Eights Sprint', rules: SHORT_EIGHTS });
      const reason = 'The name is already taken by a published game. Please pick another.';
      await sendDecision(moderator, await submitGame(author, rejected), 'reject', reason);
      const live = await publishGame(author, moderator, { name: 'Trouble', rules: SHORT_HEARTS });
      await submitGame(author, await editGame(author, live, { name: 'Double Trouble' }));
      const reported = await publishGame(author, moderator, { name: 'Rude Awakening' });
      for (let count = 0; count < HIDING_REPORTER_COUNT; count += 1) {
        await sendReport(await signInWithEmail(await TestClient.signIn(server)), reported);
      }
      await signIn(page, serverUrl, email);
      await page.goto('/my-games');
      await page.getByText('Double Trouble').waitFor();
      await capture('statuses', ALL_VIEWPORTS);
      await pressButton(page, 'Withdraw Double Trouble');
      await capture('withdraw');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Delete Lucky Sevens');
      await capture('delete');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Edit Eights Sprint');
      await page.getByText('Build the deck').waitFor();
      await capture('edit-rejected');
      await page.goto(`/custom/${live.id}`);
      await page.getByText('By you').waitFor();
    },
  },
  {
    name: 'my-games-unsent',
    storage: {
      ...storage,
      ...createDraftStorage(createUnsentDraft(randomUUID(), { rules: SHORT_RULES }), {
        ...createUnsentDraft(randomUUID(), { name: 'Double Trouble', rules: SHORT_HEARTS }),
        refusal: { code: 'draftConflict', params: {} },
      }),
    },
    path: STATIC_PATH,
    run: async ({ page }) => {
      await page.route('**/me/games', (route) => route.abort());
      await page.goto('/my-games');
      await page.getByText('It syncs when you are online').waitFor();
    },
  },
  {
    name: 'my-games-refused',
    storage: {
      ...storage,
      ...createDraftStorage({
        ...createUnsentDraft(randomUUID(), { rules: SHORT_RULES }),
        refusal: { code: 'gameLimitReached', params: {} },
      }),
    },
    path: '/my-games',
    run: ({ page }) => page.getByText('Saved on this device only').waitFor(),
  },
  {
    name: 'my-games-unsupported',
    storage: {
      ...storage,
      ...createDraftStorage(
        createUnsentDraft(UNSUPPORTED_ID, { rules: createCustomRules('bridge') }),
      ),
    },
    path: STATIC_PATH,
    run: async ({ page }) => {
      await page.route('**/me/games', (route) => route.abort());
      await page.goto(`/custom/${UNSUPPORTED_ID}`);
      await page.getByText('This game needs a newer app').waitFor();
    },
  },
  {
    name: 'my-games-community-page',
    storage,
    run: async ({ page, serverUrl, capture }) => {
      const server = { url: serverUrl };
      const author = await TestClient.signIn(server, LUCA);
      const { id } = await publishGame(author, await signInModerator(server), {
        name: 'Spades Are Trouble',
        notes: 'Two decks, spades are trumps, and every seven stings. Best with five.',
        tips: ['Get rid of your high spades early.'],
        rules: SHORT_HEARTS,
      });
      await page.route('**/community/games/*', () => undefined);
      await page.goto(`/custom/${id}`);
      await page.getByRole('progressbar').waitFor();
      await capture('loading');
      await page.getByText('This game could not be loaded').waitFor();
      await capture('offline');
      await page.unroute('**/community/games/*');
      await page.reload();
      await page.getByText('By Luca').waitFor();
      await capture('overview', ALL_VIEWPORTS);
      await page.getByRole('tab', { name: 'Rules' }).click();
      await capture('rules');
      await page.getByRole('tab', { name: 'Tips' }).click();
      await capture('tips');
      await page.goto(`/custom/${randomUUID()}`);
      await page.getByText('no longer available').waitFor();
    },
  },
  {
    name: 'my-games-host',
    path: '/my-games',
    storage: {
      ...storage,
      ...createDraftStorage(
        createUnsentDraft(randomUUID(), { name: 'Double Trouble', rules: SHORT_HEARTS }),
      ),
    },
    run: async ({ page, capture }) => {
      await pressButton(page, 'Double Trouble, Draft');
      await pressButton(page, 'Create table');
      await capture('setup');
      await pressButton(page, 'Open table');
      await page.getByRole('button', { name: 'Share link' }).waitFor();
    },
  },
];
