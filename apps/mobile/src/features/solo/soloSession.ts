import {
  advanceClock,
  buildTimeline,
  createMatch,
  createMatchView,
  createSeatView,
  findForcedMove,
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
  type Match,
  type MatchStep,
  type Move,
  type MoveRejection,
  type SeatControl,
} from '@card-table/engine';
import { getDefaultCardBackId } from '@card-table/protocol';
import { proxy } from 'valtio';

import type { Timing } from '../../services';
import { settings, type Profile } from '../../state';
import { screenReader } from '../../state/screenReader';
import type { SavedMatch } from '../../state/soloMatch';
import { getOwnCardDesigns } from '../collection/useDesigns';
import type { SoloActions, TablePlayer, TableSession, TableUpdate } from '../table';
import { cacheDescriptions } from '../table/state/cacheDescriptions';
import { startAutomaticMove } from './automaticPlayer';
import { startBotSearch } from './botSearch';
import { SOLO_SEAT_INDEX } from './createSoloMatch';
import { runInSlices } from './runInSlices';
import { getUndoSeqs, rewindMatch } from './undoHistory';

interface SoloSession extends TableSession {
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
  /** Receives an automatic move's error. Uncaught, it would end the app again at each launch. */
  onError: (error: unknown) => void;
  /** Runs the match's first hint or undo, if the player agrees to what it costs. */
  confirmFirstAssistance: (action: () => void) => void;
}

/** An undo that reaches further back, or past a relaunch, replays the match in slices. */
const MAX_CHECKPOINT_COUNT = 30;

function createPlayer(profile: Profile | null, botLevel: BotLevel | null): TablePlayer {
  const designs = profile ? getOwnCardDesigns() : { backId: getDefaultCardBackId(null) };
  return { profile, botLevel, ...designs, isConnected: true, isReplaceable: false };
}

/** Plays a saved match against bots on this device. The player's turns have no timer. */
export function createSoloSession(initial: SavedMatch, options: SoloSessionOptions): SoloSession {
  const { paceScale, playoutBudgetScale } = options.timing;
  const { config } = initial.match;
  const game = cacheDescriptions(getGame(config.gameId));
  const controls = listSeats(config).map((index): SeatControl =>
    index === SOLO_SEAT_INDEX ? 'connected' : initial.botLevel,
  );
  const players = controls.map((control) =>
    control === 'connected'
      ? createPlayer(options.profile, null)
      : createPlayer(null, initial.botLevel),
  );
  const listeners = new Set<(update: TableUpdate) => void>();
  const undoState = proxy({ canUndo: initial.undoSeqs.length > 0 });
  let checkpoints: Match[] = [];
  let saved = initial;
  let step: MatchStep =
    saved.moves.length === 0 ? createMatch(config) : { match: saved.match, events: [] };
  let clock = startClock(step.match, Date.now());
  let update = createUpdate();
  let lastActivityAt = Date.now();
  /** Cancels the next automatic move, or the replay for an undo. */
  let cancelPendingTask: (() => void) | null = null;
  let isPaused = true;

  function createUpdate(): TableUpdate {
    return {
      view: createMatchView(step.match, SOLO_SEAT_INDEX),
      events: redactEvents(step.events, SOLO_SEAT_INDEX),
      timer: screenReader.isEnabled ? null : getTimer(step.match, clock, null),
    };
  }

  function scheduleAutomaticMove(): void {
    cancelPendingTask?.();
    const { match } = step;
    const pacing = { turnTimeoutMs: null, paceScale, botSpeed: settings.botSpeed };
    const plan = planAutomaticMove(match, clock, controls, pacing);
    if (!plan || isPaused) return;
    // A race would expire before a screen reader has read it out.
    if (plan.seatIndex === SOLO_SEAT_INDEX && screenReader.isEnabled) return;
    const onMove = (move: Move): void => {
      const rejection = applyMove(plan.seatIndex, move, false);
      if (rejection) throw new Error(`automatic move was rejected with code ${rejection.code}`);
    };
    const { onError } = options;
    cancelPendingTask = startAutomaticMove({ match, plan, playoutBudgetScale, onMove, onError });
  }

  function saveMatch(changed: SavedMatch): void {
    saved = changed;
    undoState.canUndo = saved.undoSeqs.length > 0;
    options.save(saved);
  }

  /** Shows the match without an animation, and starts its timers from `startAt`. */
  function restartClock(startAt: number): void {
    clock = startClock(step.match, startAt);
    update = { ...createUpdate(), events: [] };
    listeners.forEach((listener) => listener(update));
    scheduleAutomaticMove();
  }

  function applyMove(seatIndex: number, move: Move, isDecision: boolean): MoveRejection | null {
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
    if (isDecision) checkpoints = [...checkpoints, previous].slice(-MAX_CHECKPOINT_COUNT);
    saveMatch({
      ...saved,
      undoSeqs: getUndoSeqs(saved, step.match, isDecision),
      durationMs: saved.durationMs + now - lastActivityAt,
      match: step.match,
      moves: [...saved.moves, { seatIndex, move }],
      witness: recordSightings(saved.witness, update.view),
    });
    lastActivityAt = now;
    listeners.forEach((listener) => listener(update));
    scheduleAutomaticMove();
    return null;
  }

  function undoDecision(): void {
    const undoSeq = saved.undoSeqs.at(-1);
    if (undoSeq === undefined) return;
    checkpoints = checkpoints.filter(({ seq }) => seq <= undoSeq);
    if (checkpoints.length === 0) {
      cancelPendingTask?.();
      const replay = buildTimeline({ config, moves: saved.moves });
      cancelPendingTask = runInSlices(replay, (timeline) => {
        if (timeline === null) {
          // A log that does not replay costs the undo history, but not the match.
          saveMatch({ ...saved, undoSeqs: [] });
          scheduleAutomaticMove();
          return;
        }
        checkpoints = timeline.checkpoints;
        undoDecision();
      });
      return;
    }
    saveMatch(rewindMatch(saved, undoSeq, checkpoints));
    step = { match: saved.match, events: [] };
    restartClock(Date.now());
  }

  const solo: SoloActions = {
    state: undoState,
    confirmAssistance: (action) =>
      saved.isAssisted ? action() : options.confirmFirstAssistance(action),
    findHint(onMove) {
      saveMatch({ ...saved, isAssisted: true });
      const view = createSeatView(step.match.round, SOLO_SEAT_INDEX);
      return startBotSearch({ game, view, level: 'hard', playoutBudgetScale, onMove });
    },
    undo: undoDecision,
  };

  return {
    game,
    customGame: initial.customGame,
    solo,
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
      if (promptId !== step.match.promptId) return Promise.resolve({ code: 'tooLate' });
      // Undo passes over a move that plays itself.
      const isDecision = step.match.phase === 'playing' && !findForcedMove(game, update.view);
      return Promise.resolve(applyMove(SOLO_SEAT_INDEX, move, isDecision));
    },
    loadShuffleEvidence: () =>
      Promise.resolve({ record: { config, moves: saved.moves }, witness: saved.witness }),
    resume() {
      isPaused = false;
      lastActivityAt = Date.now();
      restartClock(getAnimationEndTime(step, Date.now(), paceScale));
    },
    pause() {
      isPaused = true;
      cancelPendingTask?.();
    },
  };
}
