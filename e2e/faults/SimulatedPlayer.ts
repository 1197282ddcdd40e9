import {
  RANDOM_VALUE_BYTES,
  type MoveRequest,
  type MoveResponse,
  type SeatMatchState,
} from '@card-table/protocol';
import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { WebSocket } from 'ws';
import { createApiClient, type ApiClient } from '../../apps/mobile/src/api/apiClient';
import { getErrorCode, type ApiErrorCode } from '../../apps/mobile/src/api/apiError';
import {
  connectToTable,
  type ConnectionStatus,
  type ExitReason,
  type TableConnection,
} from '../../apps/mobile/src/features/online/connectToTable';
import { submitRemoteMove } from '../../apps/mobile/src/features/online/submitRemoteMove';
import type { TableSnapshot } from '../../apps/mobile/src/features/online/tableSnapshot';
import { chooseEasyMove } from '../../apps/server/test/playMatch';

// Node 20 has no global WebSocket.
Object.assign(globalThis, { WebSocket });

const DEFAULT_MAX_MOVE_DELAY_MS = 300;

export interface Submission {
  request: MoveRequest;
  seatIndex: number;
  /** The `seq` in the server's response, or null if none succeeded. */
  acknowledgedSeq: number | null;
}

function createDeviceApi(serverUrl: string): ApiClient {
  const deviceId = randomBytes(RANDOM_VALUE_BYTES).toString('hex');
  const secureStorage = {
    getItem: () => Promise.resolve(deviceId),
    setItem: () => Promise.resolve(),
    removeItem: () => Promise.resolve(),
  };
  // The device never reports a resume, so that only the client's own recovery helps it.
  const subscribeToResume = () => (): void => undefined;
  return createApiClient(
    { serverUrl, secureStorage, getRandomBytes: randomBytes },
    subscribeToResume,
  );
}

/** Plays Easy moves through the app's own client code, and records what it sends and is shown. */
export class SimulatedPlayer {
  readonly api: ApiClient;
  readonly submissions: Submission[] = [];
  readonly shownStates: { seatIndex: number; state: SeatMatchState }[] = [];
  readonly moveErrorCodes = new Set<ApiErrorCode>();
  snapshot: TableSnapshot | null = null;
  status: ConnectionStatus = 'connecting';
  exitReason: ExitReason | null = null;
  disconnectCount = 0;
  maxMoveDelayMs = DEFAULT_MAX_MOVE_DELAY_MS;
  isBusy = false;
  private connection: TableConnection | null = null;
  private isPlaying = false;
  private answeredPrompt = '';
  private timer: NodeJS.Timeout | undefined;

  constructor(serverUrl: string) {
    this.api = createDeviceApi(serverUrl);
  }

  connect(tableId: string): void {
    this.connection = connectToTable(this.api, tableId, {
      onUpdate: ({ snapshot }) => this.handleSnapshot(snapshot),
      onStatusChange: (status) => {
        if (this.status === 'online' && status === 'offline') this.disconnectCount += 1;
        this.status = status;
      },
      onEmoji: () => undefined,
      onExit: (reason) => (this.exitReason = reason),
    });
  }

  setPlaying(isPlaying: boolean): void {
    this.isPlaying = isPlaying;
    this.scheduleAction();
  }

  close(): void {
    this.setPlaying(false);
    this.connection?.close();
  }

  /** Answers the current prompt once, if it waits for this seat. */
  async playPendingMove(): Promise<void> {
    const { snapshot } = this;
    if (!snapshot?.match || snapshot.seatIndex === null) return;
    const { table, match, seatIndex } = snapshot;
    const { matchId, view } = match;
    const prompt = `${matchId}:${view.promptId}`;
    const move = chooseEasyMove({ ...snapshot, seatIndex });
    if (!move || prompt === this.answeredPrompt) return;

    const request = { moveId: randomUUID(), matchId, promptId: view.promptId, move };
    const submission: Submission = { request, seatIndex, acknowledgedSeq: null };
    this.submissions.push(submission);
    const sendMove = (): Promise<MoveResponse> => this.sendMove(table.id, submission);
    const rejection = await submitRemoteMove({ sendMove }, request);
    // As in the app, an accepted move is neither repeated nor followed by a fetch.
    if (rejection === null) this.answeredPrompt = prompt;
    else this.connection?.refetch();
  }

  private async sendMove(tableId: string, submission: Submission): Promise<MoveResponse> {
    try {
      const response = await this.api.getTableApi(tableId).sendMove(submission.request);
      submission.acknowledgedSeq = response.seq;
      return response;
    } catch (error) {
      this.moveErrorCodes.add(getErrorCode(error));
      throw error;
    }
  }

  private handleSnapshot(snapshot: TableSnapshot): void {
    const { match, seatIndex } = snapshot;
    if (match && match !== this.snapshot?.match && seatIndex !== null) {
      this.shownStates.push({ seatIndex, state: match });
    }
    this.snapshot = snapshot;
    this.scheduleAction();
  }

  private scheduleAction(): void {
    clearTimeout(this.timer);
    if (!this.isPlaying || this.isBusy) return;
    this.timer = setTimeout(() => void this.runAction(), randomInt(this.maxMoveDelayMs));
  }

  private async runAction(): Promise<void> {
    const { snapshot } = this;
    if (!snapshot || this.status !== 'online') return;
    const { table, userId } = snapshot;
    this.isBusy = true;
    if (table.status === 'finished' && table.hostId === userId) {
      await this.api
        .getTableApi(table.id)
        .startRematch({})
        .catch(() => this.connection?.refetch());
    } else {
      await this.playPendingMove();
    }
    this.isBusy = false;
    if (this.snapshot !== snapshot) this.scheduleAction();
  }
}
