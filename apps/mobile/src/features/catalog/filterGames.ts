import type { Game } from '@card-table/engine';
import { normalizeSearchText, parseSearchQuery } from '@card-table/protocol';

const BIG_GROUP_SEAT_COUNT = 6;
const MIN_ID_QUERY_LENGTH = 3;

export const FILTER_IDS = ['all', 'twoPlayers', 'bigGroups', 'tricks', 'quick'] as const;
export type FilterId = (typeof FILTER_IDS)[number];

export interface NamedGame {
  game: Game;
  name: string;
}

export interface CatalogGame extends NamedGame {
  /** Players know a preset, such as Mau-Mau or Escoba, as a game of its own. */
  presetNames: string[];
}

const FILTERS: Record<FilterId, (game: Game) => boolean> = {
  all: () => true,
  twoPlayers: (game) => game.defaultRules.seatCounts.includes(2),
  bigGroups: (game) => Math.max(...game.defaultRules.seatCounts) >= BIG_GROUP_SEAT_COUNT,
  tricks: (game) => game.catalog.tags.includes('tricks'),
  quick: (game) => game.catalog.tags.includes('quick'),
};

/** A game's id spells its English name, which players also know in other languages. */
function matchesQuery({ game, name, presetNames }: CatalogGame, normalizedQuery: string): boolean {
  const names = [name, ...presetNames].map(normalizeSearchText);
  if (names.some((normalizedName) => normalizedName.includes(normalizedQuery))) return true;
  return (
    normalizedQuery.length >= MIN_ID_QUERY_LENGTH &&
    normalizeSearchText(game.id).startsWith(normalizedQuery)
  );
}

export function filterGames(
  games: CatalogGame[],
  filterId: FilterId,
  query: string,
): CatalogGame[] {
  const normalizedQuery = parseSearchQuery(query);
  if (normalizedQuery === null) return [];
  return games.filter(
    (namedGame) => FILTERS[filterId](namedGame.game) && matchesQuery(namedGame, normalizedQuery),
  );
}
