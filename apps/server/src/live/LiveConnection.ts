import {
  CLOSE_CODES,
  DEFAULT_PROTOCOL_VERSION,
  HEARTBEAT_TIMEOUT_MS,
  MAX_SOCKETS_PER_USER,
  PATCH_PROTOCOL_VERSION,
  type ClientMessage,
  type ErrorCode,
  type ServerMessage,
} from '@card-table/protocol';
import { Mutex } from 'async-mutex';
import { randomUUID } from 'node:crypto';
import type { CancelTimer } from '../clock';
import type { Components } from '../components';
import { isTransientDatabaseError } from '../database/transientErrors';
import { ApiError } from '../http/ApiError';
import { requireSupportedVersion } from '../http/protocolVersion';
import type { Unsubscribe } from '../pubSub';
import type { LiveSocket } from './LiveSocket';
import { parseClientMessage } from './parseClientMessage';
import { getDeviceChannel, getSessionEndChannel, type ViewFormat } from './rooms';
import { TableSubscription } from './TableSubscription';

const CLOSE_GOING_AWAY = 1001;
const CLOSE_INTERNAL_ERROR = 1011;
const CLOSE_TRY_AGAIN_LATER = 1013;

const REFUSAL_CLOSE_CODES: Partial<Record<ErrorCode, number>> = {
  unauthorized: CLOSE_CODES.unauthorized,
  updateRequired: CLOSE_CODES.updateRequired,
  tooManySockets: CLOSE_CODES.tooManySockets,
};

function getCloseCode(error: unknown): number {
  if (!(error instanceof ApiError)) return CLOSE_INTERNAL_ERROR;
  return REFUSAL_CLOSE_CODES[error.detail.code] ?? CLOSE_CODES.invalidMessage;
}

/** One socket on `/live`. Its messages, and then its close, are handled one at a time. */
export class LiveConnection {
  private readonly id = randomUUID();
  private readonly openedAt: number;
  private readonly mutex = new Mutex();
  private unsubscribers: Unsubscribe[] = [];
  private subscription: TableSubscription | null = null;
  /** The account that this socket counts as online. */
  private accountId: string | null = null;
  private isSubscribing = false;
  private cancelHeartbeatTimer: CancelTimer | null = null;
  private closing: Promise<void> | null = null;

  constructor(
    private readonly components: Components,
    private readonly socket: LiveSocket,
  ) {
    this.openedAt = components.clock.now();
    this.resetHeartbeatTimer();
  }

  async handleFrame(frame: unknown): Promise<void> {
    if (this.closing) return;
    this.resetHeartbeatTimer();
    try {
      await this.components.rateLimiters.liveMessage.consume(this.id);
      const message = parseClientMessage(frame);
      if (message.type === 'ping' && this.isSubscribing) {
        // A client whose `subscribe` waits its turn must not take the server for unreachable.
        this.send({ type: 'pong', position: null });
        return;
      }
      await this.mutex.runExclusive(() => (this.closing ? undefined : this.handleMessage(message)));
    } catch (error) {
      if (isTransientDatabaseError(error)) return this.closeForRetry();
      if (error instanceof ApiError) this.send({ type: 'error', error: error.detail });
      else this.logError(error);
      await this.close(getCloseCode(error));
    }
  }

  /** The client closed the socket, so the player was present until now. */
  handleClose(): Promise<void> {
    if (!this.closing) this.subscription?.markSeen();
    return this.close(CLOSE_GOING_AWAY);
  }

  /** Leaves the seat marked connected, since the client reconnects once a server is up. */
  closeForShutdown(): Promise<void> {
    return this.close(CLOSE_GOING_AWAY, { keepsSeatConnected: true });
  }

  /** The server is at fault, so the seat stays marked connected while the client reconnects. */
  private closeForRetry(): Promise<void> {
    return this.close(CLOSE_TRY_AGAIN_LATER, { keepsSeatConnected: true });
  }

