import { once } from 'node:events';
import { request } from 'node:http';
import { ManualClock } from '../../test/ManualClock';
import { playPendingMoves } from '../../test/playMatch';
import { ServerFixture } from '../../test/ServerFixture';
import { createRandomValue, sendRequest } from '../../test/TestClient';
import { startTestServer } from '../../test/testServer';
import { DRAIN_TIMEOUT_MS } from '../http/createHttpServer';
import { createLogger } from '../logging/createLogger';
import { Readiness } from './Readiness';
import { SHUTDOWN_TIMEOUT_MS, shutDownGracefully } from './shutdown';

const server = new ServerFixture();

const getStatus = async (url) => (await sendRequest(url)).status;

describe('probes', () => {
  test('a started server is ready', async () => {
    expect(await getStatus(`${server.url}/ready`)).toBe(200);
  });

  test('without its database a server is alive but not ready', async () => {
    const { url, services } = await server.startServer();
    await services.database.destroy();

    expect([await getStatus(`${url}/health`), await getStatus(`${url}/ready`)]).toEqual([200, 503]);
  });
});

describe('metrics', () => {
  async function startMetrics() {
    const lines = [];
    const logger = createLogger({ logLevel: 'info' }, { write: (line) => lines.push(line) });
    await server.restart({ variables: { METRICS_PORT: '0' }, services: { logger } });
    const { port } = JSON.parse(lines[0]);
    return async () => (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
  }

  test('count moves under their route pattern', async () => {
    const readMetrics = await startMetrics();
    const { host } = await server.startMatch();

    await playPendingMoves([host]);

    expect((await readMetrics()).split('\n')).toContain(
      'cardtable_http_request_duration_seconds_count{method="POST",route="/tables/:id/moves",status="200"} 1',
    );
  });

  test('count open sockets', async () => {
    const readMetrics = await startMetrics();

    await server.createLobby();

    expect((await readMetrics()).split('\n')).toContain('cardtable_sockets 2');
  });

  test('take no label from an unknown path', async () => {
    const readMetrics = await startMetrics();
    await fetch(`${server.url}/K7QM2X`);

    expect(await readMetrics()).not.toContain('K7QM2X');
  });

  test('are not on the public port', async () => {
    await startMetrics();

    expect(await getStatus(`${server.url}/metrics`)).toBe(404);
  });
});

describe('shutdown', () => {
  const clock = new ManualClock();

  function startServer(variables) {
    const { databaseUrl } = server;
    return startTestServer({ databaseUrl, variables, services: { clock } });
  }

  /** Resolves once the server has received the headers and waits for the body. */
  async function openRequest(url) {
    const headers = { Expect: '100-continue' };
    const outgoing = request(`${url}/auth/guest`, { method: 'POST', headers });
    await once(outgoing, 'continue');
    return outgoing;
  }

  test('finishes a request in flight', async () => {
    const { url, stop } = await startServer();
    const outgoing = await openRequest(url);

    const stopped = stop();
    const [response] = await once(
      outgoing.end(JSON.stringify({ deviceId: createRandomValue() })),
      'response',
    );

    expect(response.resume().statusCode).toBe(200);
    await stopped;
  });

  test('fails readiness but keeps serving during the delay', async () => {
    const { url, stop } = await startServer({ SHUTDOWN_DELAY_SECONDS: '5' });

    const stopped = stop();

    expect([await getStatus(`${url}/health`), await getStatus(`${url}/ready`)]).toEqual([200, 503]);
    await clock.advance(5_000);
    await stopped;
  });

  test('drops a request that outlasts the drain timeout', async () => {
    const { url, stop } = await startServer();
    const failure = once(await openRequest(url), 'error');

    const stopped = stop();
    await clock.advance(DRAIN_TIMEOUT_MS);

    expect(await failure).toMatchObject([{ code: 'ECONNRESET' }]);
    await stopped;
  });

  test('rejects at the deadline when a resource never closes', async () => {
    const components = { config: { shutdownDelayMs: 0 }, clock, readiness: new Readiness({}) };
    const failure = shutDownGracefully(components, () => new Promise(() => undefined)).catch(
      String,
    );

    await clock.advance(SHUTDOWN_TIMEOUT_MS);

    expect(await failure).toBe('Error: Shutdown exceeded 20000 ms');
  });
});
