import type { Account } from '@card-table/protocol';
import { useSnapshot } from 'valtio';
import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

const accountSchema = z.object({
  email: z.string(),
  friendCode: z.string(),
  role: z.enum(['player', 'moderator']),
});

/** The server's latest answer, so that a launch without a connection still knows the account. */
export const accountStore = createPersistedStore<{ account: Account | null }>({
  key: 'account',
  version: 1,
  schema: z.object({ account: accountSchema.nullable() }),
  initialState: { account: null },
});

export const accountState = accountStore.state;

/** Returns null for a guest. */
export function useAccount(): Account | null {
  return useSnapshot(accountState).account;
}
