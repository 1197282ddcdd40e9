import { getGame, getItem, repeatItem, type BotLevel } from '@card-table/engine';
import { HEARTBEAT_INTERVAL_MS, type CreateTableRequest, type Profile } from '@card-table/protocol';
import { afterAll, afterEach, beforeAll, beforeEach, jest } from '@jest/globals';
import { dropDatabase } from '../dev/databaseAdmin';
import type { Database } from '../src/database/schema';
import { signInWithEmail } from './accounts';
import { ManualClock } from './ManualClock';
import { TestClient } from './TestClient';
import {
  createTestDatabase,
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from './testServer';

const TEST_TIMEOUT_MS = 120_000;

export interface TableOptions extends Partial<CreateTableRequest> {
  /** Fills the seats that the host and one guest leave empty. */
  botLevel?: BotLevel;
}

export interface TestTable {
  code: string;
  /** In seat 0. */
  host: TestClient;
  /** In seat 1. */
  guest: TestClient;
}

/** Gives each test of a file a new server and clock, on one database for the file. */
export class ServerFixture {
  clock = new ManualClock();
  url = '';
  databaseUrl = '';
  private servers: TestServer[] = [];
  private clients: TestClient[] = [];

  constructor(private readonly options: TestServerOptions = {}) {
    jest.setTimeout(TEST_TIMEOUT_MS);
    beforeAll(async () => {
      this.databaseUrl = await createTestDatabase();
    });
    beforeEach(async () => {
      this.clock = new ManualClock();
      this.clients = [];
      this.url = (await this.startServer()).url;
    });
    afterEach(async () => {
      await this.database.updateTable('tables').set({ status: 'closed' }).execute();
      await this.database.deleteFrom('seats').execute();
      await this.database.deleteFrom('waiting_players').execute();
      await this.stopServers();
    });
    afterAll(() => dropDatabase(this.databaseUrl));
  }

  get database(): Database {
    return getItem(this.servers, 0).services.database;
  }

  /** Starts a further server on the same database and clock. */
  async startServer(options = this.options): Promise<TestServer> {
    const services = { ...options.services, clock: this.clock };
    const server = await startTestServer({ ...options, databaseUrl: this.databaseUrl, services });
    this.servers.push(server);
    return server;
  }

  async restart({
    downtimeMs = 0,
    ...options
  }: TestServerOptions & { downtimeMs?: number } = {}): Promise<void> {
    await this.stopServers();
    this.clock.skip(downtimeMs);
    this.url = (await this.startServer({ ...this.options, ...options })).url;
  }

  async signIn(profile?: Partial<Profile>): Promise<TestClient> {
    const client = await TestClient.signIn(this, profile);
    this.clients.push(client);
    return client;
  }

  /** Signs a new guest in, by default to a new account. */
  async signInAccount(profile?: Partial<Profile>, email?: string): Promise<TestClient> {
    const client = await signInWithEmail(await TestClient.signIn(this, profile), email);
    this.clients.push(client);
    return client;
  }

  /** Seats two connected players, by default for the shortest match of War. */
  async createLobby({
    gameId = 'war',
    botLevel,
    ...request
  }: TableOptions = {}): Promise<TestTable> {
    const [host, guest] = await Promise.all([this.signIn(), this.signIn()]);
    const matchLength = getItem(getGame(gameId).optionValues.matchLength, 0);
    const code = await host.createTable({
      gameId,
      ...request,
      houseRules: { matchLength, ...request.houseRules },
    });
    await guest.join(code);
    if (botLevel) await host.post('bots', { botLevel });
    await Promise.all([host.connect(), guest.connect()]);
    return { code, host, guest };
  }

  /** Like `createLobby`, and plays through the nonces to the first deal. */
  async startMatch(options: TableOptions = {}): Promise<TestTable> {
    const table = await this.createLobby({ botLevel: 'easy', ...options });
    await table.host.post('start');
    await table.host.sendNonce();
    await table.guest.sendNonce();
    return table;
  }

  /** Advances the clock while every open socket keeps sending its heartbeat. */
  async advanceTime(durationMs: number): Promise<void> {
    const intervalCount = Math.floor(durationMs / HEARTBEAT_INTERVAL_MS);
    const steps = repeatItem(HEARTBEAT_INTERVAL_MS, intervalCount);
    for (const stepMs of [...steps, durationMs % HEARTBEAT_INTERVAL_MS]) {
      await this.receiveEvents();
      await this.clock.advance(stepMs);
    }
    await this.receiveEvents();
  }

  /** Resolves once every open socket has received the events published so far. */
  async receiveEvents(): Promise<void> {
    const connectedClients = this.clients.filter((client) => client.isConnected);
    await Promise.all(connectedClients.map((client) => client.socket.ping()));
  }

  /** Closes the socket of `client`, and waits until `observer` sees the seat disconnected. */
  async disconnect(client: TestClient, observer: TestClient): Promise<void> {
    await observer.socket.ping();
    const startIndex = observer.socket.messages.length;
    await client.socket.close();
    await observer.socket.waitForMessage((message) => message.type === 'seat-update', startIndex);
  }

  private async stopServers(): Promise<void> {
    await Promise.all(this.servers.splice(0).map((server) => server.stop()));
    const connectedClients = this.clients.filter((client) => client.isConnected);
    await Promise.all(connectedClients.map((client) => client.socket.closeCode));
  }
}