  private close(code: number, { keepsSeatConnected = false } = {}): Promise<void> {
    this.cancelHeartbeatTimer?.();
    this.socket.close(code);
    this.closing ??= this.mutex
      .runExclusive(async () => {
        for (const unsubscribe of this.unsubscribers) unsubscribe();
        if (keepsSeatConnected) this.subscription?.stopForwarding();
        await Promise.all([this.subscription?.unsubscribe(), this.releaseOnlineStatus()]);
      })
      .catch((error: unknown) => this.logError(error));
    return this.closing;
  }

  private async handleMessage(message: ClientMessage): Promise<void> {
    const { subscription } = this;
    if (!subscription) {
      if (message.type !== 'auth') throw new ApiError('unauthorized');
      const { token, protocolVersion = DEFAULT_PROTOCOL_VERSION } = message;
      requireSupportedVersion(this.components.config, protocolVersion);
      return this.authenticate(token, protocolVersion < PATCH_PROTOCOL_VERSION ? 'whole' : 'patch');
    }
    switch (message.type) {
      case 'auth':
        throw new ApiError('invalidRequest');
      case 'subscribe':
        return this.subscribe(subscription, message.tableId);
      case 'unsubscribe':
        subscription.markSeen();
        return subscription.unsubscribe();
      case 'ping':
        this.send({ type: 'pong', position: await subscription.recordHeartbeat() });
    }
  }

  private async authenticate(token: string, viewFormat: ViewFormat): Promise<void> {
    const { sessions, pubSub, onlineStatus, liveConnections } = this.components;
    const session = await sessions.authenticate(token);
    // A socket that its client has given up on must not replace the client's next one.
    if (this.closing) return;
    if (liveConnections.countOtherDevices(session) >= MAX_SOCKETS_PER_USER) {
      throw new ApiError('tooManySockets', { max: MAX_SOCKETS_PER_USER });
    }
    const { id: sessionId, userId, isGuest } = session;
    const forwardEvent = (event: string): void => this.socket.send(event);
    const subscription = new TableSubscription(
      this.components,
      { userId, sessionId },
      viewFormat,
      forwardEvent,
    );
    this.subscription = subscription;
    this.unsubscribers = [
      ...subscription.joinPrivateRooms(),
      pubSub.subscribe(
        getSessionEndChannel(sessionId),
        () => void this.close(CLOSE_CODES.unauthorized),
      ),
      liveConnections.add({ session, requestReconnect: () => void this.closeForRetry() }),
      this.replaceOlderSockets(sessionId),
    ];
    await pubSub.flush();
    this.send({ type: 'authenticated', userId });
    if (isGuest) return;
    this.accountId = userId;
    await onlineStatus.addSocket(userId);
  }

  /** Compares opening times, since two processes can each hear of the other's socket second. */
  private replaceOlderSockets(sessionId: string): Unsubscribe {
    const { pubSub } = this.components;
    const channel = getDeviceChannel(sessionId);
    pubSub.publish(channel, String(this.openedAt));
    return pubSub.subscribe(channel, (otherOpenedAt) => {
      if (Number(otherOpenedAt) < this.openedAt) return;
      void this.close(CLOSE_CODES.replaced, { keepsSeatConnected: true });
    });
  }

  private async releaseOnlineStatus(): Promise<void> {
    if (this.accountId !== null) await this.components.onlineStatus.removeSocket(this.accountId);
  }

  private async subscribe(subscription: TableSubscription, tableId: string): Promise<void> {
    this.isSubscribing = true;
    try {
      await subscription.subscribe(tableId);
      this.send({ type: 'subscribed', tableId });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      this.send({ type: 'subscribe-error', tableId, error: error.detail });
    } finally {
      this.isSubscribing = false;
    }
  }

  private resetHeartbeatTimer(): void {
    const { clock } = this.components;
    this.cancelHeartbeatTimer?.();
    this.cancelHeartbeatTimer = clock.setTimer(clock.now() + HEARTBEAT_TIMEOUT_MS, () =>
      this.close(CLOSE_CODES.heartbeatTimeout),
    );
  }

  private send(message: ServerMessage): void {
    this.socket.send(JSON.stringify(message));
  }

  private logError(error: unknown): void {
    this.components.logger.error({ err: error }, 'Live connection failed');
  }
}
