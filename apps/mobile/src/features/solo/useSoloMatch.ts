import { getGame, resolveRules, type BotLevel, type OptionSelection } from '@card-table/engine';
import { router } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { subscribe } from 'valtio';

import { createRandomValue } from '../../api';
import { useServices, type Services } from '../../services';
import { createSoloMatch, type SoloSetup } from './createSoloMatch';
import { saveSoloMatch, soloStore } from '../../state/soloMatch';

interface SoloChoices {
  gameId: string;
  seatCount: number;
  houseRules: OptionSelection;
  botLevel: BotLevel;
}

/** Replaces the saved solo match with a newly dealt one. */
export function dealSoloMatch(services: Services, setup: SoloSetup): void {
  const secrets = { seed: createRandomValue(services), nonce: createRandomValue(services) };
  saveSoloMatch(createSoloMatch(setup, secrets));
}

/** Returns the function that deals a solo match and opens it. */
export function useStartSoloMatch(): (choices: SoloChoices) => void {
  const services = useServices();
  return ({ gameId, seatCount, houseRules, botLevel }) => {
    const game = getGame(gameId);
    const resolution = resolveRules(game, houseRules);
    if (!resolution.isValid) {
      throw new Error(`option ${resolution.invalidOptionId} is invalid for gameId ${gameId}`);
    }
    dealSoloMatch(services, { game, rules: resolution.rules, seatCount, botLevel });
    if (router.canDismiss()) router.dismissAll();
    router.push('/solo');
  };
}

function subscribeToSoloMatch(listener: () => void): () => void {
  return subscribe(soloStore.state, listener);
}

function getUnfinishedGameId(): string | null {
  const match = soloStore.state.saved?.match;
  return match && match.phase !== 'finished' ? match.config.gameId : null;
}

/** Returns the unfinished solo match, if there is one. A move does not render the caller again. */
export function useSavedSoloMatch(): { gameId: string } | null {
  const gameId = useSyncExternalStore(subscribeToSoloMatch, getUnfinishedGameId);
  return gameId === null ? null : { gameId };
}
