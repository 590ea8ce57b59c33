import {
  extendDeadline,
  extendObstacle,
  extensionRoom,
  isLive,
} from '@hov-declare/core/declaration';
import { MINUTE } from '@hov-declare/core/limits';
import { isVerified } from '@hov-declare/core/vehicle';
import words from '../i18n/reminders';
import { platesOf } from './format';
import { DEADLINE_WARNING } from './liveCard';

const START_NOTICE = 20 * MINUTE;

function startReminder(declaration, corridor) {
  const at = declaration.startAt - START_NOTICE;
  return {
    id: `${declaration.id}/start`,
    at,
    title: words.start.title(corridor.dayAndStart(declaration.startAt, at)),
    body: words.start.body(platesOf(declaration)),
  };
}

function extendReminder(declaration, corridor, vehicles) {
  const deadline = extendDeadline(declaration);
  const at = deadline - DEADLINE_WARNING;
  const isAllVerified = declaration.vehicles.every(({ id }) =>
    vehicles.some((vehicle) => vehicle.id === id && isVerified(vehicle)),
  );
  if (!isAllVerified || extendObstacle(declaration, at)) return null;

  const needsZone = corridor.spansClockChange(at, deadline, declaration.endAt);
  const time = (instant) => corridor.dayAndTime(instant, at, needsZone);
  return {
    id: `${declaration.id}/extend`,
    at,
    title: words.extend.title(time(declaration.endAt)),
    body: words.extend.body(platesOf(declaration), time(deadline)),
  };
}

function endReminder(declaration, corridor) {
  const isFinal = declaration.cancelledAt !== null || extensionRoom(declaration) <= 0;
  return {
    id: `${declaration.id}/end`,
    at: declaration.endAt,
    title: words.end.title(corridor.clock(declaration.endAt)),
    body: (isFinal ? words.end.finalBody : words.end.body)(platesOf(declaration)),
  };
}

/**
 * The reminders that Home's snapshot calls for after `now`, earliest first, as
 * `{ id, at, title, body }`. `at` is server time, and the words read as they should then.
 */
export const planReminders = ({ vehicles, declarations }, now, corridor) =>
  declarations
    .filter((declaration) => isLive(declaration, now))
    .flatMap((declaration) => [
      startReminder(declaration, corridor),
      extendReminder(declaration, corridor, vehicles),
      endReminder(declaration, corridor),
    ])
    .filter((reminder) => reminder && reminder.at > now)
    .sort((a, b) => a.at - b.at);
