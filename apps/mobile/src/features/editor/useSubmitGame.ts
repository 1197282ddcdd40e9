import type { CustomRules, CustomRulesError } from '@card-table/engine';
import type { OwnGame, OwnGameResponse, SubmitGameRequest, TestMatch } from '@card-table/protocol';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { ApiError, getErrorCode, getErrorMessage, syncProfile, useApi } from '../../api';
import { RULES_CHECK_REQUEST_TIMEOUT_MS } from '../../api/sendRequest';
import { removeTestRecord } from '../../state/testMatches';
import { storeServerGame } from '../myGames/libraryActions';
import { MY_GAMES_PATH } from '../myGames/syncMyGames';
import { useFlushDraft } from '../myGames/useMyGames';
import { formatRulesError } from './listProblems';

const rulesErrorsSchema = z.array(z.custom<CustomRulesError>());

export type Submission = UseMutationResult<OwnGame, Error, TestMatch>;

/** Explains a refusal, with the server's own numbers when it refused the rules. */
export function getSubmitErrorMessage(t: TFunction, error: Error): string {
  if (!(error instanceof ApiError) || error.code !== 'invalidCustomRules') {
    return getErrorMessage(error);
  }
  const [rulesError] = rulesErrorsSchema.safeParse(error.params.errors).data ?? [];
  return rulesError ? formatRulesError(t, rulesError) : getErrorMessage(error);
}

/** Sends the saved draft of game `id` for review, with a finished test match of its `rules`. */
export function useSubmitGame(id: string, rules: CustomRules): Submission {
  const api = useApi();
  const flushDraft = useFlushDraft();
  return useMutation({
    async mutationFn(testMatch: TestMatch) {
      await flushDraft(id);
      // The game is published under the author's current name.
      await syncProfile(api);
      const body: SubmitGameRequest = { testMatch };
      const path = `${MY_GAMES_PATH}/${id}/submit`;
      const timeoutMs = RULES_CHECK_REQUEST_TIMEOUT_MS;
      return (await api.request<OwnGameResponse>('POST', path, body, timeoutMs)).game;
    },
    onSuccess: storeServerGame,
    onError(error) {
      // The record no longer replays, as after an update to the base game's rules.
      if (getErrorCode(error) === 'testMatchRequired') removeTestRecord(rules);
    },
  });
}
