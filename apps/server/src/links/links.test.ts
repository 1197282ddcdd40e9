import { ServerFixture } from '../../test/ServerFixture';
import { sendRequest } from '../../test/TestClient';

const FINGERPRINT = Array(32).fill('AB').join(':');

const server = new ServerFixture({
  variables: {
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
    APP_STORE_URL: 'https://store.example/card-table',
  },
});

async function readInvitation(displayName) {
  const host = await server.signIn({ displayName });
  const code = await host.createTable({ gameId: 'hearts' });
  const response = await fetch(`${server.url}/join/${code.toLowerCase()}`);
  return { code, page: await response.text() };
}

describe('the landing page', () => {
  test('names the host and the game', async () => {
    expect((await readInvitation('Camille')).page).toContain(
      '<h1>Camille invites you to play Hearts</h1>',
    );
  });

  test('shows the code', async () => {
    const { code, page } = await readInvitation('Camille');

    expect(page.replace(/<[^>]*>/g, '')).toContain(code);
  });

  test('links to the table in the app', async () => {
    const { code, page } = await readInvitation('Camille');

    expect(page).toContain(`href="cardtable://join/${code}"`);
  });

  test('links to the stores that are configured', async () => {
    const { page } = await readInvitation('Camille');

    expect(page.match(/App Store|Google Play/g)).toEqual(['App Store']);
  });

  test("escapes the host's name", async () => {
    const { page } = await readInvitation('"><img src=x>');

    expect(page).toContain('<h1>&quot;&gt;&lt;img src=x&gt; invites');
    expect(page).not.toContain('<img');
  });

  test('says that an unknown code is not found', async () => {
    const response = await fetch(`${server.url}/join/ZZZZZZ`);

    expect(await response.text()).toContain('<h1>Table not found</h1>');
  });

  test('has its fonts served', async () => {
    const { page } = await readInvitation('Camille');
    const [, fontPath] = /url\((.*?)\)/.exec(page);

    const response = await fetch(server.url + fontPath);

    expect(response.headers.get('Content-Type')).toBe('font/ttf');
  });
});

test('the Apple association file claims /join/*', async () => {
  const { body } = await sendRequest(`${server.url}/.well-known/apple-app-site-association`);

  expect(body).toEqual({
    applinks: {
      details: [{ appIDs: ['ABCDE12345.app.cardtable.mobile'], components: [{ '/': '/join/*' }] }],
    },
  });
});

test('the Android association file lists the certificate', async () => {
  const response = await fetch(`${server.url}/.well-known/assetlinks.json`);

  expect(await response.json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.cardtable.mobile',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});

test.each(['apple-app-site-association', 'assetlinks.json'])(
  '%s is absent until configured',
  async (fileName) => {
    await server.restart({ variables: {} });

    expect((await fetch(`${server.url}/.well-known/${fileName}`)).status).toBe(404);
  },
);
