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

async function readInvitation(displayName, query = '') {
  const host = await server.signIn({ displayName });
  const code = await host.createTable({ gameId: 'hearts' });
  const response = await fetch(`${server.url}/join/${code.toLowerCase()}${query}`);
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

describe('the language of a page', () => {
  async function readPage(path, acceptLanguage = 'en') {
    const headers = { 'Accept-Language': acceptLanguage };
    return (await fetch(server.url + path, { headers })).text();
  }

  test.each([
    ['/join/ZZZZZZ', 'de-CH', 'Tisch nicht gefunden'],
    ['/account/delete', 'fr', 'Supprimer votre compte'],
    ['/privacy', 'ca, en;q=0.5, es;q=0.8', 'Política de privacidad'],
    ['/terms', 'it-IT, en;q=0.9', 'Termini d’uso'],
    ['/support', 'ja', 'Help and contact'],
  ])('%s follows Accept-Language "%s"', async (path, acceptLanguage, expectedTitle) => {
    expect(await readPage(path, acceptLanguage)).toContain(`<h1>${expectedTitle}</h1>`);
  });

  test('the query parameter overrides Accept-Language', async () => {
    expect(await readPage('/terms?language=de', 'fr')).toContain('<html lang="de">');
  });

  test('an unsupported query parameter is ignored', async () => {
    expect(await readPage('/terms?language=ja', 'fr')).toContain('<html lang="fr">');
  });

  test('the deletion form passes it to the next step', async () => {
    const page = await readPage('/account/delete?language=es');

    expect(page).toContain('action="/account/delete?language=es"');
  });

  test('an invitation names the game in it', async () => {
    const { page } = await readInvitation('Camille', '?language=es');

    expect(page).toContain('<h1>Camille te invita a jugar: Corazones</h1>');
  });

  test('a cache is told that it depends on Accept-Language', async () => {
    const { headers } = await fetch(`${server.url}/privacy`);

    expect(headers.get('Vary')).toContain('Accept-Language');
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
