// Hard's bidding, from an estimate of the card points by which it would make a garde.
import { PASS_MOVE, type Move } from '../../round/move';
import { createBidMove, listOpenContracts } from './auction';
import { listJustifiedContracts } from './handEvaluation';
import { canRiskPetite, estimateMargin } from './handValue';
import type { Contract } from './rules';
import type { TarotView } from './state';

/** Takes at least a garde where it expects to win, since that doubles the gain. */
export function chooseHardBid(view: TarotView): Move {
  if (estimateMargin(view) < 0) return canRiskPetite(view) ? createBidMove('petite') : PASS_MOVE;
  const justifiedContract = listJustifiedContracts(view).at(-1) ?? 'petite';
  const contract: Contract = justifiedContract === 'petite' ? 'garde' : justifiedContract;
  return listOpenContracts(view).includes(contract) ? createBidMove(contract) : PASS_MOVE;
}
