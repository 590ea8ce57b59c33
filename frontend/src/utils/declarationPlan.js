import { earliestSlot, earliestStart, isLive, startRefusal } from '@hov-declare/core/declaration';
import { occupants as occupantsField } from '@hov-declare/core/fields';
import { MINUTE } from '@hov-declare/core/limits';
import { isVerified, unverifiedReason } from '@hov-declare/core/vehicle';
import { toIso } from '@hov-declare/core/wire';
import strings from '../i18n/strings';
import { declarationFor } from './homeCards';

const words = strings.declare;

function obstacleFor(vehicle, home, now) {
  if (!isVerified(vehicle)) {
    return `${strings.vehicles.status[vehicle.verification]}: ${unverifiedReason(vehicle)}`;
  }
  const declaration = declarationFor(vehicle, home, now);
  return declaration && isLive(declaration, now) ? words.busy : null;
}

// The earliest slot goes as Declare now, but only while it is the earliest: no start is moved.
function planStart(start, now, corridor) {
  if (!start || start.at === earliestSlot(now)) return { startAt: earliestStart(now) };
  if (start.at === null) return { error: start.wall ? words.noSuchTime : words.noStart };
  const error = startRefusal(start.at, now, corridor)?.message;
  return { error, startAt: start.at, sent: toIso(start.at) };
}

/**
 * What the Declare form means at `now`: its vehicle choices, its faults, and, if it has none,
 * the request to send and the times that it will cover.
 */
export function planDeclaration(form, home, now, corridor) {
  const options = home.vehicles.map((vehicle) => ({
    vehicle,
    obstacle: obstacleFor(vehicle, home, now),
  }));
  const free = options.filter(({ obstacle }) => !obstacle).map(({ vehicle }) => vehicle);
  const isChosen = ({ id }) => form.vehicleIds?.includes(id) ?? free.length === 1;
  const vehicles = free.filter(isChosen);
  const occupants = occupantsField.safeParse(Number(form.occupants));
  const start = planStart(form.start, now, corridor);
  const errors = {
    vehicles: vehicles.length === 0 && (free.length > 0 ? words.chooseVehicle : words.noneFree),
    occupants: occupants.error?.issues[0].message,
    start: start.error,
  };
  const trip = !Object.values(errors).some(Boolean) && {
    startAt: start.startAt,
    endAt: start.startAt + form.durationMinutes * MINUTE,
    request: {
      vehicleIds: vehicles.map(({ id }) => id),
      occupants: occupants.data,
      durationMinutes: form.durationMinutes,
      startAt: start.sent,
    },
  };
  return { options, vehicles, errors, trip };
}
