import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

export const writeSchema = z.object({
  id: z.int(),
  method: z.enum(['POST', 'PATCH', 'DELETE']),
  path: z.string(),
  body: z.record(z.string(), z.unknown()),
});

export type QueuedWrite = z.infer<typeof writeSchema>;

/** The requests that the server has yet to accept, oldest first. */
export const writeQueueStore = createPersistedStore({
  key: 'writeQueue',
  version: 1,
  schema: z.object({ writes: z.array(writeSchema), lastWriteId: z.int() }),
  initialState: { writes: [], lastWriteId: 0 },
});

export const writeQueue = writeQueueStore.state;

/** `request` must be idempotent, since it is sent again when its reply is lost. */
export function enqueueWrite(request: Omit<QueuedWrite, 'id'>): void {
  writeQueue.lastWriteId += 1;
  writeQueue.writes.push({ ...request, id: writeQueue.lastWriteId });
}

export function enqueueUserChange(body: QueuedWrite['body']): void {
  enqueueWrite({ method: 'PATCH', path: '/me', body });
}

export function isWriteQueued(writeId: number): boolean {
  return writeQueue.writes.some((write) => write.id === writeId);
}

export function removeWrite(writeId: number): void {
  writeQueue.writes = writeQueue.writes.filter((write) => write.id !== writeId);
}
