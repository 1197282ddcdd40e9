import type { ApiClient } from '../../api';

export function sendInvite(api: ApiClient, tableId: string, userId: string): Promise<void> {
  return api.request('POST', `/tables/${encodeURIComponent(tableId)}/invites`, { userId });
}
