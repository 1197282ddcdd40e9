import { proxy, subscribe } from 'valtio';
import { deepClone } from 'valtio/utils';

import { createStorageItem, type KeyValueStorage, type StorageItemOptions } from '../services';

interface PersistedStoreOptions<State> extends StorageItemOptions<State> {
  initialState: State;
  /** Replaces `initialState` when nothing is stored. Runs after i18next has started. */
  createFirstLaunchState?: () => State;
}

export interface PersistedStore<State> {
  /** A valtio proxy: mutate it directly and read it with `useSnapshot`. */
  state: State;
  /** Replaces the state with the stored one, then saves every change to `storage`. */
  hydrate: (storage: KeyValueStorage, onError: (error: unknown) => void) => Promise<void>;
}

export function createPersistedStore<State extends object>(
  options: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const item = createStorageItem(options);
  const copyInitialState = (): State => deepClone(options.initialState);
  const { createFirstLaunchState = copyInitialState } = options;
  const state = proxy(copyInitialState());
  let unsubscribe: (() => void) | undefined;

  return {
    state,
    async hydrate(storage, onError) {
      const saveState = (): void => {
        item.write(storage, state).catch(onError);
      };
      unsubscribe?.();
      const storedState = await item.read(storage).catch(onError);
      Object.assign(state, storedState ?? createFirstLaunchState());
      unsubscribe = subscribe(state, saveState);
      // The first-launch state may be random, so it must be saved to be stable across launches.
      if (storedState === null) saveState();
    },
  };
}
