import { HIDDEN_CARD, type Card } from '../cards/card';
import { getItem } from '../collections/arrays';
import { hashSeed } from '../random/committedShuffle';
import { redactZones } from '../round/seatView';
import { getHandZone, type Zones } from '../round/zones';
import { createMatch, type MatchRecord } from './match';
import { playMove } from './playMove';
import type { ShuffleWitness, Sighting, WitnessedDeal } from './shuffleWitness';

/** `unavailable` means that the phone stored nothing to check against. */
export type CheckStatus = 'passed' | 'failed' | 'unavailable';

export interface DealCheck {
  dealIndex: number;
  roundIndex: number;
  isMatching: boolean;
  /** How many cards were compared: every card that the seat saw in this deal. */
  cardCount: number;
  /** For display: the seat's hand as it first saw it, or its first cards if it holds no hand. */
  recordedCards: Card[];
  /** What the seed yields in the same positions; `HIDDEN_CARD` where it yields nothing. */
  redealtCards: Card[];
}

export interface ShuffleVerification {
  /** `unavailable` if no check failed but one could not run. */
  status: CheckStatus;
  computedHash: string;
  hashStatus: CheckStatus;
  nonceStatus: CheckStatus;
  dealStatus: CheckStatus;
  deals: DealCheck[];
}

const MAX_SAMPLE_CARD_COUNT = 10;

function toStatus(isPassed: boolean): CheckStatus {
  return isPassed ? 'passed' : 'failed';
}

/** Returns the seat's zones at each of `seqs` that the log reaches before any illegal move. */
function replayZones(
  record: MatchRecord,
  seatIndex: number,
  seqs: Set<number>,
): Map<number, Zones> {
  let { match } = createMatch(record.config);
  const zonesBySeq = new Map([[match.seq, redactZones(match.round, seatIndex)]]);
  for (const loggedMove of record.moves) {
    const outcome = playMove(match, loggedMove.seatIndex, loggedMove.move);
    if (!outcome.isAccepted) break;
    match = outcome.match;
    if (seqs.has(match.seq)) zonesBySeq.set(match.seq, redactZones(match.round, seatIndex));
  }
  return zonesBySeq;
}

function selectSample(deal: WitnessedDeal, seatIndex: number): Sighting[] {
  const handSightings = deal.sightings.filter(({ zoneId }) => zoneId === getHandZone(seatIndex));
  const firstSeq = getItem(deal.sightings, 0).seq;
  const dealtHand = handSightings.filter(({ seq }) => seq === firstSeq);
  return dealtHand.length > 0 ? dealtHand : deal.sightings.slice(0, MAX_SAMPLE_CARD_COUNT);
}

function checkDeals(record: MatchRecord, witness: ShuffleWitness): DealCheck[] {
  const seqs = new Set(witness.deals.flatMap((deal) => deal.sightings.map(({ seq }) => seq)));
  const zonesBySeq = replayZones(record, witness.seatIndex, seqs);
  const getRedealtCard = ({ seq, zoneId, index }: Sighting): Card =>
    zonesBySeq.get(seq)?.[zoneId]?.[index] ?? HIDDEN_CARD;
  return witness.deals.map((deal) => {
    const sample = selectSample(deal, witness.seatIndex);
    return {
      dealIndex: deal.dealIndex,
      roundIndex: deal.roundIndex,
      isMatching: deal.sightings.every((sighting) => getRedealtCard(sighting) === sighting.card),
      cardCount: deal.sightings.length,
      recordedCards: sample.map((sighting) => sighting.card),
      redealtCards: sample.map(getRedealtCard),
    };
  });
}

function combineStatuses(statuses: readonly CheckStatus[]): CheckStatus {
  if (statuses.includes('failed')) return 'failed';
  return statuses.includes('unavailable') ? 'unavailable' : 'passed';
}

/** Checks a finished match's record against what this phone stored while it was played. */
export function verifyShuffle(
  record: MatchRecord,
  witness: ShuffleWitness | null,
): ShuffleVerification {
  const { seed, nonces } = record.config;
  const computedHash = hashSeed(seed);
  const hashStatus = witness ? toStatus(computedHash === witness.seedHash) : 'unavailable';
  const usedNonce = witness ? nonces[witness.seatIndex] : null;
  // A nonce that arrived too late was not used, which weakens the guarantee but proves nothing.
  const nonceStatus =
    witness?.nonce && usedNonce ? toStatus(usedNonce === witness.nonce) : 'unavailable';
  const deals = witness ? checkDeals(record, witness) : [];
  const dealStatus =
    deals.length > 0 ? toStatus(deals.every((deal) => deal.isMatching)) : 'unavailable';
  const status = combineStatuses([hashStatus, nonceStatus, dealStatus]);
  return { status, computedHash, hashStatus, nonceStatus, dealStatus, deals };
}
