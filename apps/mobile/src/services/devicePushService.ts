// With no notification handler set, nothing shows in the foreground, where the app shows a toast.
import { INVITE_CHANNEL_ID } from '@card-table/protocol';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getExpoPushTokenAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../i18n';
import type { PushPermission, PushService } from './pushService';

/** Android shows neither its permission dialog nor a notification without one. iOS ignores it. */
async function createChannel(): Promise<void> {
  await setNotificationChannelAsync(INVITE_CHANNEL_ID, {
    name: i18n.t('invites.notifications.channelName'),
    importance: AndroidImportance.HIGH,
  });
}

async function renameChannel(): Promise<void> {
  // Creating an existing channel changes its name and keeps the player's choices for it.
  if (await getNotificationChannelAsync(INVITE_CHANNEL_ID)) await createChannel();
}

/** Keeps the channel's name, which Android's settings show, in the app's language. */
export function startChannelNameSync(): void {
  if (Platform.OS === 'android') i18n.on('languageChanged', () => void renameChannel());
}

function toPermission({ granted, canAskAgain }: NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const devicePushService: PushService = {
  getPermission: async () => toPermission(await getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return toPermission(await requestPermissionsAsync());
  },

  async getToken() {
    await createChannel();
    // Takes its `projectId` from `extra.eas` in app.config.js.
    return (await getExpoPushTokenAsync()).data;
  },

  subscribeToTaps(listener) {
    let lastNotificationId: string | null = null;

    function handleResponse({ notification: { request } }: NotificationResponse): void {
      clearLastNotificationResponse();
      // The response that launched the app can also reach the listener.
      if (request.identifier === lastNotificationId) return;
      lastNotificationId = request.identifier;
      listener(request.content.data);
    }

    const subscription = addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
