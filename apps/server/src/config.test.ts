import { randomBytes } from 'node:crypto';
import { parseConfig } from './config';
import { requireRandomSecret } from './configSecret';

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
  ['REDIS_URL', 'localhost:6379'],
  ['METRICS_HOST', '10.0.0.0/8'],
  ['TRUSTED_PROXIES', '10.0.0.1,proxy'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
])('%s=%s is refused in one line that names the variable', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
    new RegExp(`^Invalid environment: "${name}" .*$`),
  );
});

test('a minimum version that refuses the first app needs both store links', () => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, MIN_PROTOCOL_VERSION: '2' })).toThrow(
    '"APP_STORE_URL" is required. "PLAY_STORE_URL" is required',
  );
});

test.each(['development-only-session-secret-0000', 'a'.repeat(64), '0123456789abcdef'.repeat(4)])(
  'production refuses the signing secret %s',
  (secret) => {
    expect(() => requireRandomSecret(secret)).toThrow('"SESSION_SECRET" must be random');
  },
);

test('production accepts a random signing secret', () => {
  expect(() => requireRandomSecret(randomBytes(32).toString('hex'))).not.toThrow();
});
