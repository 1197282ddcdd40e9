import { createProgress } from '@card-table/progression';

import { createHistory, createTestMatch } from '../../../../../packages/progression/test/events';
import { createProgressStorage } from '../../../test/progressStorage';
import { createMemoryStorage } from '../../../test/testServices';
import { ApiError } from '../../api/apiError';
import { accountState } from '../../state';
import { clearProgress, getProgressData, progressStore } from '../../state/progress';
import { readDeviceClock, readPlayerClock } from './playerClock';
import { openChest, trackOnlineMatch } from './recordActivity';
import { syncProgress } from './syncProgress';

const ACCOUNT = { email: 'camille@example.com', friendCode: 'ABCD2345', role: 'player' };
const SERVER_RESPONSE = {
  progress: { ...createProgress(), xp: 999 },
  timeZone: 'Asia/Tokyo',
  serverTime: Date.parse('2030-01-10T20:00Z'),
  rejections: [],
};
const HISTORY = createHistory('2020-01-01', 6, 9);

async function openDevice(events, account = null) {
  const storage = createMemoryStorage(createProgressStorage(events));
  await progressStore.hydrate(storage, (error) => {
    throw error;
  });
  accountState.account = account;
  const request = jest.fn(async () => SERVER_RESPONSE);
  const listSentEvents = () => request.mock.calls.flatMap(([, , body]) => body.events);
  return {
    storage,
    request,
    listSentEvents,
    sync: () => syncProgress({ api: { request }, storage }),
  };
}

describe('for a guest', () => {
  test('sends nothing', async () => {
    const { request, sync } = await openDevice(HISTORY);

    await sync();

    expect(request).not.toHaveBeenCalled();
  });

  test('keeps a history of 1,000 events out of the value that each event saves', async () => {
    const { storage, sync } = await openDevice(createHistory('2020-01-01', 50, 19));

    await sync();

    expect((await storage.getItem('progress')).length).toBeLessThan(3000);
  });

  test('counts an online match once', async () => {
    const { request, sync } = await openDevice([]);
    const event = createTestMatch('2020-01-01', { gameId: 'golf', isCustom: true });
    request.mockResolvedValue({ event, result: null });
    trackOnlineMatch(event.matchId);
    await sync();

    trackOnlineMatch(event.matchId);
    await sync();

    expect(getProgressData().progress.xp).toBe(10);
  });

  test.each([
    ['matchInProgress', ['match']],
    ['matchNotFound', []],
  ])('after %s, still awaits the matches %j', async (code, expectedIds) => {
    const { request, sync } = await openDevice([]);
    request.mockRejectedValue(new ApiError(code));
    trackOnlineMatch('match');

    await sync();

    expect(getProgressData().pendingMatchIds).toEqual(expectedIds);
  });
});

describe('for an account', () => {
  test('sends every event once, in order', async () => {
    const { listSentEvents, sync } = await openDevice(HISTORY, ACCOUNT);

    await sync();
    await sync();

    expect(listSentEvents()).toEqual(HISTORY);
  });

  test('continues from the batch that failed', async () => {
    const { request, listSentEvents, sync } = await openDevice(HISTORY, ACCOUNT);
    request.mockResolvedValueOnce(SERVER_RESPONSE).mockRejectedValueOnce(new ApiError('offline'));
    await expect(sync()).rejects.toThrow('offline');
    request.mockClear();

    await sync();

    expect(listSentEvents()).toEqual(HISTORY.slice(25));
  });

  test('discards only the event that the server names as malformed', async () => {
    const { request, listSentEvents, sync } = await openDevice(HISTORY, ACCOUNT);
    request.mockRejectedValueOnce(new ApiError('invalidRequest', { field: 'events.12.tally.xp' }));

    await sync();

    expect(listSentEvents().slice(25)).toEqual([...HISTORY.slice(0, 12), ...HISTORY.slice(13)]);
  });

  test('keeps a batch whose refusal names no event', async () => {
    const { request, listSentEvents, sync } = await openDevice(HISTORY, ACCOUNT);
    request.mockRejectedValueOnce(new ApiError('invalidRequest', { field: 'timeZone' }));
    await expect(sync()).rejects.toThrow('invalidRequest');
    request.mockClear();

    await sync();

    expect(listSentEvents()).toEqual(HISTORY);
  });

  test('does not send the rest of a refused batch after sign-out', async () => {
    const { request, sync } = await openDevice(HISTORY, ACCOUNT);
    request.mockImplementationOnce(async () => {
      clearProgress();
      throw new ApiError('invalidRequest', { field: 'events.0.date' });
    });

    await sync().catch(() => undefined);

    expect(request).toHaveBeenCalledTimes(1);
  });

  test('sends an event that is recorded during a request', async () => {
    const { request, listSentEvents, sync } = await openDevice([], ACCOUNT);
    request.mockImplementationOnce(async () => {
      openChest();
      return SERVER_RESPONSE;
    });

    await sync();

    expect(listSentEvents()).toMatchObject([{ kind: 'chestOpened' }]);
  });

  test("follows the server's clock and the account's zone", async () => {
    const { sync } = await openDevice([], ACCOUNT);

    await sync();

    expect(readPlayerClock().today).toBe('2030-01-11');
  });

  test("uses the device's zone when the device lacks the account's", async () => {
    const { request, sync } = await openDevice([], ACCOUNT);
    request.mockResolvedValue({ ...SERVER_RESPONSE, timeZone: 'Unknown/Zone' });

    await sync();

    expect(readPlayerClock().timeZone).toBe(readDeviceClock().timeZone);
  });

  test('ignores a reply that arrives after sign-out', async () => {
    const { request, sync } = await openDevice(HISTORY.slice(0, 3), ACCOUNT);
    request.mockImplementationOnce(async () => {
      clearProgress();
      return SERVER_RESPONSE;
    });

    await sync();

    expect(getProgressData().progress.xp).toBe(0);
  });
});

test('sign-out removes the stored pages', async () => {
  const { storage, sync } = await openDevice(HISTORY);
  await sync();

  clearProgress();
  await sync();

  expect(await storage.getItem('progress.page.0')).toBeNull();
});
