export const TABLE_CODE_LENGTH = 6;
/** A to Z and 2 to 9, without the look-alikes 0, O, 1 and I. */
export const TABLE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export const APP_SCHEME = 'cardtable';

const TABLE_CODE = new RegExp(`^[${TABLE_CODE_ALPHABET}]{${TABLE_CODE_LENGTH}}$`);
const JOIN_LINK = /\/join\/([a-z0-9]+)/i;
export const CODE_SEPARATORS = /[\s\u2010-\u2015-]/g;
const NON_ALPHANUMERIC = /[^A-Za-z0-9]+/g;

export function getJoinPath(code: string): string {
  return `/join/${code}`;
}

function isTableCode(text: string): boolean {
  return TABLE_CODE.test(text);
}

/** Ordinary words such as "Hearts" fit the alphabet, so a code needs a digit or all capitals. */
function findCodeInMessage(message: string): string | null {
  const words = message.split(NON_ALPHANUMERIC).filter((word) => isTableCode(word.toUpperCase()));
  const code = words.find((word) => /\d/.test(word)) ?? words.find(isTableCode);
  return code?.toUpperCase() ?? null;
}

/** Extracts the code from typed text, a join link or a share message. Null when there is none. */
export function parseTableCode(input: string): string | null {
  const linkCode = JOIN_LINK.exec(input)?.[1];
  const code = (linkCode ?? input).replace(CODE_SEPARATORS, '').toUpperCase();
  return isTableCode(code) ? code : findCodeInMessage(input);
}

/** Returns what the code field shows for `input`: a whole code, or the characters typed so far. */
export function normalizeTableCodeInput(input: string): string {
  const characters = input.replace(NON_ALPHANUMERIC, '').toUpperCase();
  return parseTableCode(input) ?? characters.slice(0, TABLE_CODE_LENGTH);
}
