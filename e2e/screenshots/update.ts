import type { Scene } from '../harness/scene';

const REFUSAL = {
  status: 426,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: {
    error: {
      code: 'updateRequired',
      params: {
        appStoreUrl: 'https://cardtable.example/app-store',
        playStoreUrl: 'https://cardtable.example/play-store',
      },
    },
  },
};

export const scenes: Scene[] = [
  {
    name: 'update-required',
    viewports: ['phone', 'landscape'],
    run: async ({ page, serverUrl, capture }) => {
      await page.route(`${serverUrl}/auth/guest`, (route) => route.fulfill(REFUSAL));
      await page.reload();
      await page.getByText('Update the app').waitFor();
      await capture('home', ['phone', 'small', 'tablet']);

      await page.goto('/quick-match/search');
      await page.getByRole('heading', { name: 'Update the app' }).waitFor();
    },
  },
];
