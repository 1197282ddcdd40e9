import type { Profile } from '@card-table/protocol';
import type { Page } from 'playwright-core';
import { createEmail } from '../../apps/server/test/accounts';
import {
  createDraft,
  publishGame,
  sendDecision,
  sendReport,
  SHORT_RULES,
  signInModerator,
  submitGame,
} from '../../apps/server/test/customGames';
import type { TestClient } from '../../apps/server/test/TestClient';
import { INES, LUCA, MAXIMILIAN, signIn } from '../harness/accountSteps';
import { createProfileStorage, pressButton } from '../harness/onlineSteps';
import type { Scene, SceneContext } from '../harness/scene';
import { ALL_VIEWPORTS } from '../harness/viewports';
import { EIGHTS_RULES, EMPTY_PAGE, HEARTS_CONTENT, signInGuest } from './community';

const storage = createProfileStorage('Camille');
const CAMILLE: Profile = { displayName: 'Camille', avatarId: 'fox' };
const REJECT_REASON = 'It plays almost the same as Briscola. Give it a twist of its own.';

/** Signs the page in as a moderator, and returns a second device of the same account. */
async function signInAsModerator({ page, serverUrl }: SceneContext): Promise<TestClient> {
  const email = createEmail();
  const camille = await signInModerator({ url: serverUrl }, CAMILLE, email);
  await signIn(page, serverUrl, email);
  return camille;
}

function pressTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

async function captureReview(context: SceneContext): Promise<void> {
  const { page, capture } = context;
  await page.getByText('For moderators only').waitFor();
  await capture('restricted');
  const camille = await signInAsModerator(context);
  const [luca, ines] = [await signInGuest(context, LUCA), await signInGuest(context, INES)];
  await submitGame(luca, await createDraft(luca, { name: 'Black Widow', ...HEARTS_CONTENT }));
  const withdrawn = await submitGame(
    ines,
    await createDraft(ines, { name: 'Sprint', rules: EIGHTS_RULES }),
  );
  await submitGame(
    camille,
    await createDraft(camille, { name: 'Camille’s Cut', rules: SHORT_RULES }),
  );

  await page.goto('/settings');
  await page.getByText('Review games and reports').waitFor();
  await capture('settings');
  await pressButton(page, 'Moderation');
  await page.getByText('Black Widow').waitFor();
  await capture('queue', ALL_VIEWPORTS);
  await pressButton(page, /^Camille’s Cut/);
  await page.getByText(/^This is your game/).waitFor();
  await capture('own');
  await page.goBack();
  await ines.request('DELETE', `/me/games/${withdrawn.id}`);
  await pressButton(page, /^Sprint/);
  await page.getByText('No longer in the queue').waitFor();
  await capture('gone');
  await page.goBack();

  await pressButton(page, /^Black Widow/);
  await page.getByRole('button', { name: 'Test play' }).waitFor();
  await capture('game', ALL_VIEWPORTS);
  await pressButton(page, 'Test play');
  await page.getByTestId('table').waitFor();
  await capture('test-play');
  await page.goBack();
  await pressButton(page, 'Reject Black Widow');
  await page.getByRole('radio', { name: 'Too close to the base' }).click();
  await capture('reject', ['phone', 'small', 'landscape']);
  await pressButton(page, 'Close');
  await page.route('**/approve', () => undefined, { times: 1 });
  await pressButton(page, 'Approve Black Widow');
  await capture('approving');
  // The button is enabled again when the held request times out.
  await pressButton(page, 'Approve Black Widow');
  await page.getByText('Black Widow is published').waitFor();
}

async function captureReports(context: SceneContext): Promise<void> {
  const { page, capture } = context;
  const camille = await signInAsModerator(context);
  const author = await signInGuest(context, MAXIMILIAN);
  const reporter = await signInGuest(context, INES);
  const game = await publishGame(author, camille, { name: 'Loser Pays the Rent' });
  await sendReport(reporter, game, { note: 'The name is about gambling, and my kids play here.' });
  await sendReport(camille, game, { reason: 'copyright' });
  await reporter.join(await author.createTable({ gameId: 'war' }));
  const report = {
    userId: author.user.id,
    reason: 'harassment',
    note: 'Sent the same emoji all game.',
  };
  await reporter.requestBody('POST', '/player-reports', report);

  await page.goto('/moderation');
  await pressTab(page, 'Games');
  await page.getByText('Loser Pays the Rent').waitFor();
  await capture('games', ALL_VIEWPORTS);
  await pressButton(page, /^Loser Pays the Rent/);
  await page.getByText('2 reports').waitFor();
  await capture('game');
  await page.goBack();
  await pressButton(page, 'Hide Loser Pays the Rent');
  await capture('hide-game');
  await pressButton(page, 'Hide game');
  await page.getByText('Loser Pays the Rent is hidden').waitFor();
  await pressTab(page, 'Hidden');
  await page.getByRole('button', { name: 'Restore Loser Pays the Rent' }).waitFor();
  await capture('hidden');

  await pressTab(page, 'Players');
  await page.getByText('Harassment').first().waitFor();
  await capture('players', ['phone', 'small']);
  await pressButton(page, 'Hide Maximilian Alexander');
  await capture('hide-player');
  await page.route('**/moderation/player-reports*', (route) => route.fulfill({ json: EMPTY_PAGE }));
  await pressButton(page, 'Hide name');
  await page.getByText('No reported players').waitFor();
}

async function captureNotices(context: SceneContext): Promise<void> {
  const { page, serverUrl, capture } = context;
  const camille = await signInAsModerator(context);
  const moderator = await signInModerator({ url: serverUrl });
  const hidden = await publishGame(camille, moderator, { name: 'Dash', rules: EIGHTS_RULES });
  await sendDecision(moderator, hidden, 'hide');
  await publishGame(camille, moderator, { name: 'Queen’s Revenge', ...HEARTS_CONTENT });
  const rejected = await submitGame(camille, await createDraft(camille, { name: 'Sevens Up' }));
  await sendDecision(moderator, rejected, 'reject', REJECT_REASON);
  await page.getByText('Sevens Up was not approved').waitFor();
  await capture('toast');
  await page.goto('/inbox');
  await page.getByText(REJECT_REASON).waitFor();
  await capture('inbox', ['phone', 'small']);

  await page.goto('/settings');
  await pressButton(page, 'Delete account');
  await page.getByRole('switch', { name: /^Remove my/ }).click();
  await capture('deletion', ['phone', 'small', 'landscape']);

  await moderator.join(await camille.createTable({ gameId: 'war' }));
  const report = { userId: camille.user.id, reason: 'offensiveName' };
  await moderator.requestBody('POST', '/player-reports', report);
  await camille.post('leave');
  await moderator.requestBody('POST', `/moderation/players/${camille.user.id}/hide`);
  await page.goto('/inbox');
  await page.getByText(/^A moderator agreed/).waitFor();
}

export const scenes: Scene[] = [
  { name: 'community-review', path: '/moderation', storage, run: captureReview },
  { name: 'community-reports', storage, run: captureReports },
  { name: 'community-notices', storage, run: captureNotices },
];
