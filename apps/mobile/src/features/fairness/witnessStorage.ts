import type { ShuffleWitness } from '@card-table/engine';
import { z } from 'zod';

import { createStorageItem, type KeyValueStorage, type StorageItem } from '../../services';

export const MAX_STORED_WITNESS_COUNT = 10;

const sightingSchema = z.object({
  seq: z.int(),
  zoneId: z.string(),
  index: z.int(),
  card: z.string(),
});

export const shuffleWitnessSchema: z.ZodType<ShuffleWitness> = z.object({
  seatIndex: z.int(),
  seedHash: z.string(),
  nonce: z.string().nullable(),
  deals: z.array(
    z.object({
      dealIndex: z.int(),
      roundIndex: z.int(),
      sightings: z.array(sightingSchema).min(1),
    }),
  ),
});

/** The ids of the matches that have a witness, oldest first. */
const matchIdsItem = createStorageItem({
  key: 'shuffleWitnessIds',
  version: 1,
  schema: z.array(z.string()),
});

function getWitnessItem(matchId: string): StorageItem<ShuffleWitness> {
  const key = `shuffleWitness.${matchId}`;
  return createStorageItem({ key, version: 1, schema: shuffleWitnessSchema });
}

export function readWitness(
  storage: KeyValueStorage,
  matchId: string,
): Promise<ShuffleWitness | null> {
  return getWitnessItem(matchId).read(storage);
}

/** Stores `witness`, and removes the oldest one beyond `MAX_STORED_WITNESS_COUNT`. */
export async function writeWitness(
  storage: KeyValueStorage,
  matchId: string,
  witness: ShuffleWitness,
): Promise<void> {
  const storedIds = (await matchIdsItem.read(storage)) ?? [];
  if (!storedIds.includes(matchId)) {
    const matchIds = [...storedIds, matchId];
    const expiredIds = matchIds.slice(0, -MAX_STORED_WITNESS_COUNT);
    await Promise.all(expiredIds.map((expiredId) => getWitnessItem(expiredId).remove(storage)));
    await matchIdsItem.write(storage, matchIds.slice(-MAX_STORED_WITNESS_COUNT));
  }
  await getWitnessItem(matchId).write(storage, witness);
}
