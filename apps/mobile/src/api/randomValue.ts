import { RANDOM_VALUE_BYTES } from '@card-table/protocol';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { Services } from '../services';

/** Returns 256 random bits in lowercase hexadecimal: a device id, a seed, a nonce or a move id. */
export function createRandomValue(services: Pick<Services, 'getRandomBytes'>): string {
  return bytesToHex(services.getRandomBytes(RANDOM_VALUE_BYTES));
}
