// expo-notifications as its iOS and Android sources behave. `system` is the phone around it.
import { Platform } from 'react-native';

const IS_IOS = Platform.OS === 'ios';

export const AndroidImportance = { NONE: 2, DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const listeners = new Set();
let handler = null;

export const system = {
  reset() {
    Object.assign(system, {
      /** 'undetermined', 'granted' or 'denied' */
      permission: 'undetermined',
      /** What the user will answer to the system's question. */
      answer: 'granted',
      questions: 0,
      isAppInFront: true,
      channels: new Map(),
      waiting: new Map(),
      delivered: [],
    });
    handler = null;
  },

  /** Android drops an app's alarms when it is force-stopped, while the library still lists them. */
  forceStop() {
    handler = null;
    if (!IS_IOS) system.waiting.forEach(({ timer }) => clearTimeout(timer));
  },

  tap(notification) {
    system.delivered = system.delivered.filter((other) => other !== notification);
    listeners.forEach((listener) => listener({ notification }));
  },
};
system.reset();

async function deliver(identifier) {
  const { timer, channelId, ...notification } = system.waiting.get(identifier);
  system.waiting.delete(identifier);
  if (system.permission !== 'granted') return;
  if (!IS_IOS && system.channels.get(channelId).importance === AndroidImportance.NONE) return;
  if (system.isAppInFront && !(await handler?.handleNotification())?.shouldShowBanner) return;
  system.delivered.push(notification);
}

function cancel(identifier) {
  clearTimeout(system.waiting.get(identifier)?.timer);
  system.waiting.delete(identifier);
}

export const scheduleNotificationAsync = jest.fn(async ({ identifier, content, trigger }) => {
  if (trigger.type !== 'date') throw new TypeError('The `trigger` object you provided is invalid.');
  const at = IS_IOS ? Math.floor(trigger.date / 1000) * 1000 : trigger.date;
  if (IS_IOS && at <= Date.now()) throw new Error('Failed to schedule notification');
  cancel(identifier);
  if (at < Date.now()) return identifier;
  system.waiting.set(identifier, {
    at,
    title: content.title,
    body: content.body,
    channelId: trigger.channelId,
    // A longer delay would overflow, and no test waits that long.
    timer: setTimeout(() => deliver(identifier), Math.min(at - Date.now(), 2 ** 31 - 1)),
  });
  return identifier;
});

export const cancelAllScheduledNotificationsAsync = jest.fn(async () =>
  [...system.waiting.keys()].forEach(cancel),
);

export async function dismissAllNotificationsAsync() {
  system.delivered = [];
}

// Once a channel exists, its importance is the user's to change.
export async function setNotificationChannelAsync(id, channel) {
  if (IS_IOS) return null;
  if (!system.channels.has(id)) system.channels.set(id, { id, ...channel });
  return system.channels.get(id);
}

export const getPermissionsAsync = async () => ({
  status: system.permission,
  granted: system.permission === 'granted',
});

export async function requestPermissionsAsync() {
  if (system.permission === 'undetermined' && (IS_IOS || system.channels.size > 0)) {
    system.questions += 1;
    system.permission = system.answer;
  }
  return getPermissionsAsync();
}

export function setNotificationHandler(newHandler) {
  handler = newHandler;
}

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
