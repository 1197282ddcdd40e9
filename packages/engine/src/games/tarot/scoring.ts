import { countWhere, sumBy } from '../../collections/arrays';
import { createScoreItem, sumScoreItems } from '../../mechanics/scoreItems';
import { countTricks } from '../../mechanics/tricks';
import type { Message } from '../../round/message';
import type { RoundResult, ScoreItem } from '../../round/round';
import { listSeats } from '../../round/seats';
import { countOutcome, type DealOutcome } from './outcome';
import type { Contract, Poignee } from './rules';
import { getWinningBid, type TarotData } from './state';

const CONTRACT_POINTS = 25;
const PETIT_AU_BOUT_POINTS = 10;
const MISERE_POINTS = 10;
const ANNOUNCED_SLAM_POINTS = 400;
/** For a slam that was not announced, and against one that was announced and failed. */
const SLAM_POINTS = 200;

export const MULTIPLIERS: Record<Contract, number> = {
  petite: 1,
  garde: 2,
  gardeSans: 4,
  gardeContre: 6,
};

const POIGNEE_POINTS: Record<Poignee, number> = {
  simplePoignee: 20,
  doublePoignee: 30,
  triplePoignee: 40,
};

/** What each defender pays the attack for one reason; negative where the attack pays. */
interface Payment {
  label: Message;
  amount: number;
}

interface Attack {
  seatCount: number;
  takerIndex: number;
  /** Null, or the taker, where the taker plays alone. */
  partnerIndex: number | null;
}

function isContractMade(outcome: DealOutcome): boolean {
  return outcome.cardPoints >= outcome.targetPoints;
}

function listContractPayments(outcome: DealOutcome): Payment[] {
  const { contract, oudlers, cardPoints, targetPoints } = outcome;
  const isMade = isContractMade(outcome);
  const count = MULTIPLIERS[contract];
  const factor = isMade ? count : -count;
  // A half point goes to the side that wins the deal.
  const margin = Math.ceil(Math.abs(cardPoints - targetPoints));
  const marginLabel = { value: margin, total: targetPoints, count, cards: oudlers };
  return [
    {
      label: { code: 'contractItem', term: contract, value: CONTRACT_POINTS, count },
      amount: CONTRACT_POINTS * factor,
    },
    { label: { code: isMade ? 'overItem' : 'shortItem', ...marginLabel }, amount: margin * factor },
  ];
}

function listSlamPayments({ isSlamAnnounced, slamSide }: DealOutcome): Payment[] {
  if (slamSide === 'attack') {
    return isSlamAnnounced
      ? [{ label: { code: 'announcedSlamItem' }, amount: ANNOUNCED_SLAM_POINTS }]
      : [{ label: { code: 'slamItem' }, amount: SLAM_POINTS }];
  }
  const payments: Payment[] = [];
  if (isSlamAnnounced) payments.push({ label: { code: 'failedSlamItem' }, amount: -SLAM_POINTS });
  if (slamSide) payments.push({ label: { code: 'defenceSlamItem' }, amount: -SLAM_POINTS });
  return payments;
}

function listBonusPayments(outcome: DealOutcome): Payment[] {
  const payments: Payment[] = [];
  if (outcome.petitAuBoutSide !== null) {
    const count = MULTIPLIERS[outcome.contract];
    payments.push({
      label: { code: 'petitAuBoutItem', value: PETIT_AU_BOUT_POINTS, count },
      amount: PETIT_AU_BOUT_POINTS * (outcome.petitAuBoutSide === 'attack' ? count : -count),
    });
  }
  // A poignée goes to the side that wins the deal, whoever showed it.
  for (const poignee of outcome.poignees) {
    const points = POIGNEE_POINTS[poignee];
    payments.push({ label: { code: poignee }, amount: isContractMade(outcome) ? points : -points });
  }
  return [...payments, ...listSlamPayments(outcome)];
}

/** Returns what the bonuses are worth to the attack, in card points. */
export function sumBonusPoints(outcome: DealOutcome): number {
  return sumBy(listBonusPayments(outcome), ({ amount }) => amount) / MULTIPLIERS[outcome.contract];
}

/** Each defender pays one share, a partner receives one, and the taker receives the rest. */
function listShares(attack: Attack): number[] {
  const { takerIndex, partnerIndex } = attack;
  const seatIndexes = listSeats(attack);
  const isDefender = (index: number): boolean => index !== takerIndex && index !== partnerIndex;
  const defenderCount = countWhere(seatIndexes, isDefender);
  const partnerCount = attack.seatCount - defenderCount - 1;
  return seatIndexes.map((seatIndex) => {
    if (seatIndex === takerIndex) return defenderCount - partnerCount;
    return isDefender(seatIndex) ? -1 : 1;
  });
}

function createSharedItem(payment: Payment, attack: Attack): ScoreItem {
  const values = listShares(attack).map((share) => share * payment.amount);
  return createScoreItem(payment.label, values);
}

/** Itemizes the score of a contract. Every line sums to zero. */
export function listContractItems(outcome: DealOutcome, attack: Attack): ScoreItem[] {
  const payments = [...listContractPayments(outcome), ...listBonusPayments(outcome)];
  return payments.map((payment) => createSharedItem(payment, attack));
}

/** A misère is personal: every other seat pays it, whatever the sides. */
function listMisereItems(round: TarotData): ScoreItem[] {
  return round.state.miseres.map(({ seatIndex, misere }) =>
    createSharedItem(
      { label: { code: 'misereItem', term: misere }, amount: MISERE_POINTS },
      { seatCount: round.seatCount, takerIndex: seatIndex, partnerIndex: null },
    ),
  );
}

export function scoreRound(round: TarotData): RoundResult<null> {
  const { seatCount } = round;
  const { takerIndex } = getWinningBid(round);
  const outcome = countOutcome(round);
  const attack = { seatCount, takerIndex, partnerIndex: round.state.calledSeatIndex };
  const items = [...listContractItems(outcome, attack), ...listMisereItems(round)];
  return {
    points: sumScoreItems(items, seatCount),
    items,
    headline: {
      code: isContractMade(outcome) ? 'contractMade' : 'contractLost',
      seatIndex: takerIndex,
      term: outcome.contract,
      value: outcome.cardPoints,
      count: outcome.oudlers.length,
    },
    carryOver: null,
    trickCounts: countTricks(round),
  };
}
