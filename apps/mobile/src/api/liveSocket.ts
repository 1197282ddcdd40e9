import {
  CLOSE_CODES,
  HEARTBEAT_INTERVAL_MS,
  LIVE_PATH,
  PROTOCOL_VERSION,
  type ClientMessage,
  type ServerMessage,
} from '@card-table/protocol';
import { z } from 'zod';

import { getBackoffDelayMs } from './backoff';
import type { TokenSource } from './guestSession';
import { recordAcceptance, recordRefusal, requiredUpdate } from './requiredUpdate';

/** How long the server may take to accept a connection or to answer a ping. */
export const REPLY_TIMEOUT_MS = 5_000;

export interface LiveSocketListener {
  /** Every connection starts with an `authenticated` message. */
  onMessage: (message: ServerMessage) => void;
  /** After `replaced`, the socket waits for `reconnect`; otherwise it retries with backoff. */
  onDisconnect: (reason: 'lost' | 'replaced') => void;
  /** A new attempt has replaced the previous connection. */
  onConnecting?: () => void;
}

export interface LiveSocket {
  /** Drops the message unless the socket is open. */
  send: (message: ClientMessage) => void;
  /** Replaces the connection now. */
  reconnect: () => void;
  /** Connects now, unless a connection is open or an attempt is under way. */
  skipBackoff: () => void;
  /** Treats the connection as lost, and replaces it after the backoff delay. */
  reportFailure: () => void;
  close: () => void;
}

/** Reports when a socket that looks open may be dead. Returns the function that unsubscribes. */
export type SubscribeToResume = (listener: () => void) => () => void;

type Timeout = ReturnType<typeof setTimeout>;

const serverMessageSchema = z.custom<ServerMessage>();

/** Opens an authenticated connection to the server, and keeps it alive until `close`. */
export function openLiveSocket(
  serverUrl: string,
  session: TokenSource,
  listener: LiveSocketListener,
  subscribeToResume: SubscribeToResume,
): LiveSocket {
  let socket: WebSocket | null = null;
  // Identifies the current attempt, so that callbacks of an earlier one are ignored.
  let attemptId = 0;
  let retryCount = 0;
  let isDisconnected = true;
  // One timer at a time: the reply deadline, the next ping, or the next attempt.
  let timer: Timeout | undefined;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function send(message: ClientMessage): void {
    if (socket?.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
  }

  function disconnect(): void {
    attemptId += 1;
    isDisconnected = true;
    clearTimeout(timer);
    socket?.close();
    socket = null;
  }

  function reportFailure(): void {
    disconnect();
    // An unsupported version tries again only when the app resumes.
    if (requiredUpdate.storeUrls === null) setTimer(reconnect, getBackoffDelayMs(retryCount));
    retryCount += 1;
    listener.onDisconnect('lost');
  }

  function sendPing(): void {
    send({ type: 'ping' });
    setTimer(reportFailure, REPLY_TIMEOUT_MS);
  }

  function handleMessage(message: ServerMessage): void {
    if (message.type === 'error') recordRefusal(message.error);
    if (message.type === 'authenticated') recordAcceptance();
    // A connection counts as healthy only after a heartbeat, so one that keeps failing backs off.
    if (message.type === 'pong') retryCount = 0;
    if (message.type === 'authenticated' || message.type === 'pong') {
      setTimer(sendPing, HEARTBEAT_INTERVAL_MS);
    }
    listener.onMessage(message);
  }

  function handleClose(code: number, token: string): void {
    if (code === CLOSE_CODES.replaced) {
      disconnect();
      listener.onDisconnect('replaced');
      return;
    }
    if (code === CLOSE_CODES.unauthorized) session.discardToken(token);
    reportFailure();
  }

  function connect(token: string, isCurrent: () => boolean): void {
    socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + LIVE_PATH);
    setTimer(reportFailure, REPLY_TIMEOUT_MS);
    socket.onopen = () => {
      if (isCurrent()) send({ type: 'auth', token, protocolVersion: PROTOCOL_VERSION });
    };
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      if (isCurrent()) handleMessage(serverMessageSchema.parse(JSON.parse(data)));
    };
    socket.onerror = () => {
      if (isCurrent()) reportFailure();
    };
    socket.onclose = ({ code }) => {
      if (isCurrent()) handleClose(code, token);
    };
  }

  function reconnect(): void {
    disconnect();
    isDisconnected = false;
    listener.onConnecting?.();
    const ownAttemptId = attemptId;
    const isCurrent = (): boolean => ownAttemptId === attemptId;
    session.getToken().then(
      (token) => {
        if (isCurrent()) connect(token, isCurrent);
      },
      () => {
        if (isCurrent()) reportFailure();
      },
    );
  }

  const unsubscribeFromResume = subscribeToResume(reconnect);
  reconnect();

  return {
    send,
    reconnect,
    skipBackoff() {
      if (isDisconnected) reconnect();
    },
    reportFailure,
    close() {
      unsubscribeFromResume();
      disconnect();
    },
  };
}
