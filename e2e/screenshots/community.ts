import type { CustomRules } from '@card-table/engine';
import type { CustomGameContent, Profile } from '@card-table/protocol';
import { publishGame, searchCommunity, signInModerator } from '../../apps/server/test/customGames';
import { TestClient } from '../../apps/server/test/TestClient';
import { INES, LUCA, MAXIMILIAN } from '../harness/accountSteps';
import { createProfileStorage, pressButton } from '../harness/onlineSteps';
import type { Scene, SceneContext } from '../harness/scene';
import { ALL_VIEWPORTS } from '../harness/viewports';

const storage = createProfileStorage('Camille');
const COMMUNITY_PATH = '/catalog?segment=community';
export const EMPTY_PAGE = { entries: [], nextCursor: null };

function createRules(baseGameId: string, overrides: CustomRules['overrides']): CustomRules {
  return { baseGameId, options: {}, overrides };
}

export const HEARTS_CONTENT = {
  rules: createRules('hearts', { trump: 'S', copyCount: 2, targetScore: null, roundCount: 2 }),
  notes: 'Two decks, and spades are trump. The queen is suddenly very hard to get rid of.',
  tips: ['Count the high spades.', 'Pass your long suit, not your short one.'],
};
export const EIGHTS_RULES = createRules('crazyEights', {
  dealSize: 4,
  targetScore: null,
  roundCount: 1,
});

export function signInGuest({ serverUrl }: SceneContext, profile?: Profile): Promise<TestClient> {
  return TestClient.signIn({ url: serverUrl }, profile);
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
  await page.reload();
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

export const scenes: Scene[] = [
  { name: 'community-catalog', path: '/catalog', storage, run: captureCatalog },
];
