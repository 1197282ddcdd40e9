import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

type StaticServer = { url: string; stop: () => void };

/** Serves a single-page app from directory on a free loopback port. */
export async function startStaticServer(directory: string): Promise<StaticServer> {
  const server = createServer(sirv(directory, { single: true, dotfiles: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Expected a TCP address for the static server, received ${String(address)}`);
  }
  return {
    url: `http://127.0.0.1:${address.port}`,
    stop: () => {
      server.close().closeAllConnections();
    },
  };
}
