import { resolveRules, type BotLevel, type OptionSelection, type Rules } from '@card-table/engine';
import { router } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { subscribe } from 'valtio';

import { createRandomValue } from '../../api';
import { getGameText } from '../../i18n';
import { useServices, type Services } from '../../services';
import { saveSoloMatch, soloStore } from '../../state/soloMatch';
import { getAccessRequest, type GameSubject } from '../game/gameSubject';
import { createSoloMatch, type SoloSetup } from './createSoloMatch';

interface SoloChoices extends GameSubject {
  seatCount: number;
  houseRules: OptionSelection;
  botLevel: BotLevel;
}

/** Replaces the saved solo match with a newly dealt one. */
export function dealSoloMatch(services: Services, setup: SoloSetup): void {
  const secrets = { seed: createRandomValue(services), nonce: createRandomValue(services) };
  saveSoloMatch(createSoloMatch(setup, secrets));
}

function getSoloRules({ game, custom, houseRules }: SoloChoices): Rules {
  if (custom) return custom.rules;
  const resolution = resolveRules(game, houseRules);
  if (resolution.isValid) return resolution.rules;
  throw new Error(`option ${resolution.invalidOptionId} is invalid for gameId ${game.id}`);
}

/** Returns the function that deals a solo match and opens it. */
export function useStartSoloMatch(): (choices: SoloChoices) => void {
  const services = useServices();
  return (choices) => {
    dealSoloMatch(services, {
      ...getAccessRequest(choices),
      rules: getSoloRules(choices),
      seatCount: choices.seatCount,
      botLevel: choices.botLevel,
      customGame: choices.custom?.customGame,
    });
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

function getCustomGameName(): string | undefined {
  return soloStore.state.saved?.customGame?.name;
}

/** Returns the unfinished solo match, if there is one. A move does not render the caller again. */
export function useSavedSoloMatch(): { gameId: string; name: string } | null {
  const gameId = useSyncExternalStore(subscribeToSoloMatch, getUnfinishedGameId);
  const customGameName = useSyncExternalStore(subscribeToSoloMatch, getCustomGameName);
  return gameId === null ? null : { gameId, name: customGameName ?? getGameText(gameId).name };
}
