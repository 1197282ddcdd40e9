// When bots move and timers expire. The server and solo play both call this with their own clock.
import type { BotLevel } from '../bots/bot';
import { findMinBy, getItem, repeatItem } from '../collections/arrays';
import type { Game } from '../games/game';
import { getGame } from '../games/registry';
import { createRandom } from '../random/random';
import { redactEvents } from '../round/events';
import { getAnimationDurationMs } from '../round/frames';
import { listPendingSeats } from '../round/round';
import type { Match, MatchStep } from './match';

export type SeatControl = 'connected' | 'disconnected' | BotLevel;

/** Times in milliseconds on the caller's clock. Each is the end of a move's animation. */
export interface MatchClock {
  promptStartedAt: number;
  timerStartedAt: number;
  /** Indexed by seat. */
  lastMoveTimes: number[];
}

export const BOT_SPEEDS = ['slow', 'normal', 'fast'] as const;
export type BotSpeed = (typeof BOT_SPEEDS)[number];

interface Pacing {
  /** Null when the turn timer is off. A race keeps its own timeout. */
  turnTimeoutMs: number | null;
  /** Multiplies bot delays and animation time; 1 in play. */
  paceScale: number;
  /** `normal` by default. It leaves the reaction times of a race as they are. */
  botSpeed?: BotSpeed;
}

export interface AutomaticMove {
  dueAt: number;
  seatIndex: number;
  /** The bot level that chooses the move, or `pass` for `PASS_MOVE`. */
  source: BotLevel | 'pass';
  /** Whether the timer ran out on the seat. */
  isTimeout: boolean;
}

const BOT_TURN_DELAYS_MS: Record<BotSpeed, number> = { slow: 1600, normal: 750, fast: 200 };
const DEFAULT_REACTION_RANGES_MS: NonNullable<Game['reactionRangesMs']> = {
  easy: { min: 1200, max: 3000 },
  hard: { min: 900, max: 2200 },
};

/** Starts every timer at `now`: after the deal, or when play resumes after an interruption. */
export function startClock(match: Match, now: number): MatchClock {
  const lastMoveTimes = repeatItem(now, match.config.seatCount);
  return { promptStartedAt: now, timerStartedAt: now, lastMoveTimes };
}

/** Returns the time at which the players have watched `step`, which was played at `now`. */
export function getAnimationEndTime(step: MatchStep, now: number, paceScale: number): number {
  return now + Math.round(getAnimationDurationMs(redactEvents(step.events, null)) * paceScale);
}

/** Returns the clock after `seatIndex` took `previous` to `next`; see `getAnimationEndTime`. */
export function advanceClock(
  clock: MatchClock,
  move: { previous: Match; next: Match; seatIndex: number },
  animationEndTime: number,
): MatchClock {
  const { previous, next, seatIndex } = move;
  return {
    promptStartedAt: next.promptId === previous.promptId ? clock.promptStartedAt : animationEndTime,
    timerStartedAt: next.timerId === previous.timerId ? clock.timerStartedAt : animationEndTime,
    lastMoveTimes: clock.lastMoveTimes.map((time, index) =>
      index === seatIndex ? animationEndTime : time,
    ),
  };
}

/** Returns the running timer, or null if the prompt waits without limit. */
export function getTimer(
  match: Match,
  clock: MatchClock,
  turnTimeoutMs: number | null,
): { expiresAt: number; durationMs: number } | null {
  if (match.prompt === null) return null;
  const durationMs = match.prompt.kind === 'race' ? match.prompt.timeoutMs : turnTimeoutMs;
  return durationMs === null ? null : { expiresAt: clock.timerStartedAt + durationMs, durationMs };
}

function getReactionMs(match: Match, level: BotLevel, seatIndex: number, startAt: number): number {
  const ranges = getGame(match.config.gameId).reactionRangesMs ?? DEFAULT_REACTION_RANGES_MS;
  const { min, max } = ranges[level];
  // Seeded by the start time, so that the delay stays the same while other seats move.
  return min + createRandom(startAt * match.config.seatCount + seatIndex).nextIndex(max - min + 1);
}

function planSeatMove(
  match: Match,
  clock: MatchClock,
  seat: { seatIndex: number; control: SeatControl },
  { paceScale, botSpeed = 'normal' }: Pacing,
): AutomaticMove[] {
  const { seatIndex, control } = seat;
  if (control === 'connected') return [];
  if (match.phase === 'roundSummary') {
    return [{ dueAt: clock.promptStartedAt, seatIndex, source: 'pass', isTimeout: false }];
  }
  if (control === 'disconnected') return [];
  const lastMoveTime = getItem(clock.lastMoveTimes, seatIndex);
  const startAt = Math.max(clock.promptStartedAt, clock.timerStartedAt, lastMoveTime);
  const delayMs =
    match.prompt?.kind === 'race'
      ? getReactionMs(match, control, seatIndex, startAt)
      : BOT_TURN_DELAYS_MS[botSpeed];
  return [
    {
      dueAt: startAt + Math.round(delayMs * paceScale),
      seatIndex,
      source: control,
      isTimeout: false,
    },
  ];
}

/** Returns the next move that nobody taps for, or null if the match only waits for players. */
export function planAutomaticMove(
  match: Match,
  clock: MatchClock,
  controls: readonly SeatControl[],
  pacing: Pacing,
): AutomaticMove | null {
  const timer = getTimer(match, clock, pacing.turnTimeoutMs);
  const isPassOnTimeout = match.phase === 'roundSummary' || match.prompt?.kind === 'race';
  const plans = listPendingSeats(match.prompt).flatMap((seatIndex): AutomaticMove[] => {
    const seat = { seatIndex, control: getItem(controls, seatIndex) };
    const seatPlans = planSeatMove(match, clock, seat, pacing);
    if (timer === null) return seatPlans;
    const source = isPassOnTimeout ? 'pass' : 'easy';
    return [...seatPlans, { dueAt: timer.expiresAt, seatIndex, source, isTimeout: true }];
  });
  const notifiedSeatIndexes = match.prompt?.kind === 'race' ? match.prompt.notifiedSeatIndexes : [];
  for (const seatIndex of notifiedSeatIndexes ?? []) {
    const seat = { seatIndex, control: getItem(controls, seatIndex) };
    plans.push(...planSeatMove(match, clock, seat, pacing));
  }
  return plans.length === 0 ? null : findMinBy(plans, (plan) => plan.dueAt);
}
