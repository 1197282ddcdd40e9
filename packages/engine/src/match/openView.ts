// Views without secrets, for the replay of a match that has ended.
import { getGame } from '../games/registry';
import type { RoundEvent, TableEvent } from '../round/events';
import { listSeats } from '../round/seats';
import { createSeatView } from '../round/seatView';
import { cloneZones, getHandZone } from '../round/zones';
import { EMPTY_SELECTION } from '../table/tableDescription';
import type { Match } from './match';
import { createPublicView, createSpectatorView, type MatchView } from './matchView';

/** A spectator's view in which every card is known, and each hand is in its holder's order. */
export function createOpenView(match: Match): MatchView {
  const { round, config } = match;
  const game = getGame(config.gameId);
  const zones = cloneZones(round.zones);
  for (const seatIndex of listSeats(round)) {
    const { hand } = game.describeTable(createSeatView(round, seatIndex), EMPTY_SELECTION);
    zones[getHandZone(seatIndex)] = hand.cards.map(({ card }) => card);
  }
  const view = createSpectatorView(createPublicView(match), config.rules);
  return { ...view, round: { ...view.round, zones } };
}

export function revealEvents(events: readonly RoundEvent[]): TableEvent[] {
  return events.map((event) => (event.kind === 'secretTransfer' ? event.transfer : event));
}
