import { normalizeGameText, normalizeSearchText, validateGameText } from './customGameText';

const VALID_TEXT = { name: 'Lucky Sevens', notes: '', tips: [] };

test.each([
  [{ name: '七並べ' }, []],
  [{ name: '𝒜'.repeat(40) }, []],
  [{ name: ' a\u200B\u200B ' }, [{ field: 'name', problem: 'tooShort', limit: 3 }]],
  [{ name: '♠♠♠' }, [{ field: 'name', problem: 'noLetter' }]],
  [{ notes: 'x'.repeat(501) }, [{ field: 'notes', problem: 'tooLong', limit: 500 }]],
  [{ tips: Array(6).fill('Tip') }, [{ field: 'tips', problem: 'tooMany', limit: 5 }]],
  [{ tips: ['x'.repeat(161)] }, [{ field: 'tips', problem: 'tooLong', limit: 160 }]],
])('validates the text of case %#', (changes, expectedErrors) => {
  expect(validateGameText({ ...VALID_TEXT, ...changes })).toEqual(expectedErrors);
});

test('keeps line breaks in the notes only', () => {
  const text = { name: 'Two\nlines', notes: 'One \r\n\r\n\r\n Two', tips: ['A\nB'] };

  expect(normalizeGameText(text)).toEqual({
    name: 'Two lines',
    notes: 'One\n\nTwo',
    tips: ['A B'],
  });
});

test('search text keeps only lowercase letters and digits', () => {
  expect(normalizeSearchText('L’Été 100%_Ｘ')).toBe('lete100x');
});
