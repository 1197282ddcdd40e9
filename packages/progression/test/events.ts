import { createRange } from '@card-table/engine';
import {
  addDays,
  applyEvent,
  createProgress,
  type ActivityEvent,
  type LocalDate,
  type MatchEvent,
  type Progress,
} from '../src';

let matchCount = 0;

/** By default a lost, one-round solo match of Cuckoo, which is worth 30 XP. Each has a new id. */
export function createTestMatch(date: LocalDate, changes: Partial<MatchEvent> = {}): MatchEvent {
  matchCount += 1;
  return {
    kind: 'matchFinished',
    date,
    matchId: `test-${matchCount}`,
    finishedAt: Date.parse(date),
    gameId: 'cuckoo',
    outcome: 'loss',
    opposition: 'easyBots',
    roundCount: 1,
    tally: {},
    isOnline: false,
    isAssisted: false,
    isCustom: false,
    ...changes,
  };
}

/** Lists `dayCount` days that end on `lastDate`, each with a chest and `matchesPerDay` matches. */
export function createHistory(
  lastDate: LocalDate,
  dayCount: number,
  matchesPerDay: number,
): ActivityEvent[] {
  return createRange(dayCount).flatMap((dayIndex): ActivityEvent[] => {
    const date = addDays(lastDate, dayIndex + 1 - dayCount);
    const matches = createRange(matchesPerDay).map((index) =>
      createTestMatch(date, {
        gameId: index % 2 === 0 ? 'belote' : 'hearts',
        outcome: index % 3 === 0 ? 'win' : 'loss',
        roundCount: 4,
        tally: index % 2 === 0 ? { tricks: 8, contracts: 2 } : { tricks: 11, cleanRounds: 1 },
      }),
    );
    return [{ kind: 'chestOpened', date }, ...matches];
  });
}

export function applyEvents(events: ActivityEvent[], initial = createProgress()): Progress {
  return events.reduce((progress, event) => applyEvent(progress, event).progress, initial);
}
