import { NO_ENTITLEMENTS, type Entitlements } from '@card-table/protocol';
import { deepClone } from 'valtio/utils';
import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

/** The server's latest answer, which stays in force without a connection or a store. */
export const entitlementsStore = createPersistedStore<Entitlements>({
  key: 'entitlements',
  version: 1,
  schema: z.object({
    gameIds: z.array(z.string()),
    pass: z.object({ expiresAt: z.number(), willRenew: z.boolean() }).nullable(),
  }),
  initialState: NO_ENTITLEMENTS,
});

export const entitlementsState = entitlementsStore.state;

export function setEntitlements(entitlements: Entitlements): void {
  // valtio writes through to the objects it is given.
  Object.assign(entitlementsState, deepClone(entitlements));
}
