import { getItem, getSeatSide, listLeadingSides, type MatchView } from '@card-table/engine';

/** `sharedWin` and `sharedLoss` are ties for first, with and without the viewer's side. */
type Outcome = 'win' | 'loss' | 'sharedWin' | 'sharedLoss' | 'draw' | 'abandoned';

export interface Standing {
  /** Counts from 1. Sides with equal scores share a rank. */
  rank: number;
  /** The lead over the runner-up for a winner; otherwise the distance to the winner. */
  margin: number;
  /** The rounds in which the viewer's side scored best, alone or not. */
  wonRoundCount: number;
}

function getOwnSide({ round }: MatchView): number {
  return getSeatSide(round, round.seatIndex);
}

export function getOutcome(view: MatchView): Outcome {
  const { phase, scores, winningSideIndexes } = view;
  if (phase !== 'finished') return 'abandoned';
  if (winningSideIndexes.length === scores.length) return 'draw';
  const isWinner = winningSideIndexes.includes(getOwnSide(view));
  if (winningSideIndexes.length > 1) return isWinner ? 'sharedWin' : 'sharedLoss';
  return isWinner ? 'win' : 'loss';
}

/** `players` is by seat index. */
export function listWinners<Player>(
  { round, winningSideIndexes }: MatchView,
  players: readonly Player[],
): Player[] {
  return players.filter((_, seatIndex) =>
    winningSideIndexes.includes(getSeatSide(round, seatIndex)),
  );
}

export function isVictory(outcome: Outcome): boolean {
  return outcome === 'win' || outcome === 'sharedWin';
}

export function getStanding(view: MatchView): Standing {
  const { winCondition } = view.round.rules;
  const ownSide = getOwnSide(view);
  // Negated where the lowest score wins, so that a higher value is always better.
  const sign = winCondition.winningScore === 'highest' ? 1 : -1;
  const values = view.scores.map((score) => score * sign);
  const ownValue = getItem(values, ownSide);
  const otherValues = values.filter((_, sideIndex) => sideIndex !== ownSide);
  const wonRounds = view.roundPoints.filter((points) =>
    listLeadingSides(winCondition, points).includes(ownSide),
  );
  return {
    rank: 1 + otherValues.filter((value) => value > ownValue).length,
    margin: Math.abs(ownValue - Math.max(...otherValues)),
    wonRoundCount: wonRounds.length,
  };
}
