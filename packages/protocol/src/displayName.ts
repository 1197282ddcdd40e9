/** Both lengths count Unicode code points, as PostgreSQL's `char_length` does. */
export const DISPLAY_NAME_MIN_LENGTH = 3;
export const DISPLAY_NAME_MAX_LENGTH = 20;

type DisplayNameErrorCode = 'nameTooShort' | 'nameTooLong' | 'nameInvalid';

// Control characters, unpaired surrogates, zero-width spaces and bidirectional overrides.
// Joiners stay allowed, since Persian and emoji sequences need them.
const FORBIDDEN_CHARACTER = /[\p{Cc}\p{Cs}\u200B\u202A-\u202E\u2066-\u2069]/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

export function normalizeDisplayName(input: string): string {
  return input.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns the rule that `input` breaks once normalized, or null when it is valid. */
export function validateName(
  input: string,
  limits: { min: number; max: number },
): DisplayNameErrorCode | null {
  const name = normalizeDisplayName(input);
  const length = Array.from(name).length;
  if (length < limits.min) return 'nameTooShort';
  if (length > limits.max) return 'nameTooLong';
  if (FORBIDDEN_CHARACTER.test(name)) return 'nameInvalid';
  if (!LETTER_OR_DIGIT.test(name)) return 'nameInvalid';
  return null;
}

export function validateDisplayName(input: string): DisplayNameErrorCode | null {
  return validateName(input, { min: DISPLAY_NAME_MIN_LENGTH, max: DISPLAY_NAME_MAX_LENGTH });
}
