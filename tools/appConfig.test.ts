import { LANGUAGES } from '@card-table/protocol';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import appConfig from '../apps/mobile/app.config';
import { readBuildSettings } from '../apps/mobile/config/buildSettings';
import { MOBILE_DIRECTORY } from './expoCli';

const RELEASE_ENVIRONMENT = {
  EAS_BUILD: 'true',
  EAS_BUILD_PLATFORM: 'android',
  EAS_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_SERVER_URL: 'https://play.example.com',
  GOOGLE_SERVICES_JSON: 'google-services.json',
};

test('a release build takes its link host from the server URL', () => {
  expect(readBuildSettings(RELEASE_ENVIRONMENT).linkHost).toBe('play.example.com');
});

test.each([
  ['EXPO_PUBLIC_SERVER_URL', undefined],
  ['EXPO_PUBLIC_SERVER_URL', 'https://cardtable.example'],
  ['EXPO_PUBLIC_SERVER_URL', 'http://play.example.com'],
  ['EAS_PROJECT_ID', undefined],
  ['GOOGLE_SERVICES_JSON', undefined],
])('a release build fails when %s is %s', (name, value) => {
  expect(() => readBuildSettings({ ...RELEASE_ENVIRONMENT, [name]: value })).toThrow(name);
});

test.each(LANGUAGES)('the camera permission has a text in %s', (language) => {
  const localePath = path.join(MOBILE_DIRECTORY, appConfig.locales[language]);

  const { ios } = JSON.parse(readFileSync(localePath, 'utf8'));

  expect(ios.NSCameraUsageDescription).toContain('QR');
});
