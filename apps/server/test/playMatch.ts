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
import { randomUUID } from 'node:crypto';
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

/** Plays the client's move if a prompt waits for it. Returns whether it moved. */
async function playPendingMove(client: TestClient): Promise<boolean> {
  const state = await client.getState();
  const move = chooseEasyMove(state);
  if (!move) return false;
  const request = { moveId: randomUUID(), promptId: state.match?.view.promptId, move };
  await client.requestBody('POST', `/tables/${client.tableId}/moves`, request);
  return true;
}

/** Plays one move for each of `clients` that a prompt waits for, in order. */
export async function playPendingMoves(clients: TestClient[]): Promise<void> {
  for (const client of clients) await playPendingMove(client);
}

/** Plays one move: a bot's if one is due, or else that of the first client with a prompt. */
async function playNextMove(clock: ManualClock, clients: TestClient[]): Promise<void> {
  if (await clock.runNextTimer()) return;
  for (const client of clients) {
    if (await playPendingMove(client)) return;
  }
  throw new Error('No client has a prompt and no timer is due');
}

/** Plays for `clients` and runs the bots until `isDone` accepts the first client's view. */
export async function playUntil(
  clock: ManualClock,
  clients: [TestClient, ...TestClient[]],
  isDone: (view: MatchView) => boolean,
): Promise<void> {
  while (!isDone(toMatchView(await clients[0].getState()))) await playNextMove(clock, clients);
}

export function isFinished(view: MatchView): boolean {
  return view.phase === 'finished';
}
