import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from '@card-table/protocol';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { applyAccount, clearUserData, syncProfile, useApi } from '../../api';
import { useServices } from '../../services';
import { enqueueUserChange, isHouseRuleSetWrite, settings, writeQueue } from '../../state';

export interface SentCode {
  email: string;
  sentAt: number;
}

/** Returns the first of the device's languages that the server writes emails in. */
function useMailLanguage(): Language {
  const [language = DEFAULT_LANGUAGE] = useServices()
    .getPreferredLanguages()
    .flatMap((languageTag) => LANGUAGES.filter((code) => code === languageTag.split('-')[0]));
  return language;
}

export function useRequestCode(): UseMutationResult<SentCode, Error, string> {
  const api = useApi();
  const language = useMailLanguage();
  return useMutation({
    async mutationFn(email: string) {
      await api.account.requestCode({ email, language });
      return { email, sentAt: Date.now() };
    },
  });
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  const language = useMailLanguage();
  return useMutation({
    async mutationFn(code: string) {
      // A new account keeps the guest's name and avatar.
      await syncProfile(api);
      const response = await api.account.verifyCode({ email, code, language });
      applyAccount(response);
      // The account inherits the guest's sets, including those that the server lacks.
      const setWrites = writeQueue.writes.filter(isHouseRuleSetWrite);
      clearUserData(queryClient);
      writeQueue.writes.push(...setWrites);

      const missingSettings = Object.entries(settings).filter(
        ([key]) => !(key in response.settings),
      );
      if (missingSettings.length > 0) {
        enqueueUserChange({ settings: Object.fromEntries(missingSettings) });
      }
    },
  });
}
