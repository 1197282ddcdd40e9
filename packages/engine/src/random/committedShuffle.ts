// The committed shuffle. docs/fair-play.md specifies it, with test vectors.
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { UINT32_RANGE, type Random } from './random';

/** The size of a seed and of a nonce. Both are written as lowercase hexadecimal. */
export const SEED_BYTE_COUNT = 32;

const WORD_BYTE_COUNT = 4;

/** Returns the commitment that is published before the deal: SHA-256 of the seed's bytes. */
export function hashSeed(seed: string): string {
  return bytesToHex(sha256(hexToBytes(seed)));
}

/** Derives the key of a match's streams. `nonces` is indexed by seat; null means none was sent. */
export function deriveShuffleKey(seed: string, nonces: readonly (string | null)[]): string {
  const message = nonces.map((nonce) => nonce ?? '').join(',');
  return bytesToHex(hmac(sha256, hexToBytes(seed), utf8ToBytes(message)));
}

/** Creates the HMAC-SHA-256 counter-mode stream named `streamId`. */
export function createShuffleStream(shuffleKey: string, streamId: string): Random {
  const keyedHmac = hmac.create(sha256, hexToBytes(shuffleKey));
  let blockIndex = 0;
  let block: DataView = new DataView(new ArrayBuffer(0));
  let byteOffset = 0;

  function readWord(): number {
    if (byteOffset === block.byteLength) {
      const message = utf8ToBytes(`${streamId}:${blockIndex}`);
      const digest = keyedHmac.clone().update(message).digest();
      block = new DataView(digest.buffer, digest.byteOffset, digest.byteLength);
      blockIndex += 1;
      byteOffset = 0;
    }
    const word = block.getUint32(byteOffset);
    byteOffset += WORD_BYTE_COUNT;
    return word;
  }

  return {
    nextIndex(bound: number): number {
      // Words from the last, incomplete multiple of `bound` would bias the low indexes.
      const limit = UINT32_RANGE - (UINT32_RANGE % bound);
      let word = readWord();
      while (word >= limit) word = readWord();
      return word % bound;
    },
  };
}
