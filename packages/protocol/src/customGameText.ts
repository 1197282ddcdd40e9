// Every length counts Unicode code points, as PostgreSQL's `char_length` does.
const GAME_NAME_MIN_LENGTH = 3;
export const GAME_NAME_MAX_LENGTH = 40;
export const GAME_NOTES_MAX_LENGTH = 500;
export const GAME_TIP_MAX_LENGTH = 160;
export const MAX_GAME_TIP_COUNT = 5;

export interface GameText {
  name: string;
  /** What the author tells the players. It may have line breaks. */
  notes: string;
  tips: string[];
}

interface GameTextError {
  field: keyof GameText;
  problem: 'tooShort' | 'tooLong' | 'tooMany' | 'noLetter';
  /** The bound that the field breaks. */
  limit?: number;
}

// Control characters but the line feed, unpaired surrogates, zero-width spaces and bidirectional
// overrides. Joiners stay, since Persian and emoji sequences need them.
const INVISIBLE_CHARACTERS = /(?!\n)[\p{Cc}\p{Cs}\u200B\u202A-\u202E\u2066-\u2069]/gu;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Drops invisible characters and repeated spaces, and keeps at most one blank line in a row. */
export function normalizeParagraphs(input: string): string {
  return input
    .replace(/\t/g, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

function normalizeLine(input: string): string {
  return normalizeParagraphs(input).replace(/\n+/g, ' ');
}

/** Returns the text in its stored form, without blank tips. */
export function normalizeGameText({ name, notes, tips }: GameText): GameText {
  return {
    name: normalizeLine(name),
    notes: normalizeParagraphs(notes),
    tips: tips.map(normalizeLine).filter((tip) => tip !== ''),
  };
}

function validateName(name: string): GameTextError | null {
  const field = 'name';
  const length = countCodePoints(name);
  if (length < GAME_NAME_MIN_LENGTH) {
    return { field, problem: 'tooShort', limit: GAME_NAME_MIN_LENGTH };
  }
  if (length > GAME_NAME_MAX_LENGTH) {
    return { field, problem: 'tooLong', limit: GAME_NAME_MAX_LENGTH };
  }
  return LETTER_OR_DIGIT.test(name) ? null : { field, problem: 'noLetter' };
}

function validateNotes(notes: string): GameTextError | null {
  if (countCodePoints(notes) <= GAME_NOTES_MAX_LENGTH) return null;
  return { field: 'notes', problem: 'tooLong', limit: GAME_NOTES_MAX_LENGTH };
}

function validateTips(tips: string[]): GameTextError | null {
  const field = 'tips';
  if (tips.length > MAX_GAME_TIP_COUNT) {
    return { field, problem: 'tooMany', limit: MAX_GAME_TIP_COUNT };
  }
  if (tips.every((tip) => countCodePoints(tip) <= GAME_TIP_MAX_LENGTH)) return null;
  return { field, problem: 'tooLong', limit: GAME_TIP_MAX_LENGTH };
}

/** Lists the rules that `text` breaks once normalized, at most one for each field. */
export function validateGameText(text: GameText): GameTextError[] {
  const { name, notes, tips } = normalizeGameText(text);
  const errors = [validateName(name), validateNotes(notes), validateTips(tips)];
  return errors.filter((error) => error !== null);
}

/** Drops case, accents and everything but letters and digits. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns null for a query of symbols alone, which matches no name. */
export function parseSearchQuery(query: string): string | null {
  const searchText = normalizeSearchText(query);
  return searchText === '' && query.trim() !== '' ? null : searchText;
}
