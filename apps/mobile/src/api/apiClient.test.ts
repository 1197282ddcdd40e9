import { createTestServices } from '../../test/testServices';
import { createApiClient } from './apiClient';
import { ApiError } from './apiError';
import { retryRequest } from './backoff';
import { subscribeToResume } from './resumeEvents';
import { REQUEST_TIMEOUT_MS, RULES_CHECK_REQUEST_TIMEOUT_MS } from './sendRequest';

const createResponse = (status, body) => ({
  ok: status < 400,
  text: async () => (typeof body === 'string' ? body : JSON.stringify(body)),
});
const createErrorResponse = (status, code, params = {}) =>
  createResponse(status, { error: { code, params } });

/** Answers /auth/guest with token-1, token-2 and so on, and any other request with `respond`. */
function mockServer(respond) {
  const deviceIds = [];
  globalThis.fetch = async (url, init) => {
    if (!url.endsWith('/auth/guest')) return respond(init);
    deviceIds.push(JSON.parse(init.body).deviceId);
    return createResponse(200, { token: `token-${deviceIds.length}` });
  };
  return { deviceIds };
}

const respondWithNoTable = () => createResponse(200, { table: null });

beforeEach(() => jest.useFakeTimers());

test('opens one session for concurrent requests', async () => {
  const { deviceIds } = mockServer(respondWithNoTable);
  const api = createApiClient(createTestServices(), subscribeToResume);

  await Promise.all([api.getActiveTable(), api.getActiveTable()]);

  expect(deviceIds).toEqual([expect.stringMatching(/^[0-9a-f]{64}$/)]);
});

test('signs in with the same device id after a relaunch', async () => {
  const { deviceIds } = mockServer(respondWithNoTable);
  const services = createTestServices();

  await createApiClient(services, subscribeToResume).getActiveTable();
  await createApiClient(services, subscribeToResume).getActiveTable();

  expect(deviceIds[1]).toBe(deviceIds[0]);
});

test('renews a refused session and repeats the request', async () => {
  mockServer(({ headers }) =>
    headers.Authorization === 'Bearer token-2'
      ? respondWithNoTable()
      : createErrorResponse(401, 'unauthorized'),
  );

  const response = await createApiClient(createTestServices(), subscribeToResume).getActiveTable();

  expect(response).toEqual({ table: null });
});

test.each([
  [
    'the error of the server',
    createErrorResponse(409, 'alreadyInMatch', { tableId: 'table' }),
    { code: 'alreadyInMatch', params: { tableId: 'table' } },
  ],
  ['internalError for an unknown code', createErrorResponse(418, 'new'), { code: 'internalError' }],
  ['offline for a page that is not JSON', createResponse(200, '<html>'), { code: 'offline' }],
])('rejects with %s', async (_, response, expectedError) => {
  mockServer(() => response);

  const request = createApiClient(createTestServices(), subscribeToResume).getActiveTable();

  await expect(request).rejects.toMatchObject(expectedError);
});

test('waits for the rules check when it opens a table of a custom game', async () => {
  mockServer(({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)));
  const onFailure = jest.fn();
  createApiClient(createTestServices(), subscribeToResume)
    .createTable({ gameId: 'hearts', customGameId: 'draft' })
    .catch(onFailure);

  await jest.advanceTimersByTimeAsync(RULES_CHECK_REQUEST_TIMEOUT_MS - 1);

  expect(onFailure).not.toHaveBeenCalled();
});

test('rejects with offline when the server does not answer in time', async () => {
  mockServer(({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)));
  const failure = createApiClient(createTestServices(), subscribeToResume)
    .getActiveTable()
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await failure).toMatchObject({ code: 'offline' });
});

test.each([
  ['offline', 4],
  ['illegalMove', 1],
])('retryRequest sends a request that fails with %s %d times', async (code, expectedCallCount) => {
  const send = jest.fn().mockRejectedValue(new ApiError(code));

  retryRequest(send).catch(() => undefined);
  await jest.runAllTimersAsync();

  expect(send).toHaveBeenCalledTimes(expectedCallCount);
});
