// Device storage of a player who has equipped designs, for tests and screenshots.
import type { EquippedCosmetics } from '@card-table/protocol';

export function createCollectionStorage(
  choices: Partial<EquippedCosmetics>,
): Record<string, unknown> {
  const equipped = { back: null, face: null, mat: null, ...choices };
  return {
    collection: { version: 1, value: { equipped, pendingChanges: {}, declaredIds: [] } },
  };
}
