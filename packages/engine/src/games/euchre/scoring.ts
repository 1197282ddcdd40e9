import { getContract } from '../../mechanics/contract';
import { createSideItem, sumScoreItems } from '../../mechanics/scoreItems';
import { TEAM_COUNT } from '../../mechanics/sideCards';
import { countTricks } from '../../mechanics/tricks';
import type { Message } from '../../round/message';
import type { RoundResult } from '../../round/round';
import { getNextSeat, getSeatSide } from '../../round/seats';
import { countSideTricks, type EuchreRound } from './state';

interface Outcome {
  points: number;
  label: Message;
  headline: Message;
}

const MAJORITY: Outcome = {
  points: 1,
  label: { code: 'majorityItem' },
  headline: { code: 'madeIt' },
};
const MARCH: Outcome = { points: 2, label: { code: 'marchItem' }, headline: { code: 'marched' } };
const LONE_MARCH: Outcome = {
  points: 4,
  label: { code: 'loneMarchItem' },
  headline: { code: 'marchedAlone' },
};
const EUCHRE: Outcome = { points: 2, label: { code: 'euchreItem' }, headline: { code: 'euchred' } };

function getOutcome(round: EuchreRound, makerTrickCount: number): Outcome {
  const defenderTrickCount = round.state.completedTricks.length - makerTrickCount;
  if (makerTrickCount <= defenderTrickCount) return EUCHRE;
  if (defenderTrickCount > 0) return MAJORITY;
  return getContract(round).isAlone ? LONE_MARCH : MARCH;
}

export function scoreRound(round: EuchreRound): RoundResult<null> {
  const { completedTricks } = round.state;
  const { makerIndex } = getContract(round);
  const makerTrickCount = countSideTricks(round, makerIndex);
  const outcome = getOutcome(round, makerTrickCount);
  const scoringSeatIndex = outcome === EUCHRE ? getNextSeat(round, makerIndex) : makerIndex;
  const label = { ...outcome.label, value: makerTrickCount, total: completedTricks.length };
  const items = [
    createSideItem(label, TEAM_COUNT, getSeatSide(round, scoringSeatIndex), outcome.points),
  ];
  return {
    points: sumScoreItems(items, TEAM_COUNT),
    items,
    headline: { ...outcome.headline, seatIndex: makerIndex },
    carryOver: null,
    trickCounts: countTricks(round),
  };
}
