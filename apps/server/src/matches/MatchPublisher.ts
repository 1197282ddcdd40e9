import {
  createSeatViews,
  createViewPatch,
  getItem,
  hasPrivateEvents,
  redactEvents,
  updateSeatViews,
  type Match,
  type SeatViews,
} from '@card-table/engine';
import { EMPTY_HAND, type SeatMatchState, type ViewEvent } from '@card-table/protocol';
import type { Clock } from '../clock';
import { getTableRoom, publishToUser, publishView } from '../live/rooms';
import type { PubSub } from '../pubSub';
import type { Table } from '../tables/table';
import type { ProgressStep } from './matchLifecycle';
import { getTurnTimer, type MatchProgress } from './matchProgress';

interface ViewedStep extends ProgressStep {
  previousViews: SeatViews | null;
  views: SeatViews;
}

/** Turns one table's match into what clients may see. Nothing else sends match state. */
export class MatchPublisher {
  private cachedViews: SeatViews | null = null;

  constructor(
    private readonly pubSub: PubSub,
    private readonly clock: Clock,
  ) {}

  getViews(match: Match): SeatViews {
    if (this.cachedViews?.match !== match) this.cachedViews = createSeatViews(match);
    return this.cachedViews;
  }

  /** A `seatIndex` of null gets the public state and an empty hand. */
  createSeatState(table: Table, progress: MatchProgress, seatIndex: number | null): SeatMatchState {
    const { matchId, match } = progress;
    const { publicView, privateViews } = this.getViews(match);
    const timer = getTurnTimer(table, progress, this.clock.now());
    const hand = seatIndex === null ? EMPTY_HAND : getItem(privateViews, seatIndex);
    return { matchId, seq: match.seq, view: publicView, timer, hand };
  }

  /** `previousMatch` is the match before the move, or null for the first deal. */
  publishStep(table: Table, { progress, events }: ProgressStep, previousMatch: Match | null): void {
    const { match } = progress;
    const previousViews = previousMatch && this.getViews(previousMatch);
    const views = previousViews
      ? updateSeatViews(previousViews, { match, events })
      : createSeatViews(match);
    this.cachedViews = views;

    const step = { progress, events, previousViews, views };
    this.publishHands(table, step);
    this.publishPublicView(table, step);
  }

  private publishHands({ id: tableId, seats }: Table, step: ViewedStep): void {
    const { matchId, match } = step.progress;
    const { seq } = match;
    for (const { index, player } of seats) {
      if (!player) continue;
      const hand = getItem(step.views.privateViews, index);
      const isHandUnchanged = hand === step.previousViews?.privateViews[index];
      if (isHandUnchanged && !hasPrivateEvents(step.events, index)) continue;
      const events = redactEvents(step.events, index);
      publishToUser(this.pubSub, player.id, { type: 'hand', tableId, matchId, seq, hand, events });
    }
  }

  private publishPublicView(table: Table, step: ViewedStep): void {
    const { id: tableId } = table;
    const { matchId } = step.progress;
    const view = step.views.publicView;
    const { seq } = view;
    const events = redactEvents(step.events, null);
    const timer = getTurnTimer(table, step.progress, this.clock.now());
    const patch = step.previousViews && createViewPatch(step.previousViews.publicView, view);

    const wholeEvents: ViewEvent[] = [
      { type: 'move', tableId, matchId, seq, events },
      { type: 'state', tableId, matchId, seq, view, timer },
    ];
    const patchEvents: ViewEvent[] = patch
      ? [{ type: 'patch', tableId, matchId, seq, events, patch, timer }]
      : wholeEvents;
    publishView(this.pubSub, getTableRoom(tableId, 'whole'), wholeEvents);
    publishView(this.pubSub, getTableRoom(tableId, 'patch'), patchEvents);
  }
}
