import {
  earliestSlot,
  earliestStart,
  isLive,
  startRefusal,
  statusAt,
} from '@hov-declare/core/declaration';
import { occupants as occupantsField } from '@hov-declare/core/fields';
import { MINUTE } from '@hov-declare/core/limits';
import { isVerified, unverifiedReason } from '@hov-declare/core/vehicle';
import { toIso } from '@hov-declare/core/wire';
import strings from '../i18n/strings';
import { platesOf, startAndEnd } from './format';
import { declarationFor } from './homeCards';

const words = strings.declare;

/** A start that is always the earliest, however long the form stays open. */
export const EARLIEST = { isEarliest: true };

function windowOf(declaration, { now, corridor }) {
  const { start, end } = startAndEnd(declaration, now, corridor);
  return strings.common.window(start, end);
}

/**
 * Whether a vehicle can be chosen: `{ obstacle }` if not, `{ booking, caption }` if choosing it
 * replaces a scheduled declaration. One request can replace one, which is `replaces`.
 */
export function optionFor(vehicle, replaces, context) {
  const { home, now, corridor } = context;
  if (!isVerified(vehicle)) {
    const status = strings.vehicles.status[vehicle.verification];
    return { vehicle, obstacle: `${status}: ${unverifiedReason(vehicle)}` };
  }
  const booking = declarationFor(vehicle, home, now);
  if (!booking || !isLive(booking, now)) return { vehicle };
  const canReplace = replaces
    ? booking.id === replaces && now < booking.startAt
    : !booking.isElsewhere && statusAt(booking, now) === 'scheduled';
  return canReplace
    ? { vehicle, booking, caption: words.booked(windowOf(booking, context)) }
    : { vehicle, obstacle: words.busy(corridor.dayAndTime(booking.endAt, now)) };
}

// The earliest slot goes as Declare now, but only while it is the earliest: no start is moved.
function planStart(start, { now, corridor }) {
  if (start.isEarliest || start.at === earliestSlot(now)) {
    return { startAt: earliestStart(now), isNow: true };
  }
  if (start.at === null) return { error: start.wall ? words.noSuchTime : words.noStart };
  const error = startRefusal(start.at, now, corridor)?.message;
  return { error, startAt: start.at, sent: toIso(start.at) };
}

// A tick is never taken away, or given a new meaning, behind the user's back.
function vehiclesFault(options, ticked, replaces) {
  const lost = ticked.filter(({ obstacle, booking }) => obstacle || (booking && !replaces));
  if (lost.length > 0)
    return words.untick(platesOf({ vehicles: lost.map(({ vehicle }) => vehicle) }));
  return replaces && !options.some(({ booking }) => booking) ? words.replacedGone : undefined;
}

function replacementNote(booking, vehicles, context) {
  const leftOut = booking.vehicles.filter((copy) => !vehicles.some(({ id }) => id === copy.id));
  return [
    words.replaces(windowOf(booking, context)),
    leftOut.length > 0 && words.leftOut(platesOf({ vehicles: leftOut })),
  ]
    .filter(Boolean)
    .join(' ');
}

/**
 * What the Declare form means at `context.now`: its vehicle `options`, its `errors`, and, if it
 * is `ready`, the request to send and the times that it will cover.
 */
export function planDeclaration(form, context) {
  const { vehicleIds, replaces, durationMinutes } = form;
  const options = context.home.vehicles.map((vehicle) => optionFor(vehicle, replaces, context));
  const ticked = options.filter(({ vehicle }) => vehicleIds.includes(vehicle.id));
  const vehicles = ticked.map(({ vehicle }) => vehicle);
  const occupants = occupantsField.safeParse(Number(form.occupants));
  const start = planStart(form.start, context);
  const errors = {
    vehicles: vehiclesFault(options, ticked, replaces),
    occupants: occupants.error?.issues[0].message,
    start: start.error,
  };
  const canChoose = options.some(({ obstacle }) => !obstacle);
  const prompt = vehicles.length === 0 && (canChoose ? words.chooseVehicle : words.noneFree);
  const replaced = replaces && options.find(({ booking }) => booking)?.booking;
  const ready = !prompt &&
    !Object.values(errors).some(Boolean) && {
      isNow: start.isNow,
      startAt: start.startAt,
      endAt: start.startAt + durationMinutes * MINUTE,
      request: {
        vehicleIds: vehicles.map(({ id }) => id),
        occupants: occupants.data,
        durationMinutes,
        startAt: start.sent,
        replaces,
      },
    };
  const replacement = replaced && replacementNote(replaced, vehicles, context);
  return { options, vehicles, errors, prompt, replacement, ready };
}

/** The form's vehicles, and what it replaces, once `option` has been ticked or unticked. */
export function withTick({ vehicleIds, replaces }, options, { vehicle, booking }, isTicked) {
  if (isTicked)
    return { vehicleIds: [...vehicleIds, vehicle.id], replaces: replaces ?? booking?.id };
  const kept = vehicleIds.filter((id) => id !== vehicle.id);
  const stillReplaces = options.some((other) => other.booking && kept.includes(other.vehicle.id));
  return { vehicleIds: kept, replaces: stillReplaces ? replaces : undefined };
}
