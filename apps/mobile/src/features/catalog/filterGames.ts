import type { Game } from '@card-table/engine';
import { normalizeSearchText, parseSearchQuery } from '@card-table/protocol';

const BIG_GROUP_SEAT_COUNT = 6;

export const FILTER_IDS = ['all', 'twoPlayers', 'bigGroups', 'tricks', 'quick'] as const;
export type FilterId = (typeof FILTER_IDS)[number];

export interface NamedGame {
  game: Game;
  name: string;
}

const FILTERS: Record<FilterId, (game: Game) => boolean> = {
  all: () => true,
  twoPlayers: (game) => game.defaultRules.seatCounts.includes(2),
  bigGroups: (game) => Math.max(...game.defaultRules.seatCounts) >= BIG_GROUP_SEAT_COUNT,
  tricks: (game) => game.catalog.tags.includes('tricks'),
  quick: (game) => game.catalog.tags.includes('quick'),
};

export function filterGames(games: NamedGame[], filterId: FilterId, query: string): NamedGame[] {
  const normalizedQuery = parseSearchQuery(query);
  if (normalizedQuery === null) return [];
  return games.filter(
    ({ game, name }) =>
      FILTERS[filterId](game) && normalizeSearchText(name).includes(normalizedQuery),
  );
}
