import { listPendingSeats, type Game, type Move, type MoveRejection } from '@card-table/engine';
import { UNTIMED_IDLE_MS, type CustomGame, type EmojiId } from '@card-table/protocol';
import { proxy } from 'valtio';

import { createRandomValue, showErrorToast, type ApiClient, type TableApi } from '../../api';
import type { Services } from '../../services';
import type { ShuffleEvidence } from '../fairness/VerifyShuffleScreen';
import type { WitnessRecorder } from '../fairness/witnessRecorder';
import { cacheDescriptions } from '../table/state/cacheDescriptions';
import type {
  OnlineActions,
  SeatedPlayer,
  TableSession,
  TableSessionState,
  TableUpdate,
} from '../table/tableSession';
import { submitRemoteMove } from './submitRemoteMove';
import { listTablePlayers } from './tablePlayers';
import type { TableSnapshot } from './tableSnapshot';

type UpdateListener = (update: TableUpdate) => void;
type EmojiListener = (seatIndex: number, emojiId: EmojiId) => void;

interface RemoteSessionOptions {
  game: Game;
  matchId: string;
  api: ApiClient;
  services: Services;
  witnessRecorder: WitnessRecorder;
  refetch: () => void;
  showVisitors: () => void;
  leave: () => void;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

/** One dealt match on the server. Its table passes in what the connection receives. */
export class RemoteSession implements TableSession {
  readonly game: Game;
  readonly customGame: CustomGame | null;
  readonly state = proxy<TableSessionState>({ players: [], isOffline: false, isPaused: false });
  readonly online: OnlineActions;
  readonly leave: () => void;

  private readonly tableApi: TableApi;
  private readonly updateListeners = new Set<UpdateListener>();
  private readonly emojiListeners = new Set<EmojiListener>();
  private readonly otherPlayersBySeat = new Map<number, SeatedPlayer>();
  private isPromptStalled = false;
  private stallTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly options: RemoteSessionOptions,
    private snapshot: TableSnapshot,
    private update: TableUpdate,
  ) {
    this.game = cacheDescriptions(options.game);
    this.customGame = snapshot.table.customGame;
    this.leave = options.leave;
    this.tableApi = options.api.getTableApi(snapshot.table.id);
    this.online = this.createOnlineActions();
    this.state.isPaused = snapshot.table.pausedBySeatIndex !== null;
    this.refreshPlayers();
    this.restartStallTimeout();
  }

  getUpdate = (): TableUpdate => this.update;

  subscribeToUpdates = (listener: UpdateListener): (() => void) =>
    addListener(this.updateListeners, listener);

  submitMove = async (move: Move, promptId: number): Promise<MoveRejection | null> => {
    if (this.state.isOffline) return { code: 'noConnection' };
    const { matchId, services, refetch } = this.options;
    const moveId = createRandomValue(services);
    const rejection = await submitRemoteMove(this.tableApi, { moveId, matchId, promptId, move });
    // The phone checks each move first, so a refusal suggests that its view is out of date.
    if (rejection !== null) refetch();
    return rejection;
  };

  loadShuffleEvidence = async (): Promise<ShuffleEvidence> => {
    const { api, matchId, witnessRecorder } = this.options;
    const { record } = await api.getMatchRecord(matchId);
    return { record, witness: await witnessRecorder.getWitness() };
  };

  receiveSeats(snapshot: TableSnapshot): void {
    // The score sheet keeps the names of players who leave once the match is over.
    if (this.update.view.phase === 'finished') return;
    this.snapshot = snapshot;
    const isPaused = snapshot.table.pausedBySeatIndex !== null;
    if (isPaused !== this.state.isPaused) this.restartStallTimeout();
    this.state.isPaused = isPaused;
    this.refreshPlayers();
  }

  receiveUpdate(update: TableUpdate): void {
    const isNewPrompt = update.view.promptId !== this.update.view.promptId;
    this.update = update;
    if (isNewPrompt) this.restartStallTimeout();
    this.refreshPlayers();
    this.updateListeners.forEach((listener) => listener(update));
  }

  receiveEmoji(seatIndex: number, emojiId: EmojiId): void {
    this.emojiListeners.forEach((listener) => listener(seatIndex, emojiId));
  }

  setOffline(isOffline: boolean): void {
    this.state.isOffline = isOffline;
  }

  dispose(): void {
    clearTimeout(this.stallTimeout);
  }

  private createOnlineActions(): OnlineActions {
    const { tableApi } = this;
    const { isQuickMatch } = this.snapshot.table;
    const pause = (): void => void tableApi.setPaused({ isPaused: true }).catch(showErrorToast);
    return {
      sendEmoji: (emojiId) => void tableApi.sendEmoji({ emojiId }).catch(showErrorToast),
      subscribeToEmojis: (listener) => addListener(this.emojiListeners, listener),
      listOtherPlayers: () => [...this.otherPlayersBySeat.values()],
      replaceWithBot: (seatIndex) => void tableApi.clearSeat(seatIndex).catch(showErrorToast),
      pause: isQuickMatch ? null : pause,
      showVisitors: isQuickMatch ? null : this.options.showVisitors,
    };
  }

  /** With the timer off, no turn times out, so the server never marks a seat as idle. */
  private restartStallTimeout(): void {
    clearTimeout(this.stallTimeout);
    this.isPromptStalled = false;
    if (this.snapshot.table.turnTimeoutSeconds !== null) return;
    this.stallTimeout = setTimeout(() => {
      this.isPromptStalled = true;
      this.refreshPlayers();
    }, UNTIMED_IDLE_MS);
  }

  private refreshPlayers(): void {
    for (const { index: seatIndex, player } of this.snapshot.table.seats) {
      const isOtherPlayer = player !== null && seatIndex !== this.snapshot.seatIndex;
      if (isOtherPlayer) this.otherPlayersBySeat.set(seatIndex, { ...player, seatIndex });
    }
    const stalledSeats = this.isPromptStalled ? listPendingSeats(this.update.view.prompt) : [];
    const players = listTablePlayers(this.snapshot, stalledSeats);
    if (JSON.stringify(players) !== JSON.stringify(this.state.players))
      this.state.players = players;
  }
}
