import {
  createMatch,
  isCard,
  playLegalMove,
  type Card,
  type MatchRecord,
  type MatchStep,
} from '@card-table/engine';

function isKnownBy(mask: number | undefined, seatIndex: number): boolean {
  return ((mask ?? 0) & (1 << seatIndex)) !== 0;
}

/** Reads the true state's knowledge masks, not the redaction code that is under test. */
function listKnownCards({ match, events }: MatchStep, seatIndex: number): Card[] {
  const { knownBy } = match.round;
  const heldCards = Object.keys(knownBy).filter((card) => isKnownBy(knownBy[card], seatIndex));
  const movedCards = events.flatMap((event) =>
    event.kind === 'secretTransfer'
      ? event.transfer.cards.filter((_card, index) => isKnownBy(event.knownBy[index], seatIndex))
      : [],
  );
  return [...heldCards, ...movedCards];
}

/** Returns, by `seq`, every card that the seat has been shown so far in that deal. */
function listVisibleCardsBySeq(record: MatchRecord, seatIndex: number): Set<Card>[] {
  let step = createMatch(record.config);
  let dealCards = listKnownCards(step, seatIndex);
  const visibleCardsBySeq = [new Set(dealCards)];
  for (const loggedMove of record.moves) {
    const previousDealIndex = step.match.round.shuffleSource.dealIndex;
    step = playLegalMove(step.match, loggedMove.seatIndex, loggedMove.move);
    if (step.match.round.shuffleSource.dealIndex !== previousDealIndex) dealCards = [];
    const visibleCards = new Set([...dealCards, ...listKnownCards(step, seatIndex)]);
    visibleCardsBySeq.push(visibleCards);
    dealCards = [...visibleCards];
  }
  return visibleCardsBySeq;
}

/**
 * Returns each card code, as a key or a value anywhere in `payloads`, that the seat may not see.
 * A payload without a `seq` may hold no card at all.
 */
export function findLeakedCards(
  payloads: unknown[],
  record: MatchRecord,
  seatIndex: number,
): string[] {
  const visibleCardsBySeq = listVisibleCardsBySeq(record, seatIndex);
  return payloads.flatMap((payload) => {
    const json = JSON.stringify(payload);
    const seq = Number(/"seq":(\d+)/.exec(json)?.[1]);
    const cards = json.split('"').filter(isCard);
    const leakedCards = cards.filter((card) => !visibleCardsBySeq[seq]?.has(card));
    return leakedCards.map((card) => `${card} at seq ${seq}`);
  });
}
