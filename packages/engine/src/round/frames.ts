import { HIDDEN_CARD, type Card } from '../cards/card';
import { repeatItem, sumBy } from '../collections/arrays';
import {
  DEAL_DURATION_MS,
  TRANSFER_DURATION_MS,
  type CallEvent,
  type HoldEvent,
  type TableEvent,
  type TransferEvent,
} from './events';
import { STOCK_ZONE, cloneZones, getCards, type Zones } from './zones';

/** One step of an animation: transfers that run together, then an optional hold. */
export interface Frame {
  /** The zones once the transfers are done. */
  zones: Zones;
  transfers: TransferEvent[];
  calls: CallEvent[];
  hold: HoldEvent | null;
  isDeal: boolean;
}

function findSourceIndex(source: readonly Card[], card: Card, fromIndex?: number): number {
  if (fromIndex !== undefined) return fromIndex;
  const index = source.lastIndexOf(card);
  return index === -1 ? source.lastIndexOf(HIDDEN_CARD) : index;
}

function applyTransfer(zones: Zones, transfer: TransferEvent): void {
  const source = zones[transfer.from] ?? [];
  transfer.cards.forEach((card, index) => {
    source.splice(findSourceIndex(source, card, transfer.fromIndexes?.[index]), 1);
  });
  const destination = (zones[transfer.to] ??= []);
  destination.splice(transfer.toIndex ?? destination.length, 0, ...transfer.cards);
}

function createFrame(zones: Zones): Frame {
  return { zones: cloneZones(zones), transfers: [], calls: [], hold: null, isDeal: false };
}

/** Splits `events` at each hold, and replays them on `zones`. There is at least one frame. */
export function createFrames(zones: Zones, events: readonly TableEvent[]): Frame[] {
  let frame = createFrame(zones);
  const frames = [frame];
  for (const event of events) {
    switch (event.kind) {
      case 'deal':
        frame.zones = { [STOCK_ZONE]: repeatItem(HIDDEN_CARD, event.cardCount) };
        frame.transfers = [];
        frame.isDeal = true;
        break;
      case 'transfer':
        applyTransfer(frame.zones, event);
        frame.transfers.push(event);
        break;
      case 'shuffle':
        frame.zones[event.zoneId] = getCards(frame, event.zoneId).map(() => HIDDEN_CARD);
        break;
      case 'call':
        frame.calls.push(event);
        break;
      case 'hold':
        frame.hold = event;
        frame = createFrame(frame.zones);
        frames.push(frame);
    }
  }
  return frames;
}

export function getFrameDurationMs(frame: Frame): number {
  const holdMs = frame.hold?.durationMs ?? 0;
  if (frame.isDeal) return DEAL_DURATION_MS + holdMs;
  return (frame.transfers.length > 0 ? TRANSFER_DURATION_MS : 0) + holdMs;
}

/** Returns how long the app takes to animate `events`. */
export function getAnimationDurationMs(events: readonly TableEvent[]): number {
  return sumBy(createFrames({}, events), getFrameDurationMs);
}
