import {
  MAX_OCCUPANTS,
  MAX_TRIP_MINUTES,
  MIN_OCCUPANTS,
  MIN_TRIP_MINUTES,
} from '@hov-declare/core/limits';
import { useState } from 'react';
import { TextInput } from 'react-native';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Choice from '../components/common/Choice';
import { WriteFailure } from '../components/common/Failure';
import Labelled from '../components/common/Labelled';
import Page from '../components/common/Page';
import DurationPicker from '../components/common/DurationPicker';
import StartField from '../components/declare/StartField';
import Stepper from '../components/common/Stepper';
import { useHome, useRefreshOnFocus } from '../hooks/useHome';
import { useDeclareForm } from '../hooks/useDeclareForm';
import strings from '../i18n/strings';
import { serverNow } from '../services/serverClock';
import { toast } from '../services/toast';
import styles from '../styles/DeclareScreen.styles';
import { colors } from '../theme/theme';
import { platesOf, vehicleCaption } from '../utils/format';

const words = strings.declare;
const QUICK_MINUTES = [30, 60, 120, 240];

export default function DeclareScreen({ navigation, route }) {
  const { isScheduled } = route.params;
  const { corridor, offline } = useHome();
  // Never part of the draft: each declaration is attested afresh.
  const [isAttested, setAttested] = useState(false);
  const { form, plan, now, change, confirm } = useDeclareForm(isScheduled, ({ startAt }) => {
    toast(words.done(corridor.dayAndTime(startAt, serverNow())));
    if (navigation.isFocused()) navigation.goBack();
  });
  const { trip, errors } = plan;
  const chosenIds = plan.vehicles.map(({ id }) => id);
  useRefreshOnFocus();

  const choose = (id) => (isOn) =>
    change({ vehicleIds: isOn ? [...chosenIds, id] : chosenIds.filter((other) => other !== id) });

  const footer = (
    <>
      <AppText testID="summary" kind="note" color={colors.tealDark} center>
        <AppText kind="strong" color={colors.tealDark}>
          {trip
            ? words.window(
                corridor.dayTimeAndZone(trip.startAt, now),
                corridor.dayTimeAndZone(trip.endAt, now),
              )
            : errors.vehicles || words.fixFirst}
        </AppText>
        {trip && `\n${words.who(platesOf(plan), trip.request.occupants)}`}
      </AppText>
      <WriteFailure error={confirm.error} />
      <Choice label={words.attest} value={isAttested} onChange={setAttested} />
      <Button
        label={strings.common.confirm}
        icon="checkmark-circle"
        disabled={!trip || !isAttested || offline}
        busy={confirm.busy}
        onPress={confirm.run}
      />
    </>
  );

  return (
    <Page
      title={isScheduled ? strings.home.schedule : strings.home.declare}
      subtitle={isScheduled ? words.scheduleIntro : words.nowIntro}
      onBack={navigation.goBack}
      footer={footer}
    >
      <Labelled label={words.vehicles}>
        {plan.options.map(({ vehicle, obstacle }) => (
          <Choice
            key={vehicle.id}
            label={vehicle.plate}
            caption={obstacle ?? vehicleCaption(vehicle)}
            value={chosenIds.includes(vehicle.id)}
            disabled={Boolean(obstacle)}
            onChange={choose(vehicle.id)}
          />
        ))}
      </Labelled>
      {isScheduled && (
        <StartField
          {...{ now, corridor }}
          start={form.start}
          error={errors.start}
          onChange={(start) => change({ start })}
        />
      )}
      <DurationPicker
        label={words.duration}
        quick={QUICK_MINUTES}
        value={form.durationMinutes}
        min={MIN_TRIP_MINUTES}
        max={MAX_TRIP_MINUTES}
        onChange={(durationMinutes) => change({ durationMinutes })}
      />
      <Labelled
        label={words.occupants}
        hint={!errors.occupants && words.occupantsHint}
        error={errors.occupants}
      >
        <Stepper
          name={words.people}
          value={Math.round(Number(form.occupants)) || 0}
          min={MIN_OCCUPANTS}
          max={MAX_OCCUPANTS}
          onChange={(count) => change({ occupants: String(count) })}
        >
          <TextInput
            aria-label={words.occupants}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            value={form.occupants}
            onChangeText={(occupants) => change({ occupants })}
            style={styles.count}
          />
        </Stepper>
      </Labelled>
    </Page>
  );
}
