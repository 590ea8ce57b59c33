import { earliestSlot, earliestStart, liveForVehicle } from '@hov-declare/core/declaration';
import { MIN_OCCUPANTS, MINUTE, STEP_MINUTES } from '@hov-declare/core/limits';
import { useEffect, useEffectEvent, useState } from 'react';
import { declareTrip, discardDraft } from '../services/homeWrites';
import { serverNow } from '../services/serverClock';
import { nextStep } from '../utils/format';
import { planDeclaration } from '../utils/declarationPlan';
import { useAction } from './useAction';
import { useHome } from './useHome';
import { useServerNow } from './useServerNow';

const DEFAULT_MINUTES = 120;

function startingForm({ draft, lastDuration, corridor }, now) {
  // A quarter hour that will not go stale while the form is filled in.
  const at = nextStep(earliestStart(now) + 5 * MINUTE, 0, STEP_MINUTES * MINUTE);
  return {
    vehicleIds: draft?.vehicleIds,
    occupants: draft?.occupants ?? String(MIN_OCCUPANTS),
    durationMinutes: draft?.durationMinutes ?? lastDuration ?? DEFAULT_MINUTES,
    start: draft?.start?.at >= earliestSlot(now) ? draft.start : { at, wall: corridor.toWall(at) },
  };
}

/** The Declare and Schedule form. Edits are saved as a draft, which only Confirm ever sends. */
export function useDeclareForm(isScheduled, onDeclared) {
  const synced = useHome();
  const { sync, home, corridor } = synced;
  const now = useServerNow((instant) => nextStep(instant, 0, MINUTE));
  const [form, setForm] = useState(() => startingForm(synced, now));
  const [sent, setSent] = useState(null);
  const planAt = (instant) =>
    planDeclaration({ ...form, start: isScheduled && form.start }, home, instant, corridor);

  const confirm = useAction(async () => {
    // The form may have been open for a while, so it is judged again at the tap.
    const plan = planAt(serverNow());
    if (!plan.trip) return;
    setSent(plan);
    onDeclared(await declareTrip(sync, form, plan.trip.request));
  });

  // A request that went unanswered may still have been stored. Home says so once it is read.
  const landed =
    confirm.error?.unanswered && liveForVehicle(home.declarations, sent.vehicles[0].id, now);
  const acceptLanded = useEffectEvent(() => {
    discardDraft(sync, form);
    onDeclared(landed);
  });
  const landedId = landed?.id;
  useEffect(() => {
    if (landedId) acceptLanded();
  }, [landedId]);

  return {
    // Once sent, the form holds still: its own declaration must not show up as an obstacle.
    plan: sent && (confirm.busy || confirm.isDone || landed) ? sent : planAt(now),
    form,
    now,
    confirm,
    change(changes) {
      setForm({ ...form, ...changes });
      sync.update({ draft: { ...synced.draft, ...form, ...changes } });
    },
  };
}
