import { SECOND } from '@shared-recipe-shopping/core';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { LiveTimerModule } from '@/modules/live-timer';
import type { AlertPermission, Notifier } from './timer-ports';

const CHANNEL_ID = 'timer-alerts';
const isAndroid = Platform.OS === 'android';

// Without a handler, an alert that comes while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Returns the channel as the user has since set it. */
async function ensureChannel() {
  if (!isAndroid) return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Finished timers',
    importance: Notifications.AndroidImportance.HIGH,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
  });
}

export const notifier: Notifier = {
  async schedule(id, at, label) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title: label, body: 'Time is up', sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        // iOS drops the milliseconds, which would ring with a second still on the countdown.
        date: Math.ceil(at / SECOND) * SECOND,
        channelId: CHANNEL_ID,
      },
    });
  },
  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
};

export const alertPermission: AlertPermission = {
  async check() {
    const { granted } = await Notifications.getPermissionsAsync();
    const channel = await ensureChannel();
    if (!granted || channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
    return isAndroid && !LiveTimerModule.canScheduleExactAlarms() ? 'inexact' : 'granted';
  },
  async request() {
    // Android shows no prompt until the app has a channel.
    await ensureChannel();
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || !canAskAgain) return;
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },
  openSettings: (access) =>
    access === 'inexact' ? LiveTimerModule.openExactAlarmSettings() : Linking.openSettings(),
};
