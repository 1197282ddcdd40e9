import { EMOJI_IDS, ERROR_STATUSES } from '@card-table/protocol';
import type { TestClient } from '../../apps/server/test/TestClient';

export const DEFAULT_EMOJIS_PER_MINUTE = 20;

/** Sends one emoji more than the limit through each of `clients`. */
export async function countAcceptedEmojis(clients: TestClient[]): Promise<number> {
  const requests = clients.flatMap((client) =>
    Array.from({ length: DEFAULT_EMOJIS_PER_MINUTE + 1 }, () =>
      client.post('emojis', { emojiId: EMOJI_IDS[0] }),
    ),
  );
  const responses = await Promise.all(requests);
  return responses.filter(({ status }) => status !== ERROR_STATUSES.rateLimited).length;
}
