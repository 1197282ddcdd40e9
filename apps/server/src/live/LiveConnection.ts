import {
  CLOSE_CODES,
  HEARTBEAT_TIMEOUT_MS,
  type ClientMessage,
  type ServerMessage,
} from '@card-table/protocol';
import { Mutex } from 'async-mutex';
import { randomUUID } from 'node:crypto';
import type { CancelTimer } from '../clock';
import type { Components } from '../components';
import { ApiError } from '../http/ApiError';
import type { Unsubscribe } from '../pubSub';
import type { LiveSocket } from './LiveSocket';
import { parseClientMessage } from './parseClientMessage';
import { getDeviceChannel, getSessionEndChannel } from './rooms';
import { TableSubscription } from './TableSubscription';

const CLOSE_GOING_AWAY = 1001;
const CLOSE_INTERNAL_ERROR = 1011;

function getCloseCode(error: unknown): number {
  if (!(error instanceof ApiError)) return CLOSE_INTERNAL_ERROR;
  return error.detail.code === 'unauthorized'
    ? CLOSE_CODES.unauthorized
    : CLOSE_CODES.invalidMessage;
}

/** One socket on `/live`. Its messages, and then its close, are handled one at a time. */
export class LiveConnection {
  private readonly id = randomUUID();
  private readonly mutex = new Mutex();
  private unsubscribers: Unsubscribe[] = [];
  private subscription: TableSubscription | null = null;
  /** The account that this socket counts as online. */
  private accountId: string | null = null;
  private cancelHeartbeatTimer: CancelTimer | null = null;
  private closing: Promise<void> | null = null;

  constructor(
    private readonly components: Components,
    private readonly socket: LiveSocket,
  ) {
    this.resetHeartbeatTimer();
  }

  async handleFrame(frame: unknown): Promise<void> {
    if (this.closing) return;
    this.resetHeartbeatTimer();
    try {
      await this.components.rateLimiters.liveMessage.consume(this.id);
      const message = parseClientMessage(frame);
      await this.mutex.runExclusive(() => (this.closing ? undefined : this.handleMessage(message)));
    } catch (error) {
      if (!(error instanceof ApiError)) this.logError(error);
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
      return this.authenticate(message.token);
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

  private async authenticate(token: string): Promise<void> {
    const { sessions, pubSub, onlineStatus } = this.components;
    const { id: sessionId, userId, isGuest } = await sessions.authenticate(token);
    const forwardEvent = (event: string): void => this.socket.send(event);
    const subscription = new TableSubscription(
      this.components,
      { userId, sessionId },
      forwardEvent,
    );
    this.subscription = subscription;
    this.unsubscribers = [
      ...subscription.joinPrivateRooms(),
      pubSub.subscribe(
        getSessionEndChannel(sessionId),
        () => void this.close(CLOSE_CODES.unauthorized),
      ),
      pubSub.subscribe(getDeviceChannel(sessionId), (connectionId) => {
        if (connectionId !== this.id)
          void this.close(CLOSE_CODES.replaced, { keepsSeatConnected: true });
      }),
    ];
    pubSub.publish(getDeviceChannel(sessionId), this.id);
    this.send({ type: 'authenticated', userId });
    if (isGuest) return;
    this.accountId = userId;
    await onlineStatus.addSocket(userId);
  }

  private async releaseOnlineStatus(): Promise<void> {
    if (this.accountId !== null) await this.components.onlineStatus.removeSocket(this.accountId);
  }

  private async subscribe(subscription: TableSubscription, tableId: string): Promise<void> {
    try {
      await subscription.subscribe(tableId);
      this.send({ type: 'subscribed', tableId });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      this.send({ type: 'subscribe-error', tableId, error: error.detail });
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
