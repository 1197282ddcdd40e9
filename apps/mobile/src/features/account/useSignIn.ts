import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { applyAccount, clearUserData, syncProfile, useApi } from '../../api';
import { getLanguage } from '../../i18n';
import { enqueueUserChange, isHouseRuleSetWrite, settings, writeQueue } from '../../state';

export interface SentCode {
  email: string;
  sentAt: number;
}

export function useRequestCode(): UseMutationResult<SentCode, Error, string> {
  const api = useApi();
  return useMutation({
    async mutationFn(email: string) {
      await api.account.requestCode({ email, language: getLanguage() });
      return { email, sentAt: Date.now() };
    },
  });
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(code: string) {
      // A new account keeps the guest's name and avatar.
      await syncProfile(api);
      const response = await api.account.verifyCode({ email, code, language: getLanguage() });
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
