import type { Scene } from '../harness/scene';

export const scenes: Scene[] = [
  {
    name: 'not-found',
    path: '/unknown',
    viewports: ['phone', 'landscape'],
    run: ({ page }) => page.getByRole('heading', { name: 'Nothing here' }).waitFor(),
  },
];
