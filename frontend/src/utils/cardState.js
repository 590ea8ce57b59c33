import { extendDeadline, extendObstacle, statusAt } from '@hov-declare/core/declaration';
import { JUST_ENDED_SPAN, LEAD_TIME, MINUTE } from '@hov-declare/core/limits';
import { isVerified, unverifiedReason } from '@hov-declare/core/vehicle';
import strings from '../i18n/strings';
import { spokenDuration } from './format';

const words = strings.card;
const DEADLINE_WARNING = 10 * MINUTE;

const note = (tone, text) => ({ tone, text });

function idleCard(vehicle, declaration, now, { corridor }) {
  if (!isVerified(vehicle)) {
    const status = strings.vehicles.status[vehicle.verification];
    return { state: 'unverified', status, detail: unverifiedReason(vehicle) };
  }
  const justEnded =
    declaration &&
    statusAt(declaration, now) === 'ended' &&
    now < declaration.endAt + JUST_ENDED_SPAN;
  return justEnded
    ? {
        state: 'ended',
        status: words.ended(corridor.dayAndTime(declaration.endAt, now)),
        detail: words.tollsApply,
      }
    : { state: 'none', status: words.off, detail: words.tollsApply };
}

// What an active card says about the deadline that matters.
function deadlineNote(vehicle, declaration, now, { corridor, offline }) {
  const end = corridor.dayAndTime(declaration.endAt, now);
  const obstacle = extendObstacle(declaration, now);
  if (obstacle === 'cancelled') return note('warning', words.cancelled(end));
  if (obstacle === 'too_late') return note('warning', words.tooLate(end));
  if (obstacle === 'too_long') return note('plain', words.atLimit);
  if (!isVerified(vehicle)) return null;

  const left = extendDeadline(declaration) - now;
  const deadline = corridor.dayAndTime(extendDeadline(declaration), now);
  const tone = left <= DEADLINE_WARNING ? 'warning' : 'plain';
  if (offline) return note(tone, words.reconnectBy(deadline));
  if (tone === 'plain') return note(tone, words.extendBy(deadline));
  return note(tone, words.extendSoon(Math.max(1, Math.ceil(left / MINUTE)), deadline));
}

const LIVE_CARDS = {
  scheduled: (vehicle, { startAt }, now, { corridor }) => ({
    status: words.scheduled,
    detail: words.starts(
      `${corridor.day(startAt, now)}, ${corridor.clock(startAt)} ${corridor.zone(startAt)}`,
    ),
    notes: [],
  }),

  pending: (vehicle, declaration, now, { corridor }) => ({
    status: words.pending,
    countdown: { to: declaration.startAt, span: LEAD_TIME, caption: words.untilStart },
    detail: words.starts(corridor.dayAndStart(declaration.startAt, now)),
    notes: [
      note('strip', words.tollsUntilStart(corridor.dayAndTime(declaration.endAt, now))),
      extendObstacle(declaration, now) === 'too_long' && note('plain', words.atLimit),
    ],
  }),

  active: (vehicle, declaration, now, context) => ({
    status: words.on,
    countdown: {
      to: declaration.endAt,
      span: declaration.endAt - declaration.startAt,
      caption: words.remaining,
      withHours: true,
      isUrgent: now >= extendDeadline(declaration) - DEADLINE_WARNING,
    },
    detail: words.ends(context.corridor.dayAndTime(declaration.endAt, now)),
    zone: context.corridor.zone(declaration.endAt),
    notes: [!declaration.isElsewhere && deadlineNote(vehicle, declaration, now, context)],
  }),
};

function liveCard(state, vehicle, declaration, now, context) {
  const card = LIVE_CARDS[state](vehicle, declaration, now, context);
  const canChange = !declaration.isElsewhere && declaration.cancelledAt === null;
  const canExtend = isVerified(vehicle) && !extendObstacle(declaration, now);
  const action = (isAllowed) => (isAllowed && !context.offline ? 'enabled' : 'disabled');
  return {
    ...card,
    state,
    declarationId: declaration.id,
    notes: [
      !isVerified(vehicle) && note('danger', words.rejected(unverifiedReason(vehicle))),
      ...card.notes,
      declaration.isElsewhere && note('plain', words.elsewhere),
    ].filter(Boolean),
    extend: canChange && state !== 'scheduled' ? action(canExtend) : undefined,
    cancel: canChange ? action(true) : undefined,
  };
}

function sentenceFor({ plate, nickname }, { status, countdown, detail, zone, notes }, now) {
  const parts = [
    nickname ? `${plate}, ${nickname}` : plate,
    status,
    countdown && `${spokenDuration(countdown.to - now)} ${countdown.caption}`,
    zone ? `${detail} ${zone}` : detail,
    ...notes.map(({ text }) => text),
  ];
  return `${parts
    .filter(Boolean)
    .map((part) => part.replace(/\.$/, ''))
    .join('. ')}.`;
}

/**
 * Everything that one vehicle's card shows at `now`. `context` is `{ corridor, offline }`.
 * `extend` and `cancel` are 'enabled', 'disabled' or absent.
 */
export function describeCard(vehicle, declaration, now, context) {
  const state = declaration && statusAt(declaration, now);
  const card = LIVE_CARDS[state]
    ? liveCard(state, vehicle, declaration, now, context)
    : { notes: [], ...idleCard(vehicle, declaration, now, context) };
  return { ...card, vehicle, spoken: sentenceFor(vehicle, card, now) };
}
