import { createRange, getGame, getItem } from '@card-table/engine';
import type { TurnTimeoutSeconds } from '@card-table/protocol';
import { retryRequest } from '../../apps/mobile/src/api/backoff';
import type { Deployment } from './Deployment';
import { SimulatedPlayer } from './SimulatedPlayer';
import { waitUntil } from './waitUntil';

const GAME_ID = 'hearts';
export const SEAT_COUNT = 4;
const CONCURRENT_SETUP_COUNT = 5;
/** The player counts of `startPlay`'s tables. Bots fill the other seats. */
const PLAYER_COUNTS = [4, 4, 4, 4, 3, 2];

export interface SimulatedTable {
  id: string;
  players: SimulatedPlayer[];
}

interface TableOptions {
  playerCount: number;
  /** Off by default, so that no timeout move hides a client that is stuck. */
  turnTimeoutSeconds?: TurnTimeoutSeconds;
  /** By default, the seats alternate between the servers. */
  serverIndex?: number;
}

async function startTable(deployment: Deployment, options: TableOptions): Promise<SimulatedTable> {
  const { proxies } = deployment;
  const { playerCount, turnTimeoutSeconds = null, serverIndex } = options;
  const players = createRange(playerCount).map(
    (seatIndex) =>
      new SimulatedPlayer(getItem(proxies, serverIndex ?? seatIndex % proxies.length).url),
  );
  deployment.players.push(...players);

  const { api } = getItem(players, 0);
  const houseRules = { matchLength: getItem(getGame(GAME_ID).optionValues.matchLength, 0) };
  const { id, code } = await retryRequest(() =>
    api.createTable({
      gameId: GAME_ID,
      seatCount: SEAT_COUNT,
      turnTimeoutSeconds,
      houseRules,
    }),
  );
  for (const guest of players.slice(1)) await retryRequest(() => guest.api.joinTable({ code }));
  for (const player of players) player.connect(id);
  await api.getTableApi(id).startMatch({ botLevel: 'easy' });
  return { id, players };
}

export function listPlayers(tables: SimulatedTable[]): SimulatedPlayer[] {
  return tables.flatMap((table) => table.players);
}

export function setPlaying(tables: SimulatedTable[], isPlaying: boolean): void {
  for (const player of listPlayers(tables)) player.setPlaying(isPlaying);
}

/** Resolves once every player sees their cards. Nobody plays yet. */
export async function startTables(
  deployment: Deployment,
  tableOptions: TableOptions[],
): Promise<SimulatedTable[]> {
  const tables: SimulatedTable[] = [];
  for (let index = 0; index < tableOptions.length; index += CONCURRENT_SETUP_COUNT) {
    const batch = tableOptions.slice(index, index + CONCURRENT_SETUP_COUNT);
    tables.push(...(await Promise.all(batch.map((options) => startTable(deployment, options)))));
  }
  await waitUntil('every player is online and has cards', () =>
    listPlayers(tables).every(({ status, snapshot }) => status === 'online' && snapshot?.match),
  );
  return tables;
}

function countAcknowledgedMoves(tables: SimulatedTable[]): number {
  const submissions = listPlayers(tables).flatMap((player) => player.submissions);
  return submissions.filter((submission) => submission.acknowledgedSeq !== null).length;
}

/** Waits for `moveCount` further acknowledged moves at all of `tables` together. */
export function waitForMoves(tables: SimulatedTable[], moveCount: number): Promise<void> {
  const expectedCount = countAcknowledgedMoves(tables) + moveCount;
  return waitUntil(
    `${moveCount} more moves are acknowledged at tableIds ${tables.map(({ id }) => id).join(', ')}`,
    () => countAcknowledgedMoves(tables) >= expectedCount,
  );
}

/** Starts six tables, and resolves once each is in play. */
export async function startPlay(deployment: Deployment): Promise<SimulatedTable[]> {
  const tableOptions = PLAYER_COUNTS.map((playerCount) => ({ playerCount }));
  const tables = await startTables(deployment, tableOptions);
  setPlaying(tables, true);
  await Promise.all(tables.map((table) => waitForMoves([table], table.players.length + 1)));
  return tables;
}
