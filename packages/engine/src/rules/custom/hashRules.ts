import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Rules } from '../rules';
import type { CustomRules } from './customRules';

function sortKeys(_key: string, value: unknown): unknown {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
  const entries = Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1));
  return Object.fromEntries(entries);
}

/** Returns JSON that does not depend on the order of keys. */
export function toCanonicalJson(value: unknown): string {
  return JSON.stringify(value, sortKeys);
}

/** Returns 64 hexadecimal characters that do not depend on the order of keys. */
export function hashJson(value: unknown): string {
  return bytesToHex(sha256(utf8ToBytes(toCanonicalJson(value))));
}

export function hashRules(rules: CustomRules | Rules): string {
  return hashJson(rules);
}
