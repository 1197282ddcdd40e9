import { FRIEND_CODE_LENGTH } from './account';
import { CODE_SEPARATORS, TABLE_CODE_ALPHABET } from './tableCode';

const GROUP_LENGTH = FRIEND_CODE_LENGTH / 2;
const GROUP = `[${TABLE_CODE_ALPHABET}]{${GROUP_LENGTH}}`;
const FRIEND_CODE = new RegExp(`^${GROUP}${GROUP}$`);
const CODE_IN_MESSAGE = new RegExp(`\\b${GROUP}[\\u2010-\\u2015-]?${GROUP}\\b`, 'gi');

/** Returns the form that players read and share, such as "K7QM-2XPA". */
export function formatFriendCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}

/** Ordinary words such as "requests" fit the alphabet, so a code needs a digit or all capitals. */
function findCodeInMessage(message: string): string | undefined {
  const words: string[] = message.match(CODE_IN_MESSAGE) ?? [];
  return words.filter((word) => /\d/.test(word) || word === word.toUpperCase()).pop();
}

/** Extracts the code from typed text or a share message. Null when there is none. */
export function parseFriendCode(input: string): string | null {
  const candidates = [input, findCodeInMessage(input) ?? ''];
  const codes = candidates.map((text) => text.replace(CODE_SEPARATORS, '').toUpperCase());
  return codes.find((code) => FRIEND_CODE.test(code)) ?? null;
}
