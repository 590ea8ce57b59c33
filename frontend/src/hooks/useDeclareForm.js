import { useState } from 'react';
import { serverNow } from '../services/serverClock';
import { planDeclaration, withTick } from '../utils/declarationPlan';
import { startingForm } from '../utils/startingForm';
import { useAction } from './useAction';
import { useHomeNow } from './useServerNow';
import { useUserData } from './useUserData';
import { useWrite } from './useWrite';

/** The Declare, Schedule and Change time form. Edits are saved as a draft, which only Confirm sends. */
export function useDeclareForm(params) {
  const { stores } = useUserData();
  const context = useHomeNow();
  const [form, setForm] = useState(() => startingForm(params, stores.draft.getState(), context));
  const [sent, setSent] = useState(null);
  const declare = useAction(useWrite('declare'));
  // Once sent, the form holds still: its own declaration must not show up as an obstacle.
  const isSent = declare.busy || declare.isDone;
  const plan = isSent ? sent : planDeclaration(form, context);

  // Only what the user chose by hand is kept, so no later form opens with a tick made for them.
  function change(changes) {
    if (isSent) return;
    const changed = { ...form, ...changes };
    setForm(changed);
    if (params.changing || params.usualTrip) return;
    const { replaces, ...chosen } = changes;
    const { occupants, durationMinutes } = changed;
    stores.draft.setState(({ draft }) => ({
      draft: { ...draft, occupants, durationMinutes, ...chosen },
    }));
  }

  function confirm() {
    // The form may have been open for a while, so it is judged again at the tap.
    const judged = planDeclaration(form, { ...context, now: serverNow() });
    setSent(judged);
    if (judged.ready) declare.run({ vehicles: judged.vehicles, request: judged.ready.request });
  }

  return {
    ...context,
    form,
    plan,
    change,
    tick: (option, isTicked) => change(withTick(form, plan.options, option, isTicked)),
    confirm: { ...declare, run: confirm },
  };
}
