import type { Move, SeatView } from '@card-table/engine';
import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

const MAX_QUEUED_SEARCHES_PER_THREAD = 4;
const THREAD_IDLE_TIMEOUT_MS = 60_000;

interface SearchRequest {
  gameId: string;
  view: SeatView;
  botSeed: number;
}

export interface WorkerTask extends SearchRequest {
  playoutBudgetScale: number;
}

/** Runs Hard searches off the event loop. */
export interface BotPool {
  isSaturated(): boolean;
  searchMove(request: SearchRequest): Promise<Move>;
  close(): Promise<void>;
}

/** `workerPath` names a file that Node can load and that has the exports of botWorker.ts. */
export function createBotPool(
  workerPath: string,
  playoutBudgetScale: number,
  coreCount = availableParallelism(),
): BotPool {
  // One core stays free for the event loop.
  const maxThreads = Math.max(1, coreCount - 1);
  const pool = new Piscina<WorkerTask, Move>({
    filename: workerPath,
    name: 'searchMove',
    minThreads: 0,
    maxThreads,
    idleTimeout: THREAD_IDLE_TIMEOUT_MS,
  });
  return {
    isSaturated: () => pool.queueSize >= maxThreads * MAX_QUEUED_SEARCHES_PER_THREAD,
    searchMove: (request) => pool.run({ ...request, playoutBudgetScale }),
    close: () => pool.destroy(),
  };
}
