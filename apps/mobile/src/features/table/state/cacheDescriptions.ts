import type { Game, SeatView, Selection, TableDescription } from '@card-table/engine';

/**
 * Returns `game` with a `describeTable` that runs once for each view and selection, by identity.
 * A move has several readers of its description, and a Rummy hand is searched for each.
 */
export function cacheDescriptions(game: Game): Game {
  const descriptionsByView = new WeakMap<SeatView, WeakMap<Selection, TableDescription>>();
  return {
    ...game,
    describeTable(view, selection) {
      const descriptions =
        descriptionsByView.get(view) ?? new WeakMap<Selection, TableDescription>();
      const description = descriptions.get(selection) ?? game.describeTable(view, selection);
      descriptions.set(selection, description);
      descriptionsByView.set(view, descriptions);
      return description;
    },
  };
}
