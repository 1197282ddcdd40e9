import { setItemAsync } from 'expo-secure-store';
import { z } from 'zod';

import { createMemoryStorage } from '../../test/testServices';
import { deviceSecureStorage } from './deviceSecureStorage';
import { createStorageItem } from './storageItem';

jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
}));

const item = createStorageItem({ key: 'score', version: 2, schema: z.number() });

test('reads the value that was written', async () => {
  const storage = createMemoryStorage();
  await item.write(storage, 26);

  expect(await item.read(storage)).toBe(26);
});

test('reads null after the value is removed', async () => {
  const storage = createMemoryStorage();
  await item.write(storage, 26);

  await item.remove(storage);

  expect(await item.read(storage)).toBeNull();
});

test.each([
  ['truncated JSON', '{"version":2,"val'],
  ['another format version', '{"version":1,"value":26}'],
  ['a value that fails the schema', '{"version":2,"value":"26"}'],
])('reads null for %s', async (_, storedText) => {
  const storage = createMemoryStorage();
  await storage.setItem('score', storedText);

  expect(await item.read(storage)).toBeNull();
});

test('a secure item is stored so that a backup cannot move it to another device', async () => {
  await deviceSecureStorage.setItem('deviceId', 'id');

  expect(setItemAsync).toHaveBeenCalledWith('deviceId', 'id', {
    keychainAccessible: 'thisDeviceOnly',
  });
});
