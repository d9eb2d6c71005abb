import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { alertLinkSchema } from '@/domain/alerts/target';
import { i18n } from '@/locales';
import type { Tray } from './trayTypes';

const CHANNEL = 'alerts';

// Without a handler, nothing is shown while the app is in front.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const tray: Tray = {
  permission: async () => {
    // Android neither asks for permission nor shows an alert until a channel exists.
    if (Platform.OS === 'android')
      await setNotificationChannelAsync(CHANNEL, {
        name: i18n.t('alerts.title'),
        importance: AndroidImportance.HIGH,
      });
    // The status cannot be used: Android says `denied` before it has ever asked.
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'denied';
  },
  askPermission: () => requestPermissionsAsync(),
  show: ({ title, body, ...link }) =>
    scheduleNotificationAsync({
      identifier: link.id,
      content: { title, body, data: link, sound: true },
      trigger: { channelId: CHANNEL },
    }),
  schedule: async (reminders) => {
    await cancelAllScheduledNotificationsAsync();
    for (const { title, body, at, ...link } of reminders)
      await scheduleNotificationAsync({
        identifier: link.id,
        content: { title, body, data: link, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
      });
  },
  onTap: (open) => {
    const handle = (response: NotificationResponse | null): void => {
      if (!response) return;
      // Left in place, it would open again at the next sign-in.
      clearLastNotificationResponse();
      const link = response.notification.request.content.data ?? {};
      if (alertLinkSchema.isValidSync(link, { strict: true })) open(link);
    };
    handle(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },
  dismiss: dismissNotificationAsync,
  dismissAll: dismissAllNotificationsAsync,
};
