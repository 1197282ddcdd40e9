import type { ServerMessage } from '@card-table/protocol';

import type { LiveSocket, LiveSocketListener } from './liveSocket';

type OpenSocket = (listener: LiveSocketListener) => LiveSocket;

interface SocketClient {
  listener: LiveSocketListener;
  /** The table that this client last subscribed to. */
  tableId: string | null;
}

/**
 * The server allows one socket per device. Each call of the returned function gives a handle on
 * that socket, which opens with the first handle and closes with the last.
 */
export function createSharedSocket(openSocket: OpenSocket): OpenSocket {
  const clients = new Set<SocketClient>();
  let socket: LiveSocket | null = null;
  // The `authenticated` message of the current connection, which a later client also needs.
  let authenticatedMessage: ServerMessage | null = null;

  function notifyClients(notify: (listener: LiveSocketListener) => void): void {
    for (const client of [...clients]) if (clients.has(client)) notify(client.listener);
  }

  const socketListener: LiveSocketListener = {
    onMessage(message) {
      if (message.type === 'authenticated') authenticatedMessage = message;
      notifyClients((listener) => listener.onMessage(message));
    },
    onDisconnect(reason) {
      authenticatedMessage = null;
      notifyClients((listener) => listener.onDisconnect(reason));
    },
    onConnecting() {
      authenticatedMessage = null;
    },
  };

  function addClient(client: SocketClient): void {
    clients.add(client);
    const message = authenticatedMessage;
    if (socket === null) socket = openSocket(socketListener);
    else if (message === null) socket.skipBackoff();
    else {
      // Deferred, because the listener uses the handle that its caller has yet to receive.
      void Promise.resolve().then(() => {
        const isCurrent = clients.has(client) && message === authenticatedMessage;
        if (isCurrent) client.listener.onMessage(message);
      });
    }
  }

  function removeClient(client: SocketClient): void {
    if (!clients.delete(client)) return;
    if (clients.size === 0) {
      socket?.close();
      socket = null;
      authenticatedMessage = null;
    } else if (client.tableId !== null && authenticatedMessage !== null) {
      const tableId = [...clients].flatMap((other) => other.tableId ?? []).pop();
      socket?.send(
        tableId === undefined ? { type: 'unsubscribe' } : { type: 'subscribe', tableId },
      );
    }
  }

  return (listener) => {
    const client: SocketClient = { listener, tableId: null };
    const getSocket = (): LiveSocket | null => (clients.has(client) ? socket : null);
    addClient(client);
    return {
      send(message) {
        if (message.type === 'subscribe') client.tableId = message.tableId;
        getSocket()?.send(message);
      },
      reconnect: () => getSocket()?.reconnect(),
      skipBackoff: () => getSocket()?.skipBackoff(),
      reportFailure: () => getSocket()?.reportFailure(),
      close: () => removeClient(client),
    };
  };
}
