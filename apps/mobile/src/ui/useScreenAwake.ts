import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the phone from locking while the player watches without touching it. */
export function useScreenAwake(): void {
  // Deactivation rejects on Android once the activity is gone, when there is nothing to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
