import {
  createSpectatorView,
  mergeViews,
  type Game,
  type Rules,
  type TableEvent,
} from '@card-table/engine';
import {
  resolveTableGame,
  type EmojiEvent,
  type MatchCommitment,
  type Player,
  type SeatMatchState,
  type TableView,
} from '@card-table/protocol';
import { proxy, ref } from 'valtio';

import { retryRequest, type ApiClient } from '../../api';
import type { Services } from '../../services';
import { createWitnessRecorder, type WitnessRecorder } from '../fairness/witnessRecorder';
import type { CoverId } from '../lobby/lobby';
import type { TableUpdate } from '../table/tableSession';
import {
  connectToTable,
  type ConnectionStatus,
  type ExitReason,
  type TableConnection,
} from './connectToTable';
import { RemoteSession } from './RemoteSession';
import type { SnapshotUpdate, TableSnapshot } from './tableSnapshot';

export interface TableContent {
  game: Game;
  rules: Rules;
  snapshot: TableSnapshot;
  /** Null in the lobby, and until the cards are dealt. Without a seat it is only watched. */
  session: RemoteSession | null;
}

export interface OnlineTableState {
  status: ConnectionStatus;
  exitReason: ExitReason | 'unsupportedGame' | null;
  /** Null until the first fetch. */
  content: ReturnType<typeof ref<TableContent>> | null;
  coverId: CoverId | null;
}

export interface OnlineTable {
  state: OnlineTableState;
  /** Returns the function that disconnects. */
  connect: () => () => void;
  reconnect: () => void;
  applyTable: (table: TableView) => void;
  showCover: (coverId: CoverId | null) => void;
  /** Hides the emojis of `players`. */
  setMutedPlayers: (players: Player[]) => void;
}

interface OnlineTableOptions {
  tableId: string;
  api: ApiClient;
  services: Services;
  leave: () => void;
}

function isSameGame(first: TableView, second: TableView): boolean {
  const getKey = ({ gameId, houseRules, customGame }: TableView): string =>
    JSON.stringify([gameId, houseRules, customGame?.rules]);
  return getKey(first) === getKey(second);
}

function createTableUpdate(
  { view, hand, timer }: SeatMatchState,
  events: TableEvent[],
  { rules, snapshot: { table, seatIndex } }: Pick<TableContent, 'rules' | 'snapshot'>,
): TableUpdate {
  const isTimerRunning = timer !== null && table.pausedBySeatIndex === null;
  return {
    view:
      seatIndex === null
        ? createSpectatorView(view, rules)
        : mergeViews(view, hand, seatIndex, rules),
    events,
    timer: isTimerRunning
      ? { expiresAt: Date.now() + timer.remainingMs, durationMs: timer.durationMs }
      : null,
  };
}

/** Turns a table's connection into screen state, with one session for each match played at it. */
export function createOnlineTable(options: OnlineTableOptions): OnlineTable {
  const { tableId, api, services, leave } = options;
  const state = proxy<OnlineTableState>({
    status: 'connecting',
    exitReason: null,
    content: null,
    coverId: null,
  });
  let connection: TableConnection | null = null;
  let mutedPlayers: Player[] = [];
  let recording: { matchId: string; recorder: WitnessRecorder } | null = null;

  function showCover(coverId: CoverId | null): void {
    state.coverId = coverId;
  }

  function getWitnessRecorder({ id: matchId }: MatchCommitment): WitnessRecorder {
    if (recording?.matchId === matchId) return recording.recorder;
    const recorder = createWitnessRecorder(services, matchId, (request) => {
      // The deal goes ahead without a late nonce, and Verify shuffle then says so.
      retryRequest(() => api.getTableApi(tableId).sendNonce(request)).catch(() => undefined);
    });
    recording = { matchId, recorder };
    return recorder;
  }

  function updateSession(
    content: Omit<TableContent, 'session'>,
    events: TableEvent[],
  ): RemoteSession | null {
    const { game, snapshot } = content;
    const { match, seatIndex, table } = snapshot;
    if (table.match === null) return null;

    const update = match && createTableUpdate(match, events, content);
    const witnessRecorder = getWitnessRecorder(table.match);
    if (seatIndex !== null) {
      witnessRecorder.observe({ commitment: table.match, seatIndex, view: update?.view ?? null });
    }
    if (update === null) return null;

    const previous = state.content;
    const isSameMatch = previous?.snapshot.match?.matchId === table.match.id;
    if (previous?.session && isSameMatch && previous.snapshot.seatIndex === seatIndex) {
      previous.session.receiveSeats(snapshot);
      if (match !== previous.snapshot.match) previous.session.receiveUpdate(update);
      return previous.session;
    }
    const refetch = (): void => connection?.refetch();
    const showVisitors = (): void => showCover('visitors');
    const matchId = table.match.id;
    const sessionOptions = {
      game,
      matchId,
      api,
      services,
      witnessRecorder,
      refetch,
      showVisitors,
      leave,
    };
    return new RemoteSession(sessionOptions, snapshot, update);
  }

  function handleUpdate({ snapshot, events }: SnapshotUpdate): void {
    const { table } = snapshot;
    const previous = state.content;
    const previousTable = previous?.snapshot.table;
    // The engine caches by the identity of the rules, which therefore last as long as the game.
    const keepsGame =
      previousTable === table || (previousTable && isSameGame(previousTable, table));
    const resolved = keepsGame ? previous : resolveTableGame(table);
    if (resolved === null) {
      state.exitReason = 'unsupportedGame';
      return;
    }
    const content = { game: resolved.game, rules: resolved.rules, snapshot };
    const session = updateSession(content, events);
    if (session !== previous?.session) previous?.session?.dispose();
    if (table.status !== previousTable?.status) showCover(null);
    state.content = ref({ ...content, session });
  }

  function handleEmoji({ seatIndex, emojiId }: EmojiEvent): void {
    const senderId = state.content?.snapshot.table.seats[seatIndex]?.player?.id;
    if (mutedPlayers.some((player) => player.id === senderId)) return;
    state.content?.session?.receiveEmoji(seatIndex, emojiId);
  }

  function connect(): () => void {
    connection = connectToTable(api, tableId, {
      onUpdate: handleUpdate,
      onStatusChange(status) {
        state.status = status;
        state.content?.session?.setOffline(status !== 'online');
      },
      onEmoji: handleEmoji,
      onExit(reason) {
        state.exitReason = reason;
      },
    });
    return () => {
      connection?.close();
      connection = null;
      state.content?.session?.dispose();
    };
  }

  return {
    state,
    connect,
    reconnect: () => connection?.reconnect(),
    applyTable: (table) => connection?.applyTable(table),
    showCover,
    setMutedPlayers(players) {
      mutedPlayers = players;
    },
  };
}
