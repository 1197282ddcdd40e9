import type { Move } from '@card-table/engine';
import type {
  CreateTableRequest,
  CreateTableResponse,
  ErrorResponse,
  GuestSessionRequest,
  MoveRequest,
  MoveResponse,
  Player,
  SeatMatchState,
  SessionResponse,
  TableStateResponse,
} from '@card-table/protocol';
import Joi from 'joi';
import { randomBytes, randomUUID } from 'node:crypto';
import { grantPass } from './purchases';
import { TestSocket } from './TestSocket';

export interface TestResponse<Body> {
  status: number;
  body: Body & Partial<ErrorResponse>;
}

/** Read on every request, so that a client follows a server that restarts on another port. */
interface ServerAddress {
  url: string;
}

export function createRandomValue(): string {
  return randomBytes(32).toString('hex');
}

/** A string `body` is sent as it is, and any other as JSON. */
export async function sendRequest<Body = unknown>(
  url: string,
  {
    method = 'GET',
    body,
    headers,
  }: { method?: string; body?: unknown; headers?: Record<string, string> } = {},
): Promise<TestResponse<Body>> {
  const requestText = typeof body === 'string' ? body : JSON.stringify(body);
  const response = await fetch(url, { method, headers, body: requestText });
  const responseText = await response.text();
  const bodySchema = Joi.object<TestResponse<Body>['body']>();
  return {
    status: response.status,
    body: Joi.attempt(JSON.parse(responseText || '{}'), bodySchema),
  };
}

/** One guest's device: it talks to a real server and keeps everything that it receives. */
export class TestClient {
  readonly responses: unknown[] = [];
  tableId = '';
  private latestSocket: TestSocket | null = null;

  private constructor(
    public server: ServerAddress,
    readonly token: string,
    readonly user: Player,
  ) {}

  static async signIn(
    server: ServerAddress,
    request: Partial<GuestSessionRequest> = {},
  ): Promise<TestClient> {
    const body = { deviceId: createRandomValue(), ...request };
    const response = await sendRequest<SessionResponse>(`${server.url}/auth/guest`, {
      method: 'POST',
      body,
    });
    return new TestClient(server, response.body.token, response.body.user);
  }

  get socket(): TestSocket {
    if (!this.latestSocket) throw new Error(`userId ${this.user.id} has opened no socket`);
    return this.latestSocket;
  }

  get isConnected(): boolean {
    return this.latestSocket?.isOpen ?? false;
  }

  async request<Body = unknown>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<TestResponse<Body>> {
    const headers = { Authorization: `Bearer ${this.token}` };
    const response = await sendRequest<Body>(this.server.url + path, { method, body, headers });
    this.responses.push(response.body);
    return response;
  }

  /** Like `request`, for a request that must succeed. */
  async requestBody<Body = unknown>(method: string, path: string, body?: unknown): Promise<Body> {
    const response = await this.request<Body>(method, path, body);
    const { error } = response.body;
    if (error) throw new Error(`${method} ${path} failed with ${JSON.stringify(error)}`);
    return response.body;
  }

  /** Sends a POST to a route under this client's table. */
  post<Body = unknown>(route: string, body?: unknown): Promise<TestResponse<Body>> {
    return this.request('POST', `/tables/${this.tableId}/${route}`, body);
  }

  /** Returns the new table's code. Buys the pass if the server refuses the table without it. */
  async createTable(request: CreateTableRequest): Promise<string> {
    const { body } = await this.request<CreateTableResponse>('POST', '/tables', request);
    if (body.error?.code === 'gameLocked' || body.error?.code === 'passRequired') {
      await grantPass(this);
      return this.createTable(request);
    }
    if (body.error) throw new Error(`POST /tables failed with ${JSON.stringify(body.error)}`);
    const { id, code } = body;
    this.tableId = id;
    return code;
  }

  async join(code: string): Promise<TestResponse<{ id?: string }>> {
    const response = await this.request<{ id?: string }>('POST', '/tables/join', { code });
    this.tableId = response.body.id ?? this.tableId;
    return response;
  }

  async openSocket(protocolVersion?: number): Promise<TestSocket> {
    this.latestSocket = await TestSocket.open(this.server.url);
    await this.socket.request(
      { type: 'auth', token: this.token, protocolVersion },
      'authenticated',
    );
    return this.socket;
  }

  async connect(protocolVersion?: number): Promise<void> {
    await (await this.openSocket(protocolVersion)).subscribe(this.tableId);
  }

  getState(): Promise<TableStateResponse> {
    return this.requestBody('GET', `/tables/${this.tableId}/state`);
  }

  async getMatch(): Promise<SeatMatchState> {
    const { match } = await this.getState();
    if (!match) throw new Error(`tableId ${this.tableId} has no dealt match`);
    return match;
  }

  async sendNonce(nonce = createRandomValue()): Promise<TestResponse<unknown>> {
    const { table } = await this.getState();
    return this.post('nonce', { matchId: table.match?.id, nonce });
  }

  async createMoveRequest(move: Move): Promise<MoveRequest> {
    const { matchId, view } = await this.getMatch();
    return { moveId: randomUUID(), matchId, promptId: view.promptId, move };
  }

  async sendMove(move: Move): Promise<TestResponse<MoveResponse>> {
    return this.post('moves', await this.createMoveRequest(move));
  }
}
