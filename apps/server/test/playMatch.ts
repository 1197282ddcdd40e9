import {
  createRandom,
  getGame,
  listPendingSeats,
  mergeViews,
  PASS_MOVE,
  type MatchView,
  type Move,
} from '@card-table/engine';
import type { TableStateResponse } from '@card-table/protocol';
import { requireRules } from '../src/tables/table';
import type { ManualClock } from './ManualClock';
import type { TestClient } from './TestClient';

export function toMatchView({ table, match, seatIndex }: TableStateResponse): MatchView {
  if (!match) throw new Error(`tableId ${table.id} has no dealt match`);
  const rules = requireRules(getGame(table.gameId), table.houseRules);
  return mergeViews(match.view, match.hand, seatIndex, rules);
}

/** Returns the Easy bot's move for the state's seat, or null when no prompt waits for that seat. */
export function chooseEasyMove(state: TableStateResponse): Move | null {
  const view = toMatchView(state);
  if (!listPendingSeats(view.prompt).includes(state.seatIndex)) return null;
  if (view.phase === 'roundSummary') return PASS_MOVE;
  const context = { random: createRandom(view.seq), playoutBudget: 0 };
  return getGame(state.table.gameId).chooseEasyMove(view.round, context);
}

/** Plays one move for each of `clients` that a prompt waits for. Returns whether any moved. */
export async function playPendingMoves(clients: TestClient[]): Promise<boolean> {
  let hasMoved = false;
  for (const client of clients) {
    const move = chooseEasyMove(await client.getState());
    if (!move) continue;
    const { error } = (await client.sendMove(move)).body;
    if (error) throw new Error(`${move.action} move failed with ${JSON.stringify(error)}`);
    hasMoved = true;
  }
  return hasMoved;
}

/** Plays for `clients`, and runs the bots, until `isDone` accepts the first client's view. */
export async function playUntil(
  clock: ManualClock,
  clients: [TestClient, ...TestClient[]],
  isDone: (view: MatchView) => boolean,
): Promise<void> {
  while (!isDone(toMatchView(await clients[0].getState()))) {
    const hasProgressed = (await playPendingMoves(clients)) || (await clock.runNextTimer());
    if (!hasProgressed) throw new Error(`The match at tableId ${clients[0].tableId} is stuck`);
  }
}

export function isFinished(view: MatchView): boolean {
  return view.phase === 'finished';
}
