import { act, renderHook } from '@testing-library/react-native';

import { setEntitlements } from '../../state/entitlements';
import { useEntitlements } from './useEntitlements';

const MONTH_MS = 30 * 24 * 3_600_000;

test.each([
  [MONTH_MS - 1, true],
  [MONTH_MS, false],
])('%i ms into a month of the pass, hasPass is %s', async (elapsedMs, expectedHasPass) => {
  jest.useFakeTimers();
  setEntitlements({ gameIds: [], pass: { expiresAt: Date.now() + MONTH_MS, willRenew: false } });
  const { result } = renderHook(useEntitlements);

  await act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current.hasPass).toBe(expectedHasPass);
});
