import { MAX_DURATION_MINUTES, MIN_DURATION_MINUTES } from '@hov-declare/core/limits';
import { useEffect, useState } from 'react';
import Button from '../components/common/Button';
import Choice from '../components/common/Choice';
import DurationPicker from '../components/common/DurationPicker';
import { WriteFailure } from '../components/common/Failure';
import Labelled from '../components/common/Labelled';
import Notice from '../components/common/Notice';
import Page from '../components/common/Page';
import OccupantsField from '../components/declare/OccupantsField';
import StartField from '../components/declare/StartField';
import Summary from '../components/declare/Summary';
import { useDeclareForm } from '../hooks/useDeclareForm';
import { useRefreshOnFocus } from '../hooks/useRefresh';
import strings from '../i18n/strings';
import { vehicleCaption } from '../utils/format';

const words = strings.declare;
const QUICK_MINUTES = [30, 60, 120, 240];

export default function DeclareScreen({ navigation, route }) {
  const { isScheduled, changing } = route.params;
  const { form, plan, now, corridor, canWrite, change, tick, confirm } = useDeclareForm(
    route.params,
  );
  // Never part of the draft: each declaration is attested afresh.
  const [isAttested, setAttested] = useState(false);
  useRefreshOnFocus();
  useEffect(() => {
    if (confirm.isDone) navigation.goBack();
  }, [confirm.isDone, navigation]);

  function drawOption(option) {
    const { vehicle, obstacle, caption } = option;
    const isTicked = form.vehicleIds.includes(vehicle.id);
    return (
      <Choice
        key={vehicle.id}
        label={vehicle.plate}
        caption={obstacle ?? (isTicked ? undefined : caption) ?? vehicleCaption(vehicle)}
        value={isTicked}
        disabled={Boolean(obstacle) && !isTicked}
        onChange={(isOn) => tick(option, isOn)}
      />
    );
  }

  const footer = (
    <>
      <Summary {...{ plan, now, corridor }} />
      <WriteFailure error={confirm.error} />
      <Choice label={words.attest} value={isAttested} onChange={setAttested} />
      <Button
        label={strings.common.confirm}
        icon="checkmark-circle"
        disabled={!plan.ready || !isAttested || !canWrite}
        busy={confirm.busy}
        onPress={confirm.run}
      />
    </>
  );

  const purpose = changing ? 'changeTime' : isScheduled ? 'schedule' : 'declare';
  return (
    <Page
      title={strings.actions[purpose]}
      subtitle={isScheduled ? words.scheduleIntro : words.nowIntro}
      onBack={navigation.goBack}
      footer={footer}
    >
      <Notice icon="document-text-outline">{form.note}</Notice>
      <Labelled label={words.vehicles} error={plan.errors.vehicles}>
        {plan.options.map(drawOption)}
      </Labelled>
      {isScheduled && (
        <StartField
          {...{ now, corridor }}
          start={form.start}
          error={plan.errors.start}
          offersNow={Boolean(changing)}
          onChange={(start) => change({ start })}
        />
      )}
      <DurationPicker
        label={words.duration}
        quick={QUICK_MINUTES}
        value={form.durationMinutes}
        min={MIN_DURATION_MINUTES}
        max={MAX_DURATION_MINUTES}
        onChange={(durationMinutes) => change({ durationMinutes })}
      />
      <OccupantsField
        value={form.occupants}
        error={plan.errors.occupants}
        onChange={(occupants) => change({ occupants })}
      />
    </Page>
  );
}
