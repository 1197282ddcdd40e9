import { recordSightings, type MatchView, type ShuffleWitness } from '@card-table/engine';
import type { MatchCommitment, NonceRequest } from '@card-table/protocol';

import { createRandomValue } from '../../api';
import type { Services } from '../../services';
import { readWitness, writeWitness } from './witnessStorage';

/** What the phone knows about an online match at one moment. */
export interface MatchObservation {
  commitment: MatchCommitment;
  seatIndex: number;
  /** Null until the cards are dealt. */
  view: MatchView | null;
}

export interface WitnessRecorder {
  observe: (observation: MatchObservation) => void;
  /** Resolves once every earlier observation is recorded. */
  getWitness: () => Promise<ShuffleWitness | null>;
}

/** Records one online match on this phone, and contributes the phone's nonce to its shuffle. */
export function createWitnessRecorder(
  services: Pick<Services, 'storage' | 'getRandomBytes'>,
  matchId: string,
  sendNonce: (request: NonceRequest) => void,
): WitnessRecorder {
  const { storage } = services;
  let isNonceSent = false;
  // Observations are chained on this promise, so that they are recorded in order.
  let latestWitness = readWitness(storage, matchId).catch(() => null);

  function createWitness({ commitment, seatIndex }: MatchObservation): ShuffleWitness {
    const nonce = commitment.nonces === null ? createRandomValue(services) : null;
    return { seatIndex, seedHash: commitment.seedHash, nonce, deals: [] };
  }

  async function recordObservation(
    storedWitness: ShuffleWitness | null,
    observation: MatchObservation,
  ): Promise<ShuffleWitness | null> {
    const { commitment, view } = observation;
    // A hash first received after the match has ended commits the server to nothing.
    if (storedWitness === null && view?.phase === 'finished') return null;

    const earlierWitness = storedWitness ?? createWitness(observation);
    const witness = view ? recordSightings(earlierWitness, view) : earlierWitness;
    if (witness !== storedWitness) {
      // If storage fails, the witness in memory still serves until the app is closed.
      await writeWitness(storage, matchId, witness).catch(() => undefined);
    }
    // The hash is stored first: the nonce protects the deal only if the seed preceded it.
    if (commitment.nonces === null && witness.nonce !== null && !isNonceSent) {
      isNonceSent = true;
      sendNonce({ matchId, nonce: witness.nonce });
    }
    return witness;
  }

  return {
    observe(observation) {
      latestWitness = latestWitness.then((witness) => recordObservation(witness, observation));
    },
    getWitness: () => latestWitness,
  };
}
