import type { WSContext } from 'hono/ws';
import type { Socket } from 'node:net';

/** Unsent bytes beyond the kernel's buffer, at which the client counts as no longer reading. */
const MAX_BUFFERED_BYTES = 262_144;

export interface LiveSocket {
  send(frame: string): void;
  close(code: number): void;
}

/** Writes the frames of one tick, such as a move's `hand`, `move` and `state`, in one system call. */
export function createLiveSocket(webSocket: WSContext, tcpSocket: Socket): LiveSocket {
  return {
    send(frame) {
      if (tcpSocket.writableCorked === 0) {
        if (tcpSocket.writableLength > MAX_BUFFERED_BYTES) {
          // A close frame would wait behind the unsent data.
          tcpSocket.destroy();
          return;
        }
        tcpSocket.cork();
        process.nextTick(() => tcpSocket.uncork());
      }
      webSocket.send(frame);
    },
    close: (code) => webSocket.close(code),
  };
}
