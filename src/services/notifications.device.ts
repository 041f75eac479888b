import * as Notifications from 'expo-notifications';

import type { NotificationService } from './notifications';

const CHANNEL_ID = 'step-increase';
const TITLE = 'Step increase';

export function createDeviceNotificationService(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      // Android shows its permission prompt only after a channel exists. On iOS this call does nothing.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: TITLE,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    async schedule(id, date, body) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title: TITLE, body },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  };
}
