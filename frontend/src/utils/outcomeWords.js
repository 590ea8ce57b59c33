// What a write did, in the words of what the server stored. Another phone may have changed it since.
import { statusAt } from '@hov-declare/core/declaration';
import { MINUTE } from '@hov-declare/core/limits';
import strings from '../i18n/strings';
import { durationLabel, platesOf, startAndEnd } from './format';

const words = strings.writes;

export function declaredWords(declaration, { replaces }, { corridor, now }) {
  const { start, end } = startAndEnd(declaration, now, corridor);
  const declared = (replaces ? words.moved : words.declared)(platesOf(declaration), start, end);
  const since = words.since[statusAt(declaration, now)];
  return since ? `${declared} ${since}` : declared;
}

export function extendedWords(declaration, { minutes, fromEndAt }, { corridor, now }) {
  const plates = platesOf(declaration);
  const end = corridor.dayAndTime(declaration.endAt, now);
  if (declaration.cancelledAt === null && declaration.endAt === fromEndAt + minutes * MINUTE) {
    return words.extended(plates, end);
  }
  const neverStarts = statusAt(declaration, now) === 'cancelled';
  const since = neverStarts ? words.since.cancelled : words.changedSince(end);
  return `${words.extendedBy(plates, durationLabel(minutes))} ${since}`;
}

export const cancelledWords = (declaration, about, { corridor, now }) =>
  statusAt(declaration, now) === 'cancelled'
    ? words.cancelled(platesOf(declaration))
    : words.cancelledUntil(platesOf(declaration), corridor.dayAndTime(declaration.endAt, now));

/** A verdict is told only if the toll program has just given it. */
export function savedWords(vehicle, { plate, isRename }) {
  if (!vehicle || isRename) return words.vehicleSaved(plate);
  if (vehicle.checked === false) return words.notChecked(vehicle.plate);
  return words.verdict(vehicle.plate, strings.vehicles.status[vehicle.verification]);
}
