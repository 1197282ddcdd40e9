// A seat's view travels in two parts: one that the whole table gets, and a private overlay.
import { createRange } from '../collections/arrays';
import type { RoundData, RoundResult, SeatView } from '../round/round';
import { getPrivateZones, redactZones } from '../round/seatView';
import { SPECTATOR_SEAT_INDEX, type Zones } from '../round/zones';
import type { Rules } from '../rules/rules';
import type { Match } from './match';

export interface MatchStatus extends Pick<
  Match,
  'seq' | 'phase' | 'prompt' | 'promptId' | 'scores' | 'winningSideIndexes'
> {
  dealIndex: number;
  /** The score sheet: each scored round's points by side. */
  roundPoints: number[][];
  /** The itemized score of the round just finished; null during play. */
  lastResult: RoundResult | null;
}

/** What everyone at the table may see. It leaves out the rules, which never change. */
export interface PublicMatchView extends MatchStatus {
  round: Omit<RoundData, 'rules' | 'privateStates'>;
}

/** What one seat knows beyond the public view. */
export interface PrivateView {
  /** The zones in which the seat knows more cards, each in full. */
  zones: Zones;
  privateState: unknown;
}

/** A match as one seat knows it. */
export interface MatchView extends MatchStatus {
  round: SeatView;
}

export function createPublicView(
  match: Match,
  publicZones: Zones = redactZones(match.round, null),
): PublicMatchView {
  const { seq, phase, prompt, promptId, scores, winningSideIndexes, results, round } = match;
  const isRoundScored = results.length > round.roundIndex;
  return {
    seq,
    phase,
    prompt,
    promptId,
    scores,
    winningSideIndexes,
    dealIndex: round.shuffleSource.dealIndex,
    roundPoints: results.map((result) => result.points),
    lastResult: isRoundScored ? (results.at(-1) ?? null) : null,
    round: {
      seatCount: round.seatCount,
      dealerIndex: round.dealerIndex,
      roundIndex: round.roundIndex,
      scores: round.scores,
      zones: publicZones,
      state: round.state,
    },
  };
}

/** `publicView` must be the public view of `match`; one serves every seat. */
export function createPrivateView(
  match: Match,
  seatIndex: number,
  publicView: PublicMatchView,
): PrivateView {
  const zones = getPrivateZones(match.round, seatIndex, publicView.round.zones);
  return { zones, privateState: match.round.privateStates[seatIndex] ?? null };
}

export function mergeViews(
  publicView: PublicMatchView,
  privateView: PrivateView,
  seatIndex: number,
  rules: Rules,
): MatchView {
  const { round } = publicView;
  const privateStates = createRange(round.seatCount).map((index) =>
    index === seatIndex ? privateView.privateState : null,
  );
  const zones = { ...round.zones, ...privateView.zones };
  return { ...publicView, round: { ...round, rules, zones, privateStates, seatIndex } };
}

export function createSpectatorView(publicView: PublicMatchView, rules: Rules): MatchView {
  return mergeViews(publicView, { zones: {}, privateState: null }, SPECTATOR_SEAT_INDEX, rules);
}

export function createMatchView(match: Match, seatIndex: number): MatchView {
  const publicView = createPublicView(match);
  const privateView = createPrivateView(match, seatIndex, publicView);
  return mergeViews(publicView, privateView, seatIndex, match.config.rules);
}
