import { createRange, getItem } from '@card-table/engine';
import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { pino } from 'pino';
import {
  startSmtpListener,
  type Delivery,
  type SmtpListener,
} from '../../apps/server/dev/smtpListener';
import { createDatabase } from '../../apps/server/src/database/connection';
import type { Database } from '../../apps/server/src/database/schema';
import { FaultProxy } from './FaultProxy';
import { LOOPBACK_ADDRESS, reservePort } from './ports';
import { PostgresCluster } from './PostgresCluster';
import { ServiceProcess } from './ServiceProcess';
import type { SimulatedPlayer } from './SimulatedPlayer';

const SERVER_BUNDLE_PATH = path.join(__dirname, '../../apps/server/dist/main.js');
const SECRET_BYTE_COUNT = 32;
/** Every client has the same address, and a waiting test sends a heartbeat at each poll. */
const UNREACHABLE_LIMIT = '1000000';

function createRedisProcess(port: number): ServiceProcess {
  return new ServiceProcess(port, {
    command: 'redis-server',
    commandArguments: ['--bind', LOOPBACK_ADDRESS, '--port', String(port), '--save', ''],
    variables: { PATH: process.env.PATH },
    readyText: 'Ready to accept connections',
  });
}

/** PostgreSQL, Redis and production server processes on loopback, each server behind a proxy. */
export class Deployment {
  readonly servers: ServiceProcess[] = [];
  readonly proxies: FaultProxy[] = [];
  readonly deliveries: Delivery[] = [];
  /** The players of the current test. */
  readonly players: SimulatedPlayer[] = [];
  readonly database: Database;
  readonly redisUrl: string;
  private smtpListener: SmtpListener | null = null;

  private constructor(
    readonly postgres: PostgresCluster,
    readonly redis: ServiceProcess,
  ) {
    this.database = createDatabase(postgres.url, pino({ level: 'silent' }));
    this.redisUrl = `redis://${LOOPBACK_ADDRESS}:${redis.port}`;
  }

  static async create(): Promise<Deployment> {
    const postgres = new PostgresCluster(await reservePort());
    return new Deployment(postgres, createRedisProcess(await reservePort()));
  }

  /** A single server gets no Redis. */
  async start(serverCount: number): Promise<void> {
    const usesRedis = serverCount > 1;
    await this.postgres.create();
    if (usesRedis) await this.redis.start();
    this.smtpListener = await startSmtpListener((delivery) => this.deliveries.push(delivery));
    const variables = {
      DATABASE_URL: this.postgres.url,
      REDIS_URL: usesRedis ? this.redisUrl : '',
      SESSION_SECRET: randomBytes(SECRET_BYTE_COUNT).toString('hex'),
      PUBLIC_URL: 'https://cardtable.example',
      SMTP_URL: this.smtpListener.url,
      GUESTS_PER_HOUR: UNREACHABLE_LIMIT,
      LIVE_MESSAGES_PER_MINUTE: UNREACHABLE_LIMIT,
    };

    const ports = await Promise.all(createRange(serverCount).map(reservePort));
    for (const port of ports) {
      const server = new ServiceProcess(port, {
        command: process.execPath,
        commandArguments: [SERVER_BUNDLE_PATH],
        variables: { ...variables, PORT: String(port) },
        readyText: 'Server listening',
      });
      const otherPorts = ports.filter((otherPort) => otherPort !== port);
      this.servers.push(server);
      this.proxies.push(new FaultProxy(await reservePort(), [port, ...otherPorts]));
    }
    await Promise.all([this.startServers(), ...this.proxies.map((proxy) => proxy.start())]);
  }

  async startServers(): Promise<void> {
    await Promise.all(this.servers.map((server) => server.start()));
  }

  getServer(serverIndex: number): ServiceProcess {
    return getItem(this.servers, serverIndex);
  }

  /** Bypasses the proxy. */
  getServerUrl(serverIndex: number): string {
    return `http://${LOOPBACK_ADDRESS}:${this.getServer(serverIndex).port}`;
  }

  closePlayers(): void {
    for (const player of this.players.splice(0)) player.close();
  }

  async stop(): Promise<void> {
    this.closePlayers();
    for (const proxy of this.proxies) proxy.stop();
    await Promise.all([...this.servers, this.redis].map((service) => service.kill()));
    await this.postgres.delete();
    await Promise.all([this.database.destroy(), this.smtpListener?.stop()]);
  }
}
