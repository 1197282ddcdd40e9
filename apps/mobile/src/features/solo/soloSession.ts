import {
  advanceClock,
  createMatch,
  createMatchView,
  getAnimationEndTime,
  getGame,
  getTimer,
  listSeats,
  planAutomaticMove,
  playMove,
  recordSightings,
  redactEvents,
  startClock,
  type BotLevel,
  type MatchStep,
  type Move,
  type MoveRejection,
  type SeatControl,
} from '@card-table/engine';
import { getDefaultCardBackId } from '@card-table/protocol';
import { proxy } from 'valtio';

import type { Timing } from '../../services';
import type { Profile } from '../../state';
import type { TablePlayer, TableSession, TableUpdate } from '../table';
import { startAutomaticMove } from './automaticPlayer';
import { SOLO_SEAT_INDEX } from './createSoloMatch';
import type { SavedMatch } from '../../state/soloMatch';

export interface SoloSession extends TableSession {
  getSaved: () => SavedMatch;
  /** Lets the bots and the timers run. Nothing moves by itself before this, or after `pause`. */
  resume: () => void;
  pause: () => void;
}

interface SoloSessionOptions {
  profile: Profile;
  timing: Timing;
  save: (saved: SavedMatch) => void;
  leave: () => void;
}

function createPlayer(profile: Profile | null, botLevel: BotLevel | null): TablePlayer {
  const backId = getDefaultCardBackId(profile?.avatarId ?? null);
  return { profile, botLevel, backId, isConnected: true, isReplaceable: false };
}

/** Plays a saved match against bots on this device. The player's turns have no timer. */
export function createSoloSession(initial: SavedMatch, options: SoloSessionOptions): SoloSession {
  const { paceScale, playoutBudgetScale } = options.timing;
  const { config } = initial.match;
  const controls = listSeats(config).map((index): SeatControl =>
    index === SOLO_SEAT_INDEX ? 'connected' : initial.botLevel,
  );
  const players = controls.map((control) =>
    control === 'connected'
      ? createPlayer(options.profile, null)
      : createPlayer(null, initial.botLevel),
  );
  const listeners = new Set<(update: TableUpdate) => void>();
  let saved = initial;
  let step: MatchStep =
    saved.moves.length === 0 ? createMatch(config) : { match: saved.match, events: [] };
  let clock = startClock(step.match, Date.now());
  let update = createUpdate();
  let lastActivityAt = Date.now();
  let cancelAutomaticMove: (() => void) | null = null;
  let isPaused = true;

  function createUpdate(): TableUpdate {
    return {
      view: createMatchView(step.match, SOLO_SEAT_INDEX),
      events: redactEvents(step.events, SOLO_SEAT_INDEX),
      timer: getTimer(step.match, clock, null),
    };
  }

  function scheduleAutomaticMove(): void {
    cancelAutomaticMove?.();
    const { match } = step;
    const plan = planAutomaticMove(match, clock, controls, { turnTimeoutMs: null, paceScale });
    if (!plan || isPaused) return;
    const onMove = (move: Move): void => {
      const rejection = applyMove(plan.seatIndex, move);
      if (rejection) throw new Error(`automatic move was rejected with code ${rejection.code}`);
    };
    cancelAutomaticMove = startAutomaticMove({ match, plan, playoutBudgetScale, onMove });
  }

  function applyMove(seatIndex: number, move: Move): MoveRejection | null {
    const previous = step.match;
    const outcome = playMove(previous, seatIndex, move);
    if (!outcome.isAccepted) return outcome.rejection;

    const now = Date.now();
    step = outcome;
    // A move made during an animation is shown after it, so its own animation ends later.
    const animationEndTime = getAnimationEndTime(
      step,
      Math.max(now, clock.promptStartedAt),
      paceScale,
    );
    clock = advanceClock(clock, { previous, next: step.match, seatIndex }, animationEndTime);
    update = createUpdate();
    saved = {
      ...saved,
      durationMs: saved.durationMs + now - lastActivityAt,
      match: step.match,
      moves: [...saved.moves, { seatIndex, move }],
      witness: recordSightings(saved.witness, update.view),
    };
    lastActivityAt = now;
    options.save(saved);
    listeners.forEach((listener) => listener(update));
    scheduleAutomaticMove();
    return null;
  }

  return {
    game: getGame(config.gameId),
    state: proxy({ players, isOffline: false }),
    online: null,
    getUpdate: () => update,
    getSaved: () => saved,
    leave: options.leave,
    subscribeToUpdates(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    submitMove(move, promptId) {
      const isCurrent = promptId === step.match.promptId;
      return Promise.resolve(isCurrent ? applyMove(SOLO_SEAT_INDEX, move) : { code: 'tooLate' });
    },
    loadShuffleEvidence: () =>
      Promise.resolve({ record: { config, moves: saved.moves }, witness: saved.witness }),
    resume() {
      isPaused = false;
      lastActivityAt = Date.now();
      clock = startClock(step.match, getAnimationEndTime(step, Date.now(), paceScale));
      update = { ...createUpdate(), events: [] };
      listeners.forEach((listener) => listener(update));
      scheduleAutomaticMove();
    },
    pause() {
      isPaused = true;
      cancelAutomaticMove?.();
    },
  };
}
