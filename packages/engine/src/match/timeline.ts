import { getSeatHand } from '../round/zones';
import { listSeats } from '../round/seats';
import { createMatch, type Match, type MatchRecord, type MatchStep } from './match';
import { playMove } from './playMove';

/** An index of a finished match, from which `restoreMatch` reaches any move quickly. */
export interface Timeline {
  record: MatchRecord;
  checkpoints: Match[];
  /** The `seq` of the deal, and of each move that changed the table. */
  stepSeqs: number[];
  /** The first entry of `stepSeqs` in each round, as an index into it. */
  roundStepIndexes: number[];
  /** The largest hand of the first deal. */
  dealtHandSize: number;
}

const CHECKPOINT_INTERVAL = 16;

/** Leaving a round's summary or passing in a race shows nothing, unless it is the last answer. */
function isVisibleStep(previous: Match, { match, events }: MatchStep): boolean {
  if (events.length > 0 || match.promptId !== previous.promptId) return true;
  return match.phase === 'playing' && match.prompt?.kind !== 'race';
}

/** Yields after each move, so that the caller can keep frames short. Null if a move is illegal. */
export function* buildTimeline(record: MatchRecord): Generator<null, Timeline | null> {
  let { match } = createMatch(record.config);
  const { round } = match;
  const handSizes = listSeats(round).map((seatIndex) => getSeatHand(round, seatIndex).length);
  const checkpoints = [match];
  const stepSeqs = [0];
  const roundStepIndexes = [0];

  for (const { seatIndex, move } of record.moves) {
    const step = playMove(match, seatIndex, move);
    if (!step.isAccepted) return null;
    const isNewRound = step.match.round.roundIndex !== match.round.roundIndex;
    if (isNewRound) roundStepIndexes.push(stepSeqs.length);
    if (isVisibleStep(match, step)) stepSeqs.push(step.match.seq);
    match = step.match;
    if (match.seq % CHECKPOINT_INTERVAL === 0) checkpoints.push(match);
    yield null;
  }
  const dealtHandSize = Math.max(...handSizes);
  return { record, checkpoints, stepSeqs, roundStepIndexes, dealtHandSize };
}
