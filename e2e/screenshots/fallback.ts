import { getGame } from '@card-table/engine';

import { findSoloMatch } from '../../apps/mobile/test/soloMatch';
import type { Scene } from '../harness/scene';
import { openSavedMatch } from '../harness/soloSteps';

export const scenes: Scene[] = [
  {
    name: 'not-found',
    path: '/unknown',
    viewports: ['phone', 'landscape'],
    run: ({ page }) => page.getByRole('heading', { name: 'Nothing here' }).waitFor(),
  },
  {
    name: 'match-crash',
    viewports: ['phone', 'landscape'],
    run: async ({ page }) => {
      const saved = findSoloMatch(getGame('hearts'), (match) => match.seq === 1);
      // A round without zones passes the storage schema, and no bot can move in it.
      const match = { ...saved.match, round: { ...saved.match.round, zones: {} } };
      await openSavedMatch(page, { ...saved, match });
      await page.getByRole('button', { name: 'Back to the match' }).waitFor();
    },
  },
];
