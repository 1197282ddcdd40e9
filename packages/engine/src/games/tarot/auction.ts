// The bidding, and with five players the call for a partner.
import { filterByRank, type Rank } from '../../cards/card';
import { UNAVAILABLE_MOVE } from '../../mechanics/restrictions';
import type { MoveRejection } from '../../round/message';
import { PASS_MOVE, type Move } from '../../round/move';
import { getHand } from '../../round/zones';
import { CONTRACTS, COURT_RANKS, type Contract } from './rules';
import type { CalledCard, TarotData, TarotView } from './state';

export function createBidMove(contract: Contract): Move {
  return { action: 'bid', cards: [], choice: contract };
}

export function findContract(choice: unknown): Contract | null {
  return CONTRACTS.find((contract) => contract === choice) ?? null;
}

/** Lists the contracts that beat the highest bid so far. */
export function listOpenContracts(round: TarotData): Contract[] {
  const { winningBid } = round.state;
  return CONTRACTS.slice(winningBid ? CONTRACTS.indexOf(winningBid.contract) + 1 : 0);
}

export function isAuctionOver(round: TarotData): boolean {
  return !round.state.bids.includes(null) || listOpenContracts(round).length === 0;
}

export function listBidMoves(view: TarotView): Move[] {
  return [PASS_MOVE, ...listOpenContracts(view).map(createBidMove)];
}

export function validateBid(view: TarotView, move: Move): MoveRejection | null {
  if (move.action === 'pass') return null;
  const contract = findContract(move.choice);
  if (move.action !== 'bid' || contract === null) return UNAVAILABLE_MOVE;
  if (listOpenContracts(view).includes(contract)) return null;
  return { code: 'mustOutbid', term: view.state.winningBid?.contract };
}

export function createCallMove(calledCard: CalledCard): Move {
  return { action: 'declare', cards: [], claimedRank: calledCard.rank, suit: calledCard.suit };
}

/** Lists the king, and each lower court rank for which the viewer holds all the higher ones. */
export function listCallableRanks(view: TarotView): Rank[] {
  const hand = getHand(view);
  const ranks: Rank[] = [];
  for (const rank of COURT_RANKS.filter((courtRank) => view.rules.deck.ranks.includes(courtRank))) {
    ranks.push(rank);
    if (filterByRank(hand, rank).length < view.rules.deck.suits.length) break;
  }
  return ranks;
}

export function listCallableCards(view: TarotView): CalledCard[] {
  return listCallableRanks(view).flatMap((rank) =>
    view.rules.deck.suits.map((suit) => ({ rank, suit })),
  );
}

export function validateCall(view: TarotView, move: Move): MoveRejection | null {
  if (move.action !== 'declare' || !move.suit || !move.claimedRank) return UNAVAILABLE_MOVE;
  if (!view.rules.deck.suits.includes(move.suit)) return UNAVAILABLE_MOVE;
  return listCallableRanks(view).includes(move.claimedRank) ? null : { code: 'mustCallKing' };
}
