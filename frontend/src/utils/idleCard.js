import { earliestStart, statusAt } from '@hov-declare/core/declaration';
import { JUST_ENDED_SPAN } from '@hov-declare/core/limits';
import { isVerified, unverifiedReason } from '@hov-declare/core/vehicle';
import strings from '../i18n/strings';

const words = strings.card;

function unverifiedCard(vehicle) {
  const isRejected = vehicle.verification === 'rejected';
  return {
    state: 'unverified',
    look: isRejected ? 'problem' : 'off',
    icon: isRejected ? 'warning' : 'sync',
    status: strings.vehicles.status[vehicle.verification],
    text: unverifiedReason(vehicle),
    summary: unverifiedReason(vehicle),
    actions: { openVehicle: true },
  };
}

/** The part of `describeCard` for a vehicle with nothing live. */
export function idleCard(vehicle, declaration, { now, corridor }) {
  if (!isVerified(vehicle)) return unverifiedCard(vehicle);
  const justEnded =
    declaration &&
    statusAt(declaration, now) === 'ended' &&
    now < declaration.endAt + JUST_ENDED_SPAN;
  return {
    state: justEnded ? 'ended' : 'none',
    look: 'off',
    icon: justEnded ? 'flag' : 'remove-circle-outline',
    status: justEnded ? words.ended(corridor.dayAndTime(declaration.endAt, now)) : words.off,
    headline: words.tollsApply,
    text: words.freeFrom(corridor.dayAndTime(earliestStart(now), now)),
    summary: words.tollsApplyShort,
    actions: { declare: true, schedule: true },
  };
}
