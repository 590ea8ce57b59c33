// The phone's local notifications. No push token is ever asked for, so no push service is reached.
// Metro runs the library when one of these is first called, which is only once reminders are wanted.
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  dismissAllNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import words from '../i18n/reminders';

const CHANNEL = 'reminders';
const ANDROID_12 = 31;

// Android files notifications under a channel, which the user can block apart from the app.
async function openChannel() {
  if (Platform.OS !== 'android') return true;
  const channel = await setNotificationChannelAsync(CHANNEL, {
    name: words.channel,
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
  });
  return channel?.importance !== AndroidImportance.NONE;
}

async function isAllowedBy(readPermission) {
  // Android 13 shows its question only once there is a channel.
  const isChannelOpen = await openChannel();
  // On Android, `granted` stays true when the app's notifications are blocked. `status` does not.
  const { status } = await readPermission();
  return isChannelOpen && status === 'granted';
}

/** Whether the system would show a notification. */
export const mayNotify = () => isAllowedBy(getPermissionsAsync);

/** As `mayNotify`, after the system's question if it will still ask it. */
export const askToNotify = () =>
  isAllowedBy(() => requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));

/** Shows notifications over the open app too, and reports a tap on one. Returns a stop. */
export function watchNotifications(onOpened) {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const subscription = addNotificationResponseReceivedListener(() => onOpened());
  return () => subscription.remove();
}

/** Replaces all that are waiting. Each is `{ id, at, title, body }`, by the phone's clock. */
export async function replaceScheduled(notifications) {
  await cancelAllScheduledNotificationsAsync();
  const results = await Promise.allSettled(
    notifications.map(({ id, at, title, body }) =>
      scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
      }),
    ),
  );
  // A failure is reported only once all have settled, so that none can land after the next change.
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}

export const dismissDelivered = () => dismissAllNotificationsAsync();

/** Whether the system has an "Alarms & reminders" setting, without which it may be an hour late. */
export const hasExactAlarmSetting = () =>
  Platform.OS === 'android' && Platform.Version >= ANDROID_12;

/** Where that page cannot be opened, the app's own page has the same switch. */
export const openExactAlarmSetting = () =>
  Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
    Linking.openSettings(),
  );
