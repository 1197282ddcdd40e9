import { ERROR_STATUSES, MAX_HEADER_BYTES, type ErrorResponse } from '@card-table/protocol';
import { createAdaptorServer, getRequestListener, RequestError } from '@hono/node-server';
import { once } from 'node:events';
import { Server, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import type { WebSocketServer } from 'ws';
import type { Clock } from '../clock';
import { scheduleTimeout } from '../scheduleTimeout';
import { StartupError } from '../StartupError';
import { batchRequests } from './batchRequests';

/** Above a proxy's usual 60 s, so that the proxy never reuses a connection that is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const REQUEST_TIMEOUT_MS = 60_000;
const IDLE_CHECK_INTERVAL_MS = 50;
/** The app gives up on a request after 8 s. */
export const DRAIN_TIMEOUT_MS = 10_000;

const JSON_HEADERS = { 'Content-Type': 'application/json' };
const REFUSAL_STATUS = ERROR_STATUSES.invalidRequest;
const REFUSAL_BODY = JSON.stringify({
  error: { code: 'invalidRequest', params: { reason: 'The request line or a header is invalid' } },
} satisfies ErrorResponse);

type FetchCallback = Parameters<typeof getRequestListener>[0];

/** Node's parser has failed, so no response object exists. */
function refuseUnparsedRequest(_error: Error, socket: Duplex): void {
  const response = [
    `HTTP/1.1 ${REFUSAL_STATUS} ${STATUS_CODES[REFUSAL_STATUS]}`,
    `Content-Type: ${JSON_HEADERS['Content-Type']}`,
    `Content-Length: ${REFUSAL_BODY.length}`,
    'Connection: close',
    '',
    REFUSAL_BODY,
  ];
  if (socket.writable) socket.end(response.join('\r\n'), () => socket.destroy());
  else socket.destroy();
}

/** A `RequestError` means that the `Host` header and the target form no URL. */
function createAdaptorErrorResponse(error: unknown): Response {
  if (!(error instanceof RequestError)) {
    return new Response(null, { status: ERROR_STATUSES.internalError });
  }
  return new Response(REFUSAL_BODY, { status: REFUSAL_STATUS, headers: JSON_HEADERS });
}

/** Also answers with an error code the requests that are too malformed to reach `fetch`. */
export function createHttpServer(fetch: FetchCallback, socketServer: WebSocketServer): Server {
  const server = createAdaptorServer({
    fetch,
    websocket: { server: socketServer },
    serverOptions: {
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
      requestTimeout: REQUEST_TIMEOUT_MS,
      maxHeaderSize: MAX_HEADER_BYTES,
      requireHostHeader: false,
    },
  });
  if (!(server instanceof Server)) throw new Error('createAdaptorServer returned no HTTP/1 server');
  // `createAdaptorServer` does not pass an `errorHandler` on to its own listener.
  const handleRequest = getRequestListener(fetch, { errorHandler: createAdaptorErrorResponse });
  server.removeAllListeners('request');
  server.on(
    'request',
    batchRequests((request, response) => void handleRequest(request, response)),
  );
  server.on('clientError', refuseUnparsedRequest);
  server.on('checkExpectation', (_request, response) => {
    response.writeHead(REFUSAL_STATUS, JSON_HEADERS).end(REFUSAL_BODY);
  });
  return server;
}

interface ListenOptions {
  port: number;
  host?: string;
  /** The environment variable that sets `port`. */
  variableName: string;
}

/** Returns the port, which the system picks when `port` is 0. */
export async function startListening(server: Server, options: ListenOptions): Promise<number> {
  const { port, host, variableName } = options;
  await once(server.listen(port, host), 'listening').catch((cause: unknown) => {
    const message = `Cannot listen on port ${port}. Free it, or set ${variableName} to another.`;
    throw new StartupError(message, { cause });
  });
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error('The server has no TCP address');
  }
  return address.port;
}

/** Stops accepting, and gives the requests in flight `DRAIN_TIMEOUT_MS` to finish. */
export async function closeHttpServer(server: Server, clock: Clock): Promise<void> {
  // `close` ends only the connections that are idle at that moment.
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const cancelTimeout = scheduleTimeout(clock, DRAIN_TIMEOUT_MS, () =>
    server.closeAllConnections(),
  );
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  cancelTimeout();
}
