import { excludeItems, GAMES, getGame, getItem, sortBy, type Game } from '@card-table/engine';
import { QUICK_MATCH_BOT_DELAY_MS, type AvatarId } from '@card-table/protocol';

const FREE_GAMES = GAMES.filter((game) => game.catalog.tier === 'free');

export interface QueueEntry {
  userId: string;
  avatarId: AvatarId;
  /** Null accepts any free game. */
  gameId: string | null;
  queuedAt: Date;
  /** The users whom this user has blocked. */
  blockedUserIds: string[];
}

export interface Group {
  game: Game;
  seatCount: number;
  entries: QueueEntry[];
}

function acceptsGame(entry: QueueEntry, game: Game): boolean {
  return entry.gameId === null ? game.catalog.tier === 'free' : entry.gameId === game.id;
}

function hasBlock(first: QueueEntry, second: QueueEntry): boolean {
  return (
    first.blockedUserIds.includes(second.userId) || second.blockedUserIds.includes(first.userId)
  );
}

/** For "any free game", `queuedAt` varies the choice and keeps it stable between polls. */
function chooseGame({ gameId, queuedAt }: QueueEntry): Game {
  if (gameId !== null) return getGame(gameId);
  return getItem(FREE_GAMES, queuedAt.getTime() % FREE_GAMES.length);
}

function createGroup(firstEntry: QueueEntry, candidates: QueueEntry[]): Group {
  const game = chooseGame(firstEntry);
  const seatCount = getItem(game.defaultRules.seatCounts, 0);
  const entries = [firstEntry];
  for (const candidate of excludeItems(candidates, [firstEntry])) {
    if (entries.length === seatCount) break;
    const isBlocked = entries.some((entry) => hasBlock(entry, candidate));
    if (acceptsGame(candidate, game) && !isBlocked) entries.push(candidate);
  }
  return { game, seatCount, entries };
}

function isFull(group: Group): boolean {
  return group.entries.length === group.seatCount;
}

/** Forms disjoint groups, in the order of `entries`, and keeps those that `isAccepted` accepts. */
function collectGroups(entries: QueueEntry[], isAccepted: (group: Group) => boolean): Group[] {
  const groups: Group[] = [];
  let ungroupedEntries = entries;
  for (const entry of entries) {
    if (!ungroupedEntries.includes(entry)) continue;
    const group = createGroup(entry, ungroupedEntries);
    if (!isAccepted(group)) continue;
    groups.push(group);
    ungroupedEntries = excludeItems(ungroupedEntries, group.entries);
  }
  return groups;
}

/** Puts each entry in one group. Players who accept any free game complete the others' groups. */
export function planGroups(entries: QueueEntry[]): Group[] {
  const oldestFirst = sortBy(entries, (entry) => entry.queuedAt.getTime());
  const queue = sortBy(oldestFirst, (entry) => Number(entry.gameId === null));
  const fullGroups = collectGroups(queue, isFull);
  const groupedEntries = fullGroups.flatMap((group) => group.entries);
  return [...fullGroups, ...collectGroups(excludeItems(queue, groupedEntries), () => true)];
}

/** Returns the time until the group's match starts, which is 0 once it is full. */
export function getRemainingMs(group: Group, now: number): number {
  if (isFull(group)) return 0;
  const firstQueuedAt = Math.min(...group.entries.map((entry) => entry.queuedAt.getTime()));
  return Math.max(0, firstQueuedAt + QUICK_MATCH_BOT_DELAY_MS - now);
}
