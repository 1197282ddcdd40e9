import {
  FREE_SEAT_LIMIT,
  listConnectedWaitingPlayers,
  planRematch,
  type WaitingPlayer,
} from '@card-table/protocol';
import type { TFunction } from 'i18next';

import { getHostName, type TableControls } from '../lobby/lobby';

function hasNextSeat({ table, rules }: TableControls, { player }: WaitingPlayer): boolean {
  if (table.status === 'lobby') return false;
  // Only the host's device knows whether the table may grow beyond the free limit.
  const seatCounts = rules.seatCounts.filter((count) => count <= FREE_SEAT_LIMIT);
  // The viewer counts as connected before their socket has subscribed, or the message would flicker.
  const waitingPlayers = table.waitingPlayers.map((other) =>
    other.player.id === player.id ? { ...other, isConnected: true } : other,
  );
  const members = { seats: table.seats, waitingPlayers };
  const { joiningCount } = planRematch(members, seatCounts);
  const joiningPlayers = listConnectedWaitingPlayers(members).slice(0, joiningCount);
  return joiningPlayers.some((joining) => joining.player.id === player.id);
}

/** Says what a waiting player is waiting for. */
export function describeWait(
  t: TFunction,
  controls: TableControls,
  waitingPlayer: WaitingPlayer,
): { title: string; message: string } {
  const { status } = controls.table;
  const name = getHostName(controls.table);
  const requestStatus = waitingPlayer.seatRequest?.status;
  const tableState = status === 'playing' || status === 'finished' ? status : 'full';
  const title = t(`gameNight.waiting.title.${requestStatus ?? tableState}`, { name });

  if (requestStatus === 'pending') return { title, message: t('gameNight.waiting.pendingMessage') };
  const messageKey = hasNextSeat(controls, waitingPlayer) ? 'hasNextSeat' : 'hasNoNextSeat';
  return { title, message: t(`gameNight.waiting.${messageKey}`, { name }) };
}
