import {
  findGame,
  mergeViews,
  resolveRules,
  type Game,
  type Rules,
  type TableEvent,
} from '@card-table/engine';
import type {
  EmojiEvent,
  MatchCommitment,
  Player,
  SeatMatchState,
  TableView,
} from '@card-table/protocol';
import { proxy, ref } from 'valtio';

import { retryRequest, type ApiClient } from '../../api';
import type { Services } from '../../services';
import { createWitnessRecorder, type WitnessRecorder } from '../fairness/witnessRecorder';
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
  /** Null in the lobby, and until the cards are dealt. */
  session: RemoteSession | null;
}

export interface OnlineTableState {
  status: ConnectionStatus;
  exitReason: ExitReason | 'unsupportedGame' | null;
  /** Null until the first fetch. */
  content: ReturnType<typeof ref<TableContent>> | null;
}

export interface OnlineTable {
  state: OnlineTableState;
  /** Returns the function that disconnects. */
  connect: () => () => void;
  reconnect: () => void;
  applyTable: (table: TableView) => void;
  /** Hides the emojis of `players`. */
  setMutedPlayers: (players: Player[]) => void;
}

interface OnlineTableOptions {
  tableId: string;
  api: ApiClient;
  services: Services;
  leave: () => void;
}

function resolveGame(table: TableView): { game: Game; rules: Rules } | null {
  const game = findGame(table.gameId);
  if (game === null) return null;
  const resolution = resolveRules(game, table.houseRules);
  return resolution.isValid ? { game, rules: resolution.rules } : null;
}

function createTableUpdate(
  { view, hand, timer }: SeatMatchState,
  events: TableEvent[],
  { rules, snapshot }: Pick<TableContent, 'rules' | 'snapshot'>,
): TableUpdate {
  return {
    view: mergeViews(view, hand, snapshot.seatIndex, rules),
    events,
    timer: timer && { expiresAt: Date.now() + timer.remainingMs, durationMs: timer.durationMs },
  };
}

/** Turns a table's connection into screen state, with one session for each match played at it. */
export function createOnlineTable(options: OnlineTableOptions): OnlineTable {
  const { tableId, api, services, leave } = options;
  const state = proxy<OnlineTableState>({ status: 'connecting', exitReason: null, content: null });
  let connection: TableConnection | null = null;
  let mutedPlayers: Player[] = [];
  let recording: { matchId: string; recorder: WitnessRecorder } | null = null;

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
    witnessRecorder.observe({ commitment: table.match, seatIndex, view: update?.view ?? null });
    if (update === null) return null;

    const previous = state.content;
    if (previous?.session && previous.snapshot.match?.matchId === table.match.id) {
      previous.session.receiveSeats(snapshot);
      if (match !== previous.snapshot.match) previous.session.receiveUpdate(update);
      return previous.session;
    }
    const refetch = (): void => connection?.refetch();
    const matchId = table.match.id;
    const sessionOptions = { game, matchId, api, services, witnessRecorder, refetch, leave };
    return new RemoteSession(sessionOptions, snapshot, update);
  }

  function handleUpdate({ snapshot, events }: SnapshotUpdate): void {
    // A table's game and house rules never change.
    const resolved = state.content ?? resolveGame(snapshot.table);
    if (resolved === null) {
      state.exitReason = 'unsupportedGame';
      return;
    }
    const content = { game: resolved.game, rules: resolved.rules, snapshot };
    const session = updateSession(content, events);
    if (session !== state.content?.session) state.content?.session?.dispose();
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
    setMutedPlayers(players) {
      mutedPlayers = players;
    },
  };
}
