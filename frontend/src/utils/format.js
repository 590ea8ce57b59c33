import { MINUTE, SECOND } from '@hov-declare/core/limits';
import strings from '../i18n/strings';

const twoDigits = (number) => String(number).padStart(2, '0');

/** "1:45:00", or "12:18" without hours. It rounds up, so it reads zero only once time is up. */
export function countdownDigits(remaining, withHours) {
  const seconds = Math.max(0, Math.ceil(remaining / SECOND));
  const tail = `${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
  return withHours ? `${Math.floor(seconds / 3600)}:${tail}` : tail;
}

/** The first instant after `now` that is a whole number of `step`s from `anchor`. */
export const nextStep = (now, anchor, step) =>
  anchor + (Math.floor((now - anchor) / step) + 1) * step;

/** "1 h 30 min" */
export const durationLabel = (minutes) =>
  strings.common.span(Math.floor(minutes / 60), minutes % 60);

/** "1 hour 30 minutes", rounded up to the minute. */
export function spokenDuration(span) {
  const minutes = Math.ceil(span / MINUTE);
  return strings.common.spokenDuration(Math.floor(minutes / 60), minutes % 60);
}

export const platesOf = ({ vehicles }) => vehicles.map(({ plate }) => plate).join(', ');

/** "Family van · •••• 4821" */
export const vehicleCaption = ({ nickname, transponderNumber }) =>
  [nickname, `••••\u00a0${transponderNumber.slice(-4)}`].filter(Boolean).join(' · ');
