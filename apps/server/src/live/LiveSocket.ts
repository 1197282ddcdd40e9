import type { WSContext } from 'hono/ws';
import type { Socket } from 'node:net';

export interface LiveSocket {
  send(frame: string): void;
  close(code: number): void;
}

/** Writes the frames of one tick, such as a move's `hand`, `move` and `state`, in one system call. */
export function createLiveSocket(webSocket: WSContext, tcpSocket: Socket): LiveSocket {
  return {
    send(frame) {
      if (tcpSocket.writableCorked === 0) {
        tcpSocket.cork();
        process.nextTick(() => tcpSocket.uncork());
      }
      webSocket.send(frame);
    },
    close: (code) => webSocket.close(code),
  };
}
