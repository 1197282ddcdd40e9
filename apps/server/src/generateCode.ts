import { pickRandomItem } from '@card-table/engine';
import { TABLE_CODE_ALPHABET } from '@card-table/protocol';
import { randomInt } from 'node:crypto';
import { containsProfanity } from './users/wordFilter';

/** Returns a random table code or friend code that passes the word filter. */
export function generateCode(length: number): string {
  const alphabet = Array.from(TABLE_CODE_ALPHABET);
  const pickCharacter = (): string => pickRandomItem(alphabet, { nextIndex: randomInt });
  const code = Array.from({ length }, pickCharacter).join('');
  return containsProfanity(code) ? generateCode(length) : code;
}
