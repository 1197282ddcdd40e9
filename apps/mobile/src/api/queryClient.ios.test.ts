import { MutationObserver, timeoutManager } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createMemoryStorage } from '../../test/testServices';
import { clearUserData } from './accountSync';
import {
  CACHED_QUERY_OPTIONS,
  createPersistOptions,
  createQueryClient,
  refetchActiveQueries,
} from './queryClient';

test('a pending mutation sets no zero-delay timer, which could repeat until it settles', async () => {
  const queryClient = createQueryClient();
  const setTimer = jest.spyOn(timeoutManager, 'setTimeout');
  const mutationFn = () => new Promise((resolve) => setImmediate(resolve));

  await new MutationObserver(queryClient, { mutationFn }).mutate();

  expect(setTimer.mock.calls.map(([, delayMs]) => delayMs)).not.toContain(0);
});

describe('after a relaunch, the query cache', () => {
  const query = { queryKey: ['names'], queryFn: async () => ['Luca'], ...CACHED_QUERY_OPTIONS };

  async function restoreClient(previousClient) {
    const options = createPersistOptions(createMemoryStorage());
    await persistQueryClientSave({ ...options, queryClient: previousClient });
    const queryClient = createQueryClient();
    await persistQueryClientRestore({ ...options, queryClient });
    return queryClient;
  }

  async function readAfterRelaunch(previousClient) {
    return (await restoreClient(previousClient)).getQueryData(query.queryKey);
  }

  test('does not fail a query that no screen shows when the app resumes', async () => {
    const previousClient = createQueryClient();
    await previousClient.prefetchQuery(query);
    const queryClient = await restoreClient(previousClient);

    await refetchActiveQueries(queryClient);

    expect(queryClient.getQueryState(query.queryKey).status).toBe('success');
  });

  test('has the last data of a query whose refetch failed', async () => {
    const queryClient = createQueryClient();
    await queryClient.prefetchQuery(query);

    await queryClient.prefetchQuery({
      ...query,
      queryFn: () => Promise.reject(new Error('Connection reset')),
    });

    expect(await readAfterRelaunch(queryClient)).toEqual(['Luca']);
  });

  test('lacks a query that did not opt in', async () => {
    const queryClient = createQueryClient();

    await queryClient.prefetchQuery({ ...query, meta: undefined });

    expect(await readAfterRelaunch(queryClient)).toBeUndefined();
  });

  test("lacks the previous user's data", async () => {
    const queryClient = createQueryClient();
    await queryClient.prefetchQuery(query);

    clearUserData(queryClient);

    expect(await readAfterRelaunch(queryClient)).toBeUndefined();
  });
});
