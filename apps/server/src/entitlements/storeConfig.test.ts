import { parseStoreConfig } from './storeConfig';

const APPLE_VARIABLES = {
  APPLE_APP_ID: '1234567890',
  APPLE_ISSUER_ID: 'issuer',
  APPLE_KEY_ID: 'key',
  APPLE_KEY_FILE: __filename,
  APPLE_ROOT_CERT_FILES: `${__filename},${__filename}`,
};

test('no variables enable no store', () => {
  expect(parseStoreConfig({})).toEqual({ apple: undefined, google: undefined });
});

test('each of APPLE_ROOT_CERT_FILES is read', () => {
  expect(parseStoreConfig(APPLE_VARIABLES).apple.rootCertificates).toEqual([
    expect.any(Buffer),
    expect.any(Buffer),
  ]);
});

test.each([
  ['APPLE_ROOT_CERT_FILES', undefined],
  ['APPLE_KEY_FILE', `${__filename}.missing`],
  ['APPLE_ENVIRONMENTS', 'Xcode'],
  ['GOOGLE_KEY_FILE', __filename],
])('an invalid %s is refused by name', (name, value) => {
  expect(() => parseStoreConfig({ ...APPLE_VARIABLES, [name]: value })).toThrow(`"${name}"`);
});
