import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { LOOPBACK_ADDRESS } from './ports';

const MOVE_REQUEST = /^POST \S+\/moves /;

interface Link {
  client: Socket;
  server: Socket;
  isHalfOpen: boolean;
}

async function connectToFirstAvailable(ports: number[]): Promise<Socket | null> {
  for (const port of ports) {
    const socket = connect({ port, host: LOOPBACK_ADDRESS, noDelay: true });
    const [outcome] = await Promise.allSettled([once(socket, 'connect')]);
    if (outcome.status === 'fulfilled') return socket;
  }
  return null;
}

/** A TCP load balancer that prefers the first of `serverPorts`, and can break its connections. */
export class FaultProxy {
  readonly url: string;
  /** The probability that a move reaches the server and its response is dropped. */
  responseDropRate = 0;
  droppedResponseCount = 0;
  private readonly links = new Set<Link>();
  private readonly listener = createServer({ noDelay: true }, (client) => void this.accept(client));

  constructor(
    private readonly port: number,
    private readonly serverPorts: number[],
  ) {
    this.url = `http://${LOOPBACK_ADDRESS}:${port}`;
  }

  async start(): Promise<void> {
    await once(this.listener.listen(this.port, LOOPBACK_ADDRESS), 'listening');
  }

  /** From now on the open connections pass neither data nor a close. New ones work. */
  makeConnectionsHalfOpen(): void {
    for (const link of this.links) link.isHalfOpen = true;
  }

  closeConnections(): void {
    for (const link of this.links) this.closeLink(link);
  }

  stop(): void {
    this.listener.close();
    this.closeConnections();
  }

  private closeLink(link: Link): void {
    link.client.destroy();
    link.server.destroy();
    this.links.delete(link);
  }

  private async accept(client: Socket): Promise<void> {
    // Every error is followed by `close`.
    client.on('error', () => undefined);
    const server = await connectToFirstAvailable(this.serverPorts);
    if (!server || client.destroyed) {
      client.destroy();
      server?.destroy();
      return;
    }
    server.on('error', () => undefined);
    this.forwardData({ client, server, isHalfOpen: false });
  }

  private forwardData(link: Link): void {
    const { client, server } = link;
    let dropsResponse = false;
    this.links.add(link);
    client.on('data', (chunk: Buffer) => {
      if (link.isHalfOpen) return;
      dropsResponse ||=
        Math.random() < this.responseDropRate && MOVE_REQUEST.test(chunk.toString());
      server.write(chunk);
    });
    server.on('data', (chunk: Buffer) => {
      if (link.isHalfOpen) return;
      if (dropsResponse) {
        this.droppedResponseCount += 1;
        this.closeLink(link);
      } else {
        client.write(chunk);
      }
    });
    for (const socket of [client, server]) {
      socket.on('close', () => {
        if (!link.isHalfOpen) this.closeLink(link);
      });
    }
  }
}
