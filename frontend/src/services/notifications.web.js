// A browser cannot schedule a notification, so a timer shows each one while the tab is open.
import { SECOND } from '@hov-declare/core/limits';
import { createSignal } from './signal';

// Timers stand still while a computer sleeps, and overflow at 25 days, so the clock is read often.
const LONGEST_WAIT = 30 * SECOND;

const opened = createSignal();
const delivered = new Map();
let timer;

function show({ id, title, body }) {
  // The tag keeps two open tabs from showing the same reminder twice.
  const notification = new window.Notification(title, { body, tag: `${id}/${title}` });
  notification.onclick = () => {
    window.focus();
    notification.close();
    opened.emit();
  };
  delivered.set(notification.tag, notification);
}

function showWhenDue(notifications) {
  clearTimeout(timer);
  const now = Date.now();
  const waiting = notifications.filter(({ at }) => at > now);
  if (waiting.length > 0) {
    const wait = Math.min(LONGEST_WAIT, ...waiting.map(({ at }) => at - now));
    timer = setTimeout(() => showWhenDue(waiting), wait);
  }
  notifications.filter(({ at }) => at <= now).forEach(show);
}

// An iPhone's browser has no `Notification`. Android's grants the permission, and then throws.
const canNotify = () => Boolean(window.Notification) && !/Android/.test(navigator.userAgent);

export const mayNotify = async () => canNotify() && window.Notification.permission === 'granted';

export const askToNotify = async () =>
  canNotify() && (await window.Notification.requestPermission()) === 'granted';

export const watchNotifications = opened.subscribe;

export const replaceScheduled = async (notifications) => showWhenDue(notifications);

export async function dismissDelivered() {
  delivered.forEach((notification) => notification.close());
  delivered.clear();
}

export const hasExactAlarmSetting = () => false;

export const openExactAlarmSetting = async () => {};
