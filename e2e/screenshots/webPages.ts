import {
  getJoinPath,
  LANGUAGES,
  PRIVACY_PATH,
  SUPPORT_PATH,
  TERMS_PATH,
} from '@card-table/protocol';

import { DELETION_PATH } from '../../apps/server/src/accounts/deletionPage';
import { TestClient } from '../../apps/server/test/TestClient';
import type { Scene } from '../harness/scene';

// The server renders these pages, so the `--language` option does not reach them.
export const scenes: Scene[] = LANGUAGES.map((language) => ({
  name: `web-pages-${language}`,
  viewports: ['smallTall'],
  run: async ({ page, serverUrl, capture }) => {
    const host = await TestClient.signIn({ url: serverUrl }, { displayName: 'Camille' });
    const paths = {
      invitation: getJoinPath(await host.createTable({ gameId: 'crazyEights' })),
      deletion: DELETION_PATH,
      privacy: PRIVACY_PATH,
      terms: TERMS_PATH,
    };
    for (const [pageName, path] of Object.entries(paths)) {
      await page.goto(`${serverUrl}${path}?language=${language}`);
      await capture(pageName);
    }
    await page.goto(`${serverUrl}${SUPPORT_PATH}?language=${language}`);
  },
}));
