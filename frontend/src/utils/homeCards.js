import { extendDeadline, liveUntil, namesTransponder } from '@hov-declare/core/declaration';
import { MINUTE } from '@hov-declare/core/limits';
import { describeCard } from './cardState';
import { nextStep } from './format';

const ORDER = ['active', 'pending', 'scheduled', 'ended', 'none', 'unverified'];

/** The declaration that speaks for a vehicle: its live one, or else the last to end. */
export function declarationFor(vehicle, { declarations, otherCover }, now) {
  const candidates = [
    ...declarations.filter((declaration) =>
      namesTransponder(declaration, vehicle.transponderNumber),
    ),
    ...otherCover
      .filter(({ vehicleId }) => vehicleId === vehicle.id)
      .map((cover) => ({ ...cover, cancelledAt: null, isElsewhere: true })),
  ].sort((a, b) => liveUntil(a) - liveUntil(b));
  return candidates.find((declaration) => now < liveUntil(declaration)) ?? candidates.pop();
}

/** One card per vehicle, the most pressing first. */
export const describeHome = (home, now, context) =>
  home.vehicles
    .map((vehicle) => describeCard(vehicle, declarationFor(vehicle, home, now), now, context))
    .sort((a, b) => ORDER.indexOf(a.state) - ORDER.indexOf(b.state));

/**
 * The next instant at which anything but a countdown can change. Every threshold is a whole
 * number of minutes from a start or an end, except that extending is still open at its deadline.
 */
export function nextHomeChange({ declarations, otherCover }, now, corridor) {
  const instants = [...declarations, ...otherCover].flatMap((declaration) => [
    nextStep(now, now < declaration.startAt ? declaration.startAt : declaration.endAt, MINUTE),
    extendDeadline(declaration) + 1,
  ]);
  return Math.min(corridor.nextMidnight(now), ...instants.filter((instant) => instant > now));
}
