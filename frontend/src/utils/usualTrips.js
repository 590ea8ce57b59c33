import { earliestSlot } from '@hov-declare/core/declaration';
import { DAY, MINUTE } from '@hov-declare/core/limits';

const OFFERS_PER_VEHICLE = 2;
const DAYS_AHEAD = [0, 1, 2, 3, 4, 5, 6, 7];

const daysOf = (wallTime) =>
  [0, 6].includes(new Date(wallTime).getUTCDay()) ? 'weekends' : 'weekdays';

// Counted in wall time, so 7:00 stays 7:00 across a clock change.
function nextStart({ days, minuteOfDay }, now, corridor) {
  const today = Math.floor(corridor.wallTime(now) / DAY) * DAY;
  return DAYS_AHEAD.map((ahead) => today + ahead * DAY + minuteOfDay * MINUTE)
    .filter((wallTime) => daysOf(wallTime) === days)
    .flatMap(corridor.instantsOf)
    .find((instant) => instant >= earliestSlot(now));
}

/** The next occurrences of a vehicle's usual trips that can still be booked, soonest first. */
export const nextUsualTrips = (vehicle, usualTrips, now, corridor) =>
  usualTrips
    .filter(({ vehicleId }) => vehicleId === vehicle.id)
    .map((trip) => ({ ...trip, vehicle, startAt: nextStart(trip, now, corridor) }))
    .filter(({ startAt }) => startAt !== undefined)
    .sort((a, b) => a.startAt - b.startAt)
    .slice(0, OFFERS_PER_VEHICLE);
