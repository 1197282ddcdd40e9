import type { RoundData } from '../round/round';

/** Returns the contract of a round whose bidding has ended. */
export function getContract<Contract>(round: RoundData<{ contract: Contract | null }>): Contract {
  const { contract } = round.state;
  if (contract === null) throw new Error('state.contract is null: the bidding has not ended');
  return contract;
}
