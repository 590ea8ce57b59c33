// Keeps the phone's list of notifications equal to the reminders that Home calls for.
import { SECOND } from '@hov-declare/core/limits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { planReminders } from '../utils/reminderPlan';
import { foregroundChanged, isInForeground } from './foreground';
import {
  askToNotify,
  dismissDelivered,
  mayNotify,
  replaceScheduled,
  watchNotifications,
} from './notifications';
import { clockCorrected, currentOffset, serverNow } from './serverClock';
import { createSignal } from './signal';

const SAVED_SETTING = 'hov-declare/reminders';

/**
 * This phone's `setting`: 'notAsked', 'on', 'off', or 'refused' when the user wants reminders and
 * the system does not allow them. It is null until it has been read.
 */
export const useReminderStore = create(() => ({ setting: null }));

/** Emits when the user taps a reminder while the app is running. */
export const reminderOpened = createSignal();

// Where Home's snapshot comes from, or null while nobody is signed in.
let source = null;
// What the phone was last given, or null if that is not known.
let scheduled = null;
let stopWatching = null;
let queue = Promise.resolve();

// A step that fails leaves `scheduled` unknown, so the next sync writes the list again.
const inTurn = (step) => (queue = queue.then(step).catch(() => {}));

const currentSetting = () => useReminderStore.getState().setting;
const areWanted = () => ['on', 'refused'].includes(currentSetting());

// ── The list ──

// iOS drops fractions of a second, and would fire early.
const onPhoneClock = (reminder) => ({
  ...reminder,
  at: Math.ceil((reminder.at - currentOffset()) / SECOND) * SECOND,
});

async function writeList(reminders) {
  scheduled = null;
  await replaceScheduled(reminders);
  scheduled = reminders;
}

async function matchPlan() {
  if (!source || currentSetting() !== 'on') return;
  stopWatching ??= watchNotifications(reminderOpened.emit);
  const { home, corridor } = source.getSnapshot();
  if (!home || !corridor) return;

  const wanted = planReminders(home, serverNow(), corridor).map(onPhoneClock);
  // A reminder falling due is no change: writing the list then could drop it undelivered.
  const dueBy = Date.now() + SECOND;
  const stillToCome = (reminders) => JSON.stringify(reminders?.filter(({ at }) => at > dueBy));
  if (stillToCome(scheduled) !== stillToCome(wanted)) await writeList(wanted);
}

const emptyList = () => Promise.allSettled([writeList([]), dismissDelivered()]);

// ── The setting ──

async function readSetting() {
  const saved = await AsyncStorage.getItem(SAVED_SETTING);
  useReminderStore.setState({ setting: saved ?? 'notAsked' });
}

async function changeSetting(setting) {
  if (setting === currentSetting()) return;
  useReminderStore.setState({ setting });
  await Promise.allSettled([
    AsyncStorage.setItem(SAVED_SETTING, setting),
    setting === 'on' ? matchPlan() : emptyList(),
  ]);
}

// The permission can change while the app is away. So can Android's alarms, unseen: a force stop
// drops them, and allowing exact alarms helps only those set afterwards. So all are written again.
async function startAfresh() {
  if (!areWanted()) return;
  scheduled = null;
  await changeSetting((await mayNotify()) ? 'on' : 'refused');
  await matchPlan();
}

/** Asks the system if need be. The setting becomes 'on' or 'refused'. */
export async function turnOnReminders() {
  const isAllowed = await askToNotify().catch(() => false);
  await inTurn(() => changeSetting(isAllowed ? 'on' : 'refused'));
}

export const turnOffReminders = () => inTurn(() => changeSetting('off'));

// ── Signing in and out ──

/**
 * Follows one user's Home until the stop that it returns. `getSnapshot()` gives
 * `{ home, corridor }`, and `subscribe` reports each change. Stopping leaves the phone's list as it is.
 */
export function keepRemindersCurrent({ getSnapshot, subscribe }) {
  const own = (source = { getSnapshot });
  const stops = [
    subscribe(() => inTurn(matchPlan)),
    clockCorrected.subscribe(() => inTurn(matchPlan)),
    foregroundChanged.subscribe(() => isInForeground() && inTurn(startAfresh)),
  ];
  inTurn(readSetting);
  inTurn(startAfresh);
  return () => {
    stops.forEach((stop) => stop());
    if (source === own) stopFollowing();
  };
}

function stopFollowing() {
  source = null;
  stopWatching?.();
  stopWatching = null;
}

/** For signing out: removes every reminder, delivered ones too. The setting stays. */
export function clearReminders() {
  stopFollowing();
  return inTurn(emptyList);
}
