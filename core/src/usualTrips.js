import { liveUntil, namesTransponder } from './declaration.js';
import { DAY, MAX_DURATION_MINUTES, MIN_DURATION_MINUTES, MINUTE, STEP_MINUTES } from './limits.js';

/** How far back usual trips are learnt from. */
export const USUAL_TRIPS_SPAN = 42 * DAY;
const STARTS_OFFERED = 2;
const STEP = STEP_MINUTES * MINUTE;
const WEEKEND = [0, 6];

// Matched by transponder, so a car that is deleted and added again keeps its habits.
const startedWith = ({ transponderNumber }, declarations) =>
  declarations
    .filter((past) => liveUntil(past) > 0 && namesTransponder(past, transponderNumber))
    .sort((a, b) => b.startAt - a.startAt);

function habitOf({ startAt, endAt, occupants }, corridor) {
  const wall = Math.round(corridor.wallTime(startAt) / STEP) * STEP;
  // One that was cancelled on the way can have any length.
  const minutes = Math.ceil((endAt - startAt) / STEP) * STEP_MINUTES;
  return {
    days: WEEKEND.includes(new Date(wall).getUTCDay()) ? 'weekends' : 'weekdays',
    minuteOfDay: (wall % DAY) / MINUTE,
    durationMinutes: Math.min(Math.max(minutes, MIN_DURATION_MINUTES), MAX_DURATION_MINUTES),
    occupants,
  };
}

// Habits come newest first, so among equals the most recent value leads.
function byFrequency(habits, field) {
  const counts = new Map();
  for (const { [field]: value } of habits) counts.set(value, (counts.get(value) ?? 0) + 1);
  const values = [...counts.keys()];
  const rank = (value) => values.indexOf(value) - counts.get(value) * values.length;
  return [...values].sort((a, b) => rank(a) - rank(b));
}

const usualStarts = (habits) =>
  byFrequency(habits, 'minuteOfDay')
    .slice(0, STARTS_OFFERED)
    .map((minuteOfDay) => {
      const alike = habits.filter((habit) => habit.minuteOfDay === minuteOfDay);
      return {
        minuteOfDay,
        durationMinutes: byFrequency(alike, 'durationMinutes')[0],
        occupants: byFrequency(alike, 'occupants')[0],
      };
    });

/** Each vehicle's most frequent starts in past `declarations`, in the corridor's wall time. */
export const usualTrips = (vehicles, declarations, corridor) =>
  vehicles.flatMap((vehicle) => {
    const habits = startedWith(vehicle, declarations).map((past) => habitOf(past, corridor));
    return ['weekdays', 'weekends'].flatMap((days) =>
      usualStarts(habits.filter((habit) => habit.days === days)).map((start) => ({
        vehicleId: vehicle.id,
        days,
        ...start,
      })),
    );
  });

/** When each vehicle's latest past declaration ended, for those that have one. */
export const lastUses = (vehicles, declarations) =>
  vehicles.flatMap((vehicle) => {
    const [latest] = startedWith(vehicle, declarations);
    return latest ? [{ vehicleId: vehicle.id, at: latest.endAt }] : [];
  });
