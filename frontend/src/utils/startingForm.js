import { earliestSlot, earliestStart } from '@hov-declare/core/declaration';
import { MIN_OCCUPANTS, MINUTE, STEP_MINUTES } from '@hov-declare/core/limits';
import { isVerified } from '@hov-declare/core/vehicle';
import strings from '../i18n/strings';
import { EARLIEST, optionFor } from './declarationPlan';
import { nextStep, platesOf } from './format';

const words = strings.declare;
const DEFAULT_MINUTES = 120;

const startingAt = (at, corridor) => ({ at, wall: corridor.toWall(at) });

// A vehicle is ticked for the user only if they came from its card, or it is their only one.
function firstTicks(vehicleId, draft, context) {
  const { vehicles } = context.home;
  const verified = vehicles.filter(isVerified);
  const isFromDraft = !vehicleId && Boolean(draft?.vehicleIds?.length);
  const onlyOne = verified.length === 1 ? [verified[0].id] : [];
  const wanted = isFromDraft ? draft.vehicleIds : vehicleId ? [vehicleId] : onlyOne;
  const options = vehicles
    .filter(({ id }) => wanted.includes(id))
    .map((vehicle) => optionFor(vehicle, undefined, context));
  // A draft knows nothing of a booking that was made since, so it never replaces one.
  const isOpen = ({ obstacle, booking }) => !obstacle && !(booking && isFromDraft);
  const dropped = options.filter((option) => !isOpen(option)).map(({ vehicle }) => vehicle);
  return {
    vehicleIds: options.filter(isOpen).map(({ vehicle }) => vehicle.id),
    replaces: options.find(isOpen)?.booking?.id,
    note:
      isFromDraft && dropped.length > 0 && words.draftVehiclesBusy(platesOf({ vehicles: dropped })),
  };
}

/**
 * How the Declare form opens, from its route's `params`. Its `note` says what was kept from the
 * draft, and what could not be.
 */
export function startingForm(params, { draft, lastDuration }, context) {
  const { isScheduled, vehicleId, usualTrip, changing } = params;
  const { now, corridor } = context;
  if (changing) {
    return {
      vehicleIds: changing.vehicles.map(({ id }) => id),
      replaces: changing.id,
      occupants: String(changing.occupants),
      durationMinutes: (changing.endAt - changing.startAt) / MINUTE,
      start: startingAt(changing.startAt, corridor),
    };
  }
  const { note: vehiclesNote, ...ticks } = firstTicks(vehicleId, draft, context);
  if (usualTrip) {
    return {
      ...ticks,
      occupants: String(usualTrip.occupants),
      durationMinutes: usualTrip.durationMinutes,
      start: startingAt(usualTrip.startAt, corridor),
    };
  }
  // A quarter hour that will not go stale while the form is filled in.
  const suggested = nextStep(earliestStart(now) + 5 * MINUTE, 0, STEP_MINUTES * MINUTE);
  const keptStart = draft?.start?.isEarliest || draft?.start?.at >= earliestSlot(now);
  const startNote = isScheduled && draft?.start?.at && !keptStart && words.draftStartPassed;
  const scheduledStart = keptStart ? draft.start : startingAt(suggested, corridor);
  return {
    ...ticks,
    occupants: draft?.occupants ?? String(MIN_OCCUPANTS),
    durationMinutes: draft?.durationMinutes ?? lastDuration ?? DEFAULT_MINUTES,
    start: isScheduled ? scheduledStart : EARLIEST,
    note: draft && [words.draftKept, startNote, vehiclesNote].filter(Boolean).join(' '),
  };
}
