import { excludeItems } from '@card-table/engine';
import type { UnseatedEvent } from '@card-table/protocol';
import {
  getRevocationChannel,
  publishToSession,
  publishToTable,
  publishToUser,
} from '../live/rooms';
import type { PubSub } from '../pubSub';
import { listMemberIds, toTableView, type Table } from './table';
import { findDisplay } from './viewer';

export interface TableChange {
  /** As it was when it was locked. */
  original: Table;
  table: Table;
}

function publishMemberChanges(
  pubSub: PubSub,
  { original, table }: TableChange,
  actorId: string | null,
): void {
  for (const userId of excludeItems(listMemberIds(original), listMemberIds(table))) {
    const reason: UnseatedEvent['reason'] = userId === actorId ? 'left' : 'removed';
    pubSub.publish(getRevocationChannel(userId), table.id);
    publishToUser(pubSub, userId, { type: 'unseated', tableId: table.id, reason });
  }
}

function publishDisplayChanges(pubSub: PubSub, { original, table }: TableChange): void {
  const tableId = table.id;
  for (const { sessionId, isApproved: wasApproved } of original.displays) {
    const display = findDisplay(table, sessionId);
    if (!display) {
      pubSub.publish(getRevocationChannel(sessionId), tableId);
      publishToSession(pubSub, sessionId, { type: 'unseated', tableId, reason: 'removed' });
    } else if (display.isApproved && !wasApproved) {
      publishToSession(pubSub, sessionId, { type: 'display-approved', tableId });
    }
  }
}

/** Whoever lost access does so before the new table goes out. `actorId` made the change. */
export function publishTableChange(
  pubSub: PubSub,
  change: TableChange,
  actorId: string | null,
): void {
  const { table } = change;
  publishMemberChanges(pubSub, change, actorId);
  publishDisplayChanges(pubSub, change);
  publishToTable(pubSub, table.id, { type: 'seat-update', table: toTableView(table) });
  if (table.status !== 'closed') return;

  const sessionIds = table.displays.map((display) => display.sessionId);
  for (const holderId of [...listMemberIds(table), ...sessionIds]) {
    pubSub.publish(getRevocationChannel(holderId), table.id);
  }
}
