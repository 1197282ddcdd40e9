import { MAX_FRAME_BYTES } from '@card-table/protocol';
import { upgradeWebSocket } from '@hono/node-server';
import type { Context, MiddlewareHandler } from 'hono';
import { WebSocketServer } from 'ws';
import type { Components } from '../components';
import type { HttpEnvironment } from '../http/environment';
import { LiveConnection } from './LiveConnection';
import { createLiveSocket } from './LiveSocket';

/** Accepts the sockets of `/live` and tracks them for shutdown. */
export class LiveEndpoint {
  readonly socketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES });
  private readonly connections = new Set<LiveConnection>();

  constructor(private readonly components: Components) {}

  createHandler(): MiddlewareHandler {
    return upgradeWebSocket((context: Context<HttpEnvironment>) => {
      let connection: LiveConnection;
      return {
        onOpen: (_event, webSocket) => {
          const socket = createLiveSocket(webSocket, context.env.incoming.socket);
          connection = new LiveConnection(this.components, socket);
          this.connections.add(connection);
        },
        onMessage: (event) => void connection.handleFrame(event.data),
        onClose: () =>
          void connection.handleClose().then(() => this.connections.delete(connection)),
      };
    });
  }

  async stop(): Promise<void> {
    await Promise.all([...this.connections].map((connection) => connection.closeForShutdown()));
    // A half-open socket never completes the closing handshake.
    for (const socket of this.socketServer.clients) socket.terminate();
  }
}
