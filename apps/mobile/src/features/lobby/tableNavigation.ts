import { router } from 'expo-router';

export function navigateHome(): void {
  router.dismissTo('/');
}

/** Opens a table directly above the tabs, so that at most one table screen is mounted. */
export function openTable(tableId: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.push(`/tables/${tableId}`);
}
