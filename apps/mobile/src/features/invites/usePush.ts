import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorToast, useApi } from '../../api';
import { useServices, type PushPermission } from '../../services';

const PERMISSION_QUERY_KEY = ['pushPermission'];

interface PermissionControl {
  permission: PushPermission | undefined;
  requestPermission: () => void;
}

/** Like every query, it is read again on resume, and so after a visit to the system settings. */
export function usePushPermission(): PermissionControl {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
  });
  const { mutate } = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
    onError: showErrorToast,
  });
  return { permission: data, requestPermission: () => mutate() };
}

/** Sends the device's token at launch, on resume and on a change of language. It never prompts. */
export function usePushRegistration(): void {
  const api = useApi();
  const { push } = useServices();
  const { language } = useTranslation().i18n;
  useQuery({
    queryKey: ['pushToken', language],
    queryFn: async () => {
      const token = await push.getToken();
      await api.request('POST', '/me/push-token', { token, language });
      return token;
    },
    enabled: usePushPermission().permission === 'granted',
  });
}
