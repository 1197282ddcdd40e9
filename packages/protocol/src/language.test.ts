import { findLanguage } from './language';

test('ignores the region of a language tag', () => {
  expect(findLanguage(['de-CH'])).toBe('de');
});

test('skips an unsupported language for the next preferred one', () => {
  expect(findLanguage(['ca-ES', 'es-ES', 'en-US'])).toBe('es');
});

test('falls back to English', () => {
  expect(findLanguage(['ja-JP'])).toBe('en');
});
