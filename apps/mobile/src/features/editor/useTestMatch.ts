import { getGame, getItem, resolveCustomRules, type CustomRules } from '@card-table/engine';
import type { CustomGame, TestMatch } from '@card-table/protocol';
import { router, useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { subscribe } from 'valtio';

import { createRandomValue } from '../../api';
import { useServices } from '../../services';
import {
  findTestRecord,
  isTestInProgress,
  saveTestMatch,
  testRecordsStore,
} from '../../state/testMatches';
import { createSoloMatch } from '../solo/createSoloMatch';

function subscribeToRecords(listener: () => void): () => void {
  return subscribe(testRecordsStore.state, listener);
}

/** Returns the finished test match of exactly these rules, and whether another is in progress. */
export function useTestStatus(rules: CustomRules): {
  record: TestMatch | null;
  isInProgress: boolean;
} {
  const record = useSyncExternalStore(subscribeToRecords, () => findTestRecord(rules));
  // The match changes only while its own screen is above this one.
  const isFocused = useIsFocused();
  return { record, isInProgress: isFocused && isTestInProgress(rules) };
}

/** Returns the function that opens a match of a valid game against Easy bots, or resumes it. */
export function useStartTestMatch(): (customGame: CustomGame) => void {
  const services = useServices();
  return (customGame) => {
    if (!isTestInProgress(customGame.rules)) {
      const resolution = resolveCustomRules(customGame.rules);
      if (!resolution.isValid) throw new Error(`customGame ${customGame.id} has invalid rules`);
      const { rules } = resolution;
      const game = getGame(customGame.rules.baseGameId);
      const seatCount = getItem(rules.seatCounts, 0);
      const secrets = { seed: createRandomValue(services), nonce: createRandomValue(services) };
      saveTestMatch(
        createSoloMatch({ game, rules, seatCount, botLevel: 'easy', customGame }, secrets),
      );
    }
    router.navigate('/test-match');
  };
}
