import * as notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { setLanguage } from '../i18n';
import { devicePushService, startChannelNameSync } from './devicePushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const INVITE_RESPONSE = {
  notification: { request: { identifier: '1', content: { data: { tableCode: 'K7QM2X' } } } },
};

beforeEach(() => jest.clearAllMocks());

describe('the notification that launched the app', () => {
  function subscribeAtLaunch() {
    const listener = jest.fn();
    notifications.getLastNotificationResponse.mockReturnValue(INVITE_RESPONSE);
    devicePushService.subscribeToTaps(listener);
    return listener;
  }

  test('is reported before the subscription returns', () => {
    expect(subscribeAtLaunch()).toHaveBeenCalledWith({ tableCode: 'K7QM2X' });
  });

  test('is reported once when its event arrives too', () => {
    const listener = subscribeAtLaunch();
    const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(INVITE_RESPONSE);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

if (Platform.OS === 'android') {
  describe('a change of language', () => {
    beforeAll(startChannelNameSync);

    test('renames the channel', async () => {
      notifications.getNotificationChannelAsync.mockResolvedValue({ id: 'invites' });

      setLanguage('de');
      await new Promise(setImmediate);

      expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
        'invites',
        expect.objectContaining({ name: 'Einladungen an den Tisch' }),
      );
    });

    test('creates no channel', async () => {
      notifications.getNotificationChannelAsync.mockResolvedValue(null);

      setLanguage('fr');
      await new Promise(setImmediate);

      expect(notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
    });
  });
}
