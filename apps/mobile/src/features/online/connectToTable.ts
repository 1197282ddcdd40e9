import type { EmojiEvent, ServerMessage, TableView } from '@card-table/protocol';

// The fault tests run this module under Node, where the index of api/ does not load.
import type { ApiClient } from '../../api/apiClient';
import { getErrorCode, type ApiErrorCode } from '../../api/apiError';
import {
  applyPatchEvent,
  applyStateEvent,
  applyTableView,
  isSnapshotBehind,
  isTakeover,
  type EventOutcome,
  type PendingEvents,
  type TableSnapshot,
  type SnapshotUpdate,
} from './tableSnapshot';

/**
 * `replaced` means that this device opened the table in another window, and `awaitingApproval`
 * that it is a display which the host has yet to approve.
 */
export type ConnectionStatus =
  'connecting' | 'awaitingApproval' | 'online' | 'offline' | 'replaced';

/** Why the table is no longer open to the player. */
export type ExitReason = 'left' | 'removed' | 'displayRemoved' | 'notMember' | 'tableNotFound';

interface TableListener {
  onUpdate: (update: SnapshotUpdate) => void;
  onStatusChange: (status: ConnectionStatus) => void;
  onEmoji: (event: EmojiEvent) => void;
  onExit: (reason: ExitReason) => void;
}

export interface TableConnection {
  /** Applies the table that a request returned, without waiting for its event. */
  applyTable: (table: TableView) => void;
  /** Fetches the whole state again. While disconnected, the next subscription does that. */
  refetch: () => void;
  reconnect: () => void;
  close: () => void;
}

function getEventTableId(message: ServerMessage): string | undefined {
  if (message.type === 'seat-update') return message.table.id;
  return 'tableId' in message ? message.tableId : undefined;
}

/**
 * Keeps a snapshot of one table current. It subscribes before it fetches, so that no event falls
 * between the two, and fetches again after a gap in the events or a new connection.
 */
export function connectToTable(
  api: ApiClient,
  tableId: string,
  listener: TableListener,
): TableConnection {
  let isAwaitingApproval = false;
  // Stays true once the device has been a display, approved or not.
  let isDisplay = false;
  let isSubscribed = false;
  let isFirstMoveAfterTakeover = false;
  let snapshot: TableSnapshot | null = null;
  const pendingEvents: PendingEvents = {};
  // Holds the events that arrive while the state is being fetched; null at any other time.
  let eventBuffer: ServerMessage[] | null = null;

  function publish(update: SnapshotUpdate): void {
    snapshot = update.snapshot;
    listener.onUpdate(update);
  }

  function endSubscription(): void {
    isSubscribed = false;
    eventBuffer = null;
  }

  function close(): void {
    endSubscription();
    socket.close();
  }

  function exit(reason: ExitReason): void {
    close();
    listener.onExit(reason);
  }

  function handleFailure(code: ApiErrorCode): void {
    if (code === 'notMember' && isDisplay) exit('displayRemoved');
    else if (code === 'notMember' || code === 'tableNotFound') exit(code);
    // The id in the link is malformed.
    else if (code === 'invalidRequest') exit('tableNotFound');
    else if (code === 'approvalPending') awaitApproval();
    else socket.reportFailure();
  }

  function awaitApproval(): void {
    isAwaitingApproval = true;
    isDisplay = true;
    listener.onStatusChange('awaitingApproval');
  }

  async function fetchState(): Promise<void> {
    const ownBuffer = [...(eventBuffer ?? [])];
    eventBuffer = ownBuffer;
    const isSuperseded = (): boolean => eventBuffer !== ownBuffer;

    const fetchedSnapshot = await api
      .getTableApi(tableId)
      .getState()
      .catch((error: unknown) => {
        if (!isSuperseded()) handleFailure(getErrorCode(error));
      });
    if (!fetchedSnapshot || isSuperseded()) return;

    // A display that missed its removal must not show the hand of its user's seat.
    if (isDisplay && !fetchedSnapshot.isDisplay) {
      exit('displayRemoved');
      return;
    }
    isDisplay = fetchedSnapshot.isDisplay;
    eventBuffer = null;
    publish({ snapshot: fetchedSnapshot, events: [] });
    listener.onStatusChange('online');
    ownBuffer.forEach(handleTableEvent);
  }

  function refetch(): void {
    if (isSubscribed) void fetchState();
  }

  function handleOutcome(outcome: EventOutcome): void {
    if (outcome === 'duplicate') return;
    if (outcome !== 'gap') publish(outcome);
    // A move that another server process commits during a takeover has no `hand` for that seat.
    if (outcome === 'gap' || isFirstMoveAfterTakeover) refetch();
    isFirstMoveAfterTakeover = false;
  }

  function handleTableView(currentSnapshot: TableSnapshot, table: TableView): void {
    if (table.status === 'closed') {
      exit('tableNotFound');
      return;
    }
    const nextSnapshot = applyTableView(currentSnapshot, table);
    if (nextSnapshot === currentSnapshot) return;
    const needsHand = isTakeover(currentSnapshot, nextSnapshot);
    if (needsHand) isFirstMoveAfterTakeover = true;
    else publish({ snapshot: nextSnapshot, events: [] });
    // Only the state carries the timer, which a pause stops and a resume restarts.
    if (needsHand || table.pausedBySeatIndex !== currentSnapshot.table.pausedBySeatIndex) refetch();
  }

  function handleTableEvent(message: ServerMessage): void {
    if (eventBuffer !== null) {
      eventBuffer.push(message);
      return;
    }
    if (snapshot === null) return;

    switch (message.type) {
      case 'seat-update':
        handleTableView(snapshot, message.table);
        return;
      case 'hand':
        pendingEvents.hand = message;
        return;
      case 'move':
        pendingEvents.move = message;
        return;
      case 'state':
        handleOutcome(applyStateEvent(snapshot, message, pendingEvents));
        return;
      case 'patch':
        handleOutcome(applyPatchEvent(snapshot, message, pendingEvents));
        return;
      case 'pong':
        if (message.position && isSnapshotBehind(snapshot, message.position)) refetch();
        return;
      default:
        return;
    }
  }

  function handleMessage(message: ServerMessage): void {
    // The user's private room also carries the events of a table that they have just left.
    if ((getEventTableId(message) ?? tableId) !== tableId) return;
    // Asking again at each heartbeat covers a lost approval, and a table that has closed.
    if (isAwaitingApproval && message.type === 'pong') socket.send({ type: 'subscribe', tableId });

    switch (message.type) {
      case 'authenticated':
      case 'display-approved':
        socket.send({ type: 'subscribe', tableId });
        return;
      case 'subscribed':
        isSubscribed = true;
        isAwaitingApproval = false;
        refetch();
        return;
      case 'subscribe-error':
        handleFailure(message.error.code);
        return;
      case 'unseated':
        exit(isDisplay ? 'displayRemoved' : message.reason);
        return;
      case 'emoji':
        listener.onEmoji(message);
        return;
      default:
        handleTableEvent(message);
    }
  }

  const socket = api.openSocket({
    onMessage: handleMessage,
    onDisconnect(reason) {
      endSubscription();
      listener.onStatusChange(reason === 'replaced' ? 'replaced' : 'offline');
    },
  });

  return {
    applyTable: (table) => handleTableEvent({ type: 'seat-update', table }),
    refetch,
    reconnect: socket.reconnect,
    close,
  };
}
