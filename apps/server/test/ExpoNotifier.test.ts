// Every request goes to a loopback server that answers as Expo's push API documents.
import { makeWorkerUtils } from 'graphile-worker';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { pino } from 'pino';
import { dropDatabase } from '../dev/databaseAdmin';
import { ExpoNotifier } from '../src/push/ExpoNotifier';
import { MAX_ATTEMPTS, RECEIPT_DELAY_MS } from '../src/push/expoTasks';
import { createTestDatabase } from './testServer';

const TOKEN = 'ExponentPushToken[phone]';
const MESSAGE = { to: TOKEN, title: 'Table invite', body: 'Luca', data: { tableCode: 'K7QM2X' } };
const TICKET = { body: { data: [{ status: 'ok', id: 'ticket-1' }] } };
const SERVER_ERROR = {
  status: 500,
  body: { errors: [{ code: 'INTERNAL_SERVER_ERROR', message: 'An unknown error occurred.' }] },
};
const NO_RESPONSE = null;

const createRefusal = (error) => ({ status: 'error', message: error, details: { error } });

let databaseUrl;
let workerUtils;
let notifier;
let requests;
let responses;
let unregisteredTokens;

const expoServer = createServer(async (request, response) => {
  requests.push({ url: request.url, headers: request.headers, body: await json(request) });
  const nextResponse = responses.shift();
  if (nextResponse === NO_RESPONSE) return;
  response.writeHead(nextResponse.status ?? 200, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify(nextResponse.body));
});

async function startNotifier(timeoutMs) {
  notifier = new ExpoNotifier({
    origin: `http://127.0.0.1:${expoServer.address().port}`,
    accessToken: 'access-token',
    databaseUrl,
    logger: pino({ level: 'silent' }),
    timeoutMs,
  });
  await notifier.start(async (token) => void unregisteredTokens.push(token));
}

async function listJobs() {
  const query = 'select * from graphile_worker.jobs';
  return (await workerUtils.withPgClient((client) => client.query(query))).rows;
}

/** Waits until Expo has had `requestCount` requests and no job is running. Returns the jobs. */
async function waitForJobs(requestCount) {
  for (;;) {
    const hasRequests = requests.length >= requestCount;
    const jobs = await listJobs();
    if (hasRequests && jobs.every((job) => job.locked_at === null)) return jobs;
    await sleep(20);
  }
}

async function sendMessage(...expoResponses) {
  responses = expoResponses;
  await notifier.send(MESSAGE);
  return waitForJobs(1);
}

async function runJobNow(job, attempts) {
  const requestCount = requests.length + 1;
  await workerUtils.rescheduleJobs([job.id], { runAt: new Date(), attempts });
  return waitForJobs(requestCount);
}

jest.setTimeout(60_000);

beforeAll(async () => {
  databaseUrl = await createTestDatabase();
  workerUtils = await makeWorkerUtils({ connectionString: databaseUrl });
  await once(expoServer.listen(0, '127.0.0.1'), 'listening');
});

beforeEach(async () => {
  requests = [];
  unregisteredTokens = [];
  await startNotifier();
});

afterEach(async () => {
  await notifier.stop();
  await workerUtils.completeJobs((await listJobs()).map((job) => job.id));
});

afterAll(async () => {
  expoServer.close();
  await workerUtils.release();
  await dropDatabase(databaseUrl);
});

test('sends the message with high priority, a 30-minute ttl and the Android channel', async () => {
  await sendMessage(TICKET);

  expect(requests).toMatchObject([
    {
      url: '/--/api/v2/push/send',
      headers: { authorization: 'Bearer access-token' },
      body: [{ ...MESSAGE, priority: 'high', ttl: 1800, channelId: 'invites' }],
    },
  ]);
});

test('schedules the receipt check 15 minutes after the ticket', async () => {
  const startTime = Date.now();
  const [job] = await sendMessage(TICKET);

  expect(job.task_identifier).toBe('checkPushReceipt');
  expect(job.run_at.getTime()).toBeGreaterThanOrEqual(startTime + RECEIPT_DELAY_MS);
});

test('fetches the receipt of the ticket, also after a restart', async () => {
  const [job] = await sendMessage(TICKET, { body: { data: { 'ticket-1': { status: 'ok' } } } });
  await notifier.stop();
  await startNotifier();

  expect(await runJobNow(job)).toEqual([]);
  expect(requests[1]).toMatchObject({
    url: '/--/api/v2/push/getReceipts',
    body: { ids: ['ticket-1'] },
  });
});

test('reports the token of a DeviceNotRegistered ticket', async () => {
  await sendMessage({ body: { data: [createRefusal('DeviceNotRegistered')] } });

  expect(unregisteredTokens).toEqual([TOKEN]);
});

test('reports the token of a DeviceNotRegistered receipt', async () => {
  const receipts = { body: { data: { 'ticket-1': createRefusal('DeviceNotRegistered') } } };
  const [job] = await sendMessage(TICKET, receipts);
  await runJobNow(job);

  expect(unregisteredTokens).toEqual([TOKEN]);
});

test('keeps the token and does not retry after InvalidCredentials', async () => {
  const jobs = await sendMessage({ body: { data: [createRefusal('InvalidCredentials')] } });

  expect({ jobs, unregisteredTokens }).toEqual({ jobs: [], unregisteredTokens: [] });
});

test('sends again after a server error', async () => {
  const [job] = await sendMessage(SERVER_ERROR, TICKET);

  expect(await runJobNow(job)).toMatchObject([{ task_identifier: 'checkPushReceipt' }]);
});

test('schedules a retry after MessageRateExceeded', async () => {
  const jobs = await sendMessage({ body: { data: [createRefusal('MessageRateExceeded')] } });

  expect(jobs).toMatchObject([{ task_identifier: 'sendPush', attempts: 1 }]);
});

test('schedules a retry after a timeout', async () => {
  await notifier.stop();
  await startNotifier(500);

  expect(await sendMessage(NO_RESPONSE)).toMatchObject([
    { task_identifier: 'sendPush', attempts: 1 },
  ]);
});

test('schedules a retry when the receipt is not available yet', async () => {
  const [job] = await sendMessage(TICKET, { body: { data: {} } });

  expect(await runJobNow(job)).toMatchObject([
    { task_identifier: 'checkPushReceipt', attempts: 1 },
  ]);
});

test('discards the job after its last attempt', async () => {
  const [job] = await sendMessage(SERVER_ERROR, SERVER_ERROR);

  expect(await runJobNow(job, MAX_ATTEMPTS - 1)).toEqual([]);
});
