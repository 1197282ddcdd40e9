import type { CustomRules } from '@card-table/engine';
import type { CustomGameContent, Profile } from '@card-table/protocol';
import type { Page } from 'playwright-core';
import { createEmail } from '../../apps/server/test/accounts';
import {
  createDraft,
  publishGame,
  searchCommunity,
  sendDecision,
  sendReport,
  SHORT_RULES,
  signInModerator,
  submitGame,
} from '../../apps/server/test/customGames';
import { TestClient } from '../../apps/server/test/TestClient';
import { signIn } from '../harness/accountSteps';
import { createProfileStorage, pressButton } from '../harness/onlineSteps';
import type { Scene, SceneContext } from '../harness/scene';
import { ALL_VIEWPORTS } from '../harness/viewports';

const storage = createProfileStorage('Camille');
const COMMUNITY_PATH = '/catalog?segment=community';
const EMPTY_PAGE = { entries: [], nextCursor: null };
const REJECT_REASON = 'It plays almost the same as Briscola. Give it a twist of its own.';

const CAMILLE: Profile = { displayName: 'Camille', avatarId: 'fox' };
const LUCA: Profile = { displayName: 'Luca', avatarId: 'owl' };
const INES: Profile = { displayName: 'Inès', avatarId: 'panda' };
const MAXIMILIAN: Profile = { displayName: 'Maximilian Alexander', avatarId: 'lion' };

function createRules(baseGameId: string, overrides: CustomRules['overrides']): CustomRules {
  return { baseGameId, options: {}, overrides };
}

const HEARTS_CONTENT = {
  rules: createRules('hearts', { trump: 'S', copyCount: 2, targetScore: null, roundCount: 2 }),
  notes: 'Two decks, and spades are trump. The queen is suddenly very hard to get rid of.',
  tips: ['Count the high spades.', 'Pass your long suit, not your short one.'],
};
const EIGHTS_RULES = createRules('crazyEights', { dealSize: 4, targetScore: null, roundCount: 1 });

function signInGuest({ serverUrl }: SceneContext, profile?: Profile): Promise<TestClient> {
  return TestClient.signIn({ url: serverUrl }, profile);
}

/** Signs the page in as a moderator, and returns a second device of the same account. */
async function signInCamille({ page, serverUrl }: SceneContext): Promise<TestClient> {
  const email = createEmail();
  const camille = await signInModerator({ url: serverUrl }, CAMILLE, email);
  await signIn(page, serverUrl, email);
  return camille;
}

function pressTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

async function captureListStates(context: SceneContext): Promise<void> {
  const { page, capture } = context;
  const listUrl = /\/community\/games\?/;
  await page.route(listUrl, () => undefined);
  await page.goto(COMMUNITY_PATH);
  await page.getByRole('progressbar').waitFor();
  await capture('loading');
  await page.getByText('Could not load this list').waitFor();
  await capture('offline');
  await page.route(listUrl, (route) => route.fulfill({ json: EMPTY_PAGE }));
  await pressButton(page, 'Retry');
  await page.getByText('Be the first').waitFor();
  await capture('empty', ['phone', 'small', 'landscape']);
  await page.unroute(listUrl);
}

async function captureCatalog(context: SceneContext): Promise<void> {
  const { page, serverUrl, capture } = context;
  await page.getByRole('tab', { name: 'Community' }).waitFor();
  await capture('classic', ALL_VIEWPORTS);
  await captureListStates(context);

  const moderator = await signInModerator({ url: serverUrl });
  async function publishAs(
    profile: Profile,
    content: Partial<CustomGameContent>,
  ): Promise<TestClient> {
    const author = await signInGuest(context, profile);
    await publishGame(author, moderator, content);
    return author;
  }
  const longName = 'Grandmother’s Unbeatable Sunday Briscola';
  await publishAs(MAXIMILIAN, { name: longName });
  await (
    await publishAs(INES, { name: 'Lightning Eights', rules: EIGHTS_RULES })
  ).request('DELETE', '/me');
  await publishAs(INES, { name: 'Sette d’Oro', notes: 'Sevens are worth twenty. Guard them.' });
  await publishAs(LUCA, { name: 'Midnight Hearts', ...HEARTS_CONTENT });
  await page.reload();
  await page.getByText('Midnight Hearts').waitFor();
  await capture('list', ALL_VIEWPORTS);

  await pressButton(page, 'Report Midnight Hearts');
  await page.getByRole('radio', { name: 'Does not work' }).click();
  await page.getByLabel('What happened? (optional)').fill('The bots never lead spades.');
  await capture('report', ['phone', 'small', 'landscape']);
  await page.route('**/reports', (route) => route.abort(), { times: 1 });
  await pressButton(page, 'Send report');
  await page.getByText(/^No connection/).waitFor();
  await capture('report-failed');
  await pressButton(page, 'Send report');
  await page.getByText('Report sent').waitFor();
  await capture('report-sent');
  await pressButton(page, 'Done');

  await pressButton(page, 'Search community games');
  await page.getByPlaceholder('Search community games').fill('MÍDNIGHT');
  await page.getByText('Sette d’Oro').waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: 'You have reported Midnight Hearts' }).waitFor();
  await capture('search', ['phone', 'landscape']);
  await page.getByPlaceholder('Search community games').fill('chess');
  await page.getByText('No games found').waitFor();
  await capture('no-results');

  await page.route(/\/community\/games\?/, (route) => route.abort());
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('stale');

  const entries = (await searchCommunity(moderator)).slice(0, 2);
  const firstPage = { entries, nextCursor: 'unreachable' };
  await page.route(/\/community\/games\?cursor=$/, (route) => route.fulfill({ json: firstPage }));
  await page.reload();
  await page.getByText('Could not load more.').waitFor();
}

async function captureReview(context: SceneContext): Promise<void> {
  const { page, capture } = context;
  await page.getByText('For moderators only').waitFor();
  await capture('restricted');
  const camille = await signInCamille(context);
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
  await page.getByText(/^No connection/).waitFor();
  await pressButton(page, 'Approve Black Widow');
  await page.getByText('Black Widow is published').waitFor();
}

async function captureReports(context: SceneContext): Promise<void> {
  const { page, capture } = context;
  const camille = await signInCamille(context);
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
  const camille = await signInCamille(context);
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
  { name: 'community-catalog', path: '/catalog', storage, run: captureCatalog },
  { name: 'community-review', path: '/moderation', storage, run: captureReview },
  { name: 'community-reports', storage, run: captureReports },
  { name: 'community-notices', storage, run: captureNotices },
];
