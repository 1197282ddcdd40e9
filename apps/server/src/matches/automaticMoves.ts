import {
  chooseBotMove,
  createSeatView,
  finishSearch,
  getGame,
  PASS_MOVE,
  playMove,
  UINT32_RANGE,
  type AutomaticMove,
  type Move,
} from '@card-table/engine';
import { randomInt } from 'node:crypto';
import { requireSeat } from '../tables/table';
import type { MatchCache } from './MatchCache';
import type { MatchDependencies } from './matchDependencies';
import { planNextMove, type MatchProgress } from './matchProgress';

/** A bot or timeout move whose time has come, and the match that it was planned for. */
interface DueMove {
  plan: AutomaticMove;
  progress: MatchProgress;
}

export function findDueMove(
  { clock, paceScale }: MatchDependencies,
  { table, progress }: MatchCache,
): DueMove | null {
  if (table.status !== 'playing' || !progress) return null;
  const plan = planNextMove(table, progress, paceScale);
  return plan && plan.dueAt <= clock.now() ? { plan, progress } : null;
}

/** Hard searches run in the worker pool, and fall back to Easy while it is saturated. */
export async function chooseMove(
  { botPool }: MatchDependencies,
  { plan, progress }: DueMove,
): Promise<Move> {
  if (plan.source === 'pass') return PASS_MOVE;
  const { gameId } = progress.match.config;
  const view = createSeatView(progress.match.round, plan.seatIndex);
  const botSeed = randomInt(UINT32_RANGE);
  if (plan.source === 'hard' && !botPool.isSaturated())
    return botPool.searchMove({ gameId, view, botSeed });
  const request = { level: 'easy', botSeed, playoutBudgetScale: 1 } as const;
  return finishSearch(chooseBotMove(getGame(gameId), view, request));
}

function isSameDecision(first: DueMove, second: DueMove): boolean {
  return (
    first.progress.matchId === second.progress.matchId &&
    first.progress.match.promptId === second.progress.match.promptId &&
    first.plan.seatIndex === second.plan.seatIndex &&
    first.plan.source === second.plan.source
  );
}

async function markPlayerIdle(
  { tables }: MatchDependencies,
  cache: MatchCache,
  seatIndex: number,
): Promise<void> {
  if (cache.table.status !== 'playing' || requireSeat(cache.table, seatIndex).isIdle) return;
  await tables.update(cache.table.id, (table) => {
    const seat = table.seats[seatIndex];
    if (seat?.player) seat.isIdle = true;
  });
}

/** Commits `move`, unless the decision that it was chosen for has passed in the meantime. */
export async function applyAutomaticMove(
  dependencies: MatchDependencies,
  cache: MatchCache,
  chosenFor: DueMove,
  move: Move,
): Promise<void> {
  const dueMove = findDueMove(dependencies, cache);
  if (!dueMove || !isSameDecision(dueMove, chosenFor)) return;
  const { plan, progress } = dueMove;
  const { seatIndex } = plan;
  const outcome = playMove(progress.match, seatIndex, move);
  if (!outcome.isAccepted) {
    // Another answer to the same prompt can invalidate the move during the search.
    if (progress.match.seq !== chosenFor.progress.match.seq) return;
    throw new Error(
      `Move of seatIndex ${seatIndex} in matchId ${progress.matchId} was rejected with code ${outcome.rejection.code}`,
    );
  }
  const isCommitted = await cache.commitMove({
    table: cache.table,
    previous: progress,
    step: outcome,
    seatIndex,
    move,
    moveId: null,
    source: plan.isTimeout ? 'timeout' : 'bot',
  });
  if (!isCommitted) return cache.reload();
  // An expired race or round summary passes, which is no sign of an idle player.
  if (plan.isTimeout && plan.source !== 'pass')
    await markPlayerIdle(dependencies, cache, seatIndex);
}
