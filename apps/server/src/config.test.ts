import { parseConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/card_table',
  SESSION_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://cardtable.example',
  SMTP_URL: 'smtps://mail.cardtable.example',
};

test('the port defaults to 3000', () => {
  expect(parseConfig(REQUIRED_VARIABLES).port).toBe(3000);
});

test('an empty variable counts as unset', () => {
  expect(
    parseConfig({ ...REQUIRED_VARIABLES, APPLE_TEAM_ID: '' }).appLinks.appleTeamId,
  ).toBeUndefined();
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'localhost'],
  ['SESSION_SECRET', 'secret'],
  ['PUBLIC_URL', 'cardtable.example'],
  ['SMTP_URL', undefined],
  ['SMTP_URL', 'mail.cardtable.example'],
  ['PORT', 'http'],
  ['TRUSTED_PROXIES', '10.0.0.1,proxy'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
])('%s=%s is refused in one line that names the variable', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
    new RegExp(`^Invalid environment: "${name}" .*$`),
  );
});
