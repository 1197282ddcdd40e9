import {
  createPrivateView,
  createPublicView,
  hasPrivateEvents,
  redactEvents,
  type Match,
  type PrivateView,
} from '@card-table/engine';
import { EMPTY_HAND, type PublicMatchState, type SeatMatchState } from '@card-table/protocol';
import { dequal } from 'dequal/lite';
import type { Clock } from '../clock';
import { publishToTable, publishToUser } from '../live/rooms';
import type { PubSub } from '../pubSub';
import type { Table } from '../tables/table';
import type { ProgressStep } from './matchLifecycle';
import { getTurnTimer, type MatchProgress } from './matchProgress';

/** Turns one table's match into what clients may see. Nothing else sends match state. */
export class MatchPublisher {
  private lastMatch: Match | null = null;
  /** The private views of `lastMatch`, by seat index. */
  private readonly lastHands = new Map<number, PrivateView>();

  constructor(
    private readonly pubSub: PubSub,
    private readonly clock: Clock,
  ) {}

  /** A `seatIndex` of null gets the public state and an empty hand. */
  createSeatState(table: Table, progress: MatchProgress, seatIndex: number | null): SeatMatchState {
    const state = this.createPublicState(table, progress);
    if (seatIndex === null) return { ...state, hand: EMPTY_HAND };
    return { ...state, hand: createPrivateView(progress.match, seatIndex, state.view) };
  }

  /** `previousMatch` is the match before the move, or null for the first deal. */
  publishStep(table: Table, step: ProgressStep, previousMatch: Match | null): void {
    // When another process published the previous move, `lastHands` is not what the clients hold.
    if (previousMatch === null || previousMatch !== this.lastMatch) this.lastHands.clear();
    this.lastMatch = step.progress.match;

    const state = this.createPublicState(table, step.progress);
    const position = { tableId: table.id, matchId: state.matchId, seq: state.seq };
    for (const { index, player } of table.seats) {
      if (!player) {
        // A latecomer who takes the seat over holds the hand that they fetch.
        this.lastHands.delete(index);
        continue;
      }
      const hand = createPrivateView(step.progress.match, index, state.view);
      const isHandUnchanged = dequal(this.lastHands.get(index), hand);
      if (isHandUnchanged && !hasPrivateEvents(step.events, index)) continue;
      this.lastHands.set(index, hand);
      const events = redactEvents(step.events, index);
      publishToUser(this.pubSub, player.id, { type: 'hand', ...position, hand, events });
    }
    const publicEvents = redactEvents(step.events, null);
    publishToTable(this.pubSub, table.id, { type: 'move', ...position, events: publicEvents });
    publishToTable(this.pubSub, table.id, { type: 'state', tableId: table.id, ...state });
  }

  private createPublicState(table: Table, progress: MatchProgress): PublicMatchState {
    const { matchId, match } = progress;
    const timer = getTurnTimer(table, progress, this.clock.now());
    return { matchId, seq: match.seq, view: createPublicView(match), timer };
  }
}
