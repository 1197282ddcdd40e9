import {
  createMatch,
  createPrivateView,
  createPublicView,
  getItem,
  playMove,
  type Match,
} from '@card-table/engine';
import assert from 'node:assert/strict';
import type { Database } from '../../apps/server/src/database/schema';
import { getStoredMatch, toMatchConfig } from '../../apps/server/src/matches/matchRepository';
import type { Deployment } from './Deployment';
import type { SimulatedPlayer, Submission } from './SimulatedPlayer';
import { listPlayers, SEAT_COUNT, setPlaying, waitForMoves, type SimulatedTable } from './tables';
import { waitUntil } from './waitUntil';

/** Two tricks, which every seat has to take part in. */
const RECOVERY_MOVE_COUNT = 2 * SEAT_COUNT;

function toJsonValue(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value));
}

async function waitForConvergence(database: Database, tables: SimulatedTable[]): Promise<void> {
  const pendingTables = new Map(tables.map((table) => [table.id, table]));
  await waitUntil('every client shows the committed seq and table version', async () => {
    const positions = await database
      .selectFrom('tables')
      .leftJoin('moves', 'moves.match_id', 'tables.match_id')
      .select(({ fn }) => ['tables.id', 'version', fn.max<number | null>('seq').as('seq')])
      .where('tables.id', 'in', [...pendingTables.keys()])
      .groupBy('tables.id')
      .execute();
    for (const { id, version, seq } of positions) {
      const isCurrent = ({ status, isBusy, snapshot }: SimulatedPlayer): boolean =>
        status === 'online' &&
        !isBusy &&
        snapshot?.table.version === version &&
        snapshot.match?.seq === (seq ?? 0);
      if (pendingTables.get(id)?.players.every(isCurrent)) pendingTables.delete(id);
    }
    return pendingTables.size === 0;
  });
}

/** Checks the log against `submissions` while it replays it. Returns the match at each `seq`. */
async function replayLog(
  database: Database,
  matchId: string,
  submissions: Submission[],
): Promise<Match[]> {
  const storedMatch = await getStoredMatch(database, matchId);
  const rows = await database
    .selectFrom('moves')
    .selectAll()
    .where('match_id', '=', matchId)
    .orderBy('seq')
    .execute();
  for (const { request, acknowledgedSeq } of submissions) {
    if (acknowledgedSeq === null) continue;
    const row = rows.find(({ seq }) => seq === acknowledgedSeq);
    assert.equal(row?.move_id, request.moveId, `Acknowledged seq ${acknowledgedSeq} is lost`);
  }

  const states = [createMatch(toMatchConfig(storedMatch, storedMatch.nonces ?? [])).match];
  const unappliedSubmissions = new Map(submissions.map((item) => [item.request.moveId, item]));
  for (const row of rows) {
    assert.equal(row.seq, states.length, `The log of matchId ${matchId} has a gap`);
    const previous = getItem(states, row.seq - 1);
    const move = { action: row.action, cards: row.cards, ...row.details };
    if (row.source === 'player') {
      const submission = unappliedSubmissions.get(row.move_id ?? '');
      assert.ok(submission, `The move at seq ${row.seq} was never sent, or was applied twice`);
      unappliedSubmissions.delete(submission.request.moveId);
      const { seatIndex, request } = submission;
      assert.deepEqual(
        [row.seat_index, previous.promptId, move],
        [seatIndex, request.promptId, toJsonValue(request.move)],
      );
    }
    const outcome = playMove(previous, row.seat_index, move);
    assert.ok(outcome.isAccepted, `The move at seq ${row.seq} of matchId ${matchId} is illegal`);
    states.push(outcome.match);
  }
  return states;
}

async function verifyMatch(
  database: Database,
  matchId: string,
  players: SimulatedPlayer[],
): Promise<void> {
  const submissions = players
    .flatMap((player) => player.submissions)
    .filter(({ request }) => request.matchId === matchId);
  // Taken before the log is read, since bots and timers may still be moving.
  const shownStates = players
    .flatMap((player) => player.shownStates)
    .filter(({ state }) => state.matchId === matchId);
  const states = await replayLog(database, matchId, submissions);

  for (const { seatIndex, state } of shownStates) {
    const match = states[state.seq];
    assert.ok(match, `seatIndex ${seatIndex} was shown seq ${state.seq}, which is not stored`);
    const view = createPublicView(match);
    assert.deepEqual(
      { view: state.view, hand: state.hand },
      toJsonValue({ view, hand: createPrivateView(match, seatIndex, view) }),
      `seatIndex ${seatIndex} was shown a state that differs from the log at seq ${state.seq}`,
    );
  }
}

/**
 * Stops play, and asserts that every client converges, that every acknowledged move is stored, that
 * none is applied twice, and that every state that a client was shown agrees with the log.
 */
async function verifyConsistency(
  { database }: Deployment,
  tables: SimulatedTable[],
): Promise<void> {
  setPlaying(tables, false);
  await waitForConvergence(database, tables);
  for (const { players } of tables) {
    const shownStates = players.flatMap((player) => player.shownStates);
    for (const matchId of new Set(shownStates.map(({ state }) => state.matchId))) {
      await verifyMatch(database, matchId, players);
    }
  }
  for (const { moveErrorCodes } of listPlayers(tables)) {
    assert.ok(!moveErrorCodes.has('internalError'), 'A move failed with code internalError');
  }
}

/** Like `verifyConsistency`, after asserting that no table is stuck. */
export async function verifyRecovery(
  deployment: Deployment,
  tables: SimulatedTable[],
  moveCount = RECOVERY_MOVE_COUNT,
): Promise<void> {
  await Promise.all(
    tables.map(async (table) => {
      setPlaying([table], true);
      await waitForMoves([table], moveCount);
      setPlaying([table], false);
    }),
  );
  await verifyConsistency(deployment, tables);
}
