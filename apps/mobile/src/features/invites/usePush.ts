import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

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

/** Sends the device's token at launch and on resume, since it can change. It never prompts. */
export function usePushRegistration(): void {
  const api = useApi();
  const { push } = useServices();
  useQuery({
    queryKey: ['pushToken'],
    queryFn: async () => {
      const token = await push.getToken();
      await api.request('POST', '/me/push-token', { token });
      return token;
    },
    enabled: usePushPermission().permission === 'granted',
  });
}
