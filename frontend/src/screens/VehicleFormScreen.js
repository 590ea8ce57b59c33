import { liveForVehicle } from '@hov-declare/core/declaration';
import { newVehicle } from '@hov-declare/core/requests';
import { isVerified, samePair, unverifiedReason } from '@hov-declare/core/vehicle';
import { useState } from 'react';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import ConfirmSheet from '../components/common/ConfirmSheet';
import Failure, { WriteFailure } from '../components/common/Failure';
import Field from '../components/common/Field';
import LeaveGuard from '../components/common/LeaveGuard';
import Notice from '../components/common/Notice';
import Page from '../components/common/Page';
import StatusBadge from '../components/common/StatusBadge';
import { useAction } from '../hooks/useAction';
import { useForm } from '../hooks/useForm';
import { useHome } from '../hooks/useHome';
import { useStatusNow } from '../hooks/useServerNow';
import strings from '../i18n/strings';
import { deleteVehicle, saveVehicle } from '../services/homeWrites';
import { toast } from '../services/toast';
import { tones } from '../theme/theme';

const words = strings.vehicles;

export default function VehicleFormScreen({ navigation, route }) {
  const id = route.params?.id;
  const { sync, home, offline } = useHome();
  const now = useStatusNow();
  const [isDeleting, setDeleting] = useState(false);
  const [sent, setSent] = useState(null);
  const vehicle = id && home.vehicles.find((candidate) => candidate.id === id);
  const isInUse = Boolean(vehicle && liveForVehicle(home.declarations, id, now));

  async function save(changes) {
    const { plate, verification } = await saveVehicle(sync, id, changes);
    toast(words.outcome(plate, words.status[verification]));
  }
  const form = useForm({
    initial: Object.fromEntries(
      Object.keys(newVehicle.shape).map((name) => [name, vehicle?.[name] ?? '']),
    ),
    schema: newVehicle,
    send(typed) {
      setSent(typed);
      return save(vehicle && samePair(vehicle, typed) ? { nickname: typed.nickname } : typed);
    },
  });
  // A save that went unanswered may still have been stored. The list shows it once it is read.
  const hasLanded =
    form.error?.unanswered &&
    home.vehicles.some((stored) => samePair(stored, sent) && stored.nickname === sent.nickname);
  const recheck = useAction(() => save({}));
  const remove = useAction(() => deleteVehicle(sync, id).then(() => toast(words.removed)));

  return (
    <Page title={id ? words.edit : words.add} onBack={navigation.goBack}>
      {vehicle && <StatusBadge large verification={vehicle.verification} />}
      {vehicle && !isVerified(vehicle) && (
        <>
          <AppText>{unverifiedReason(vehicle)}</AppText>
          <Button
            compact
            look="outline"
            label={words.checkAgain}
            icon="refresh"
            disabled={offline}
            busy={recheck.busy}
            onPress={recheck.run}
          />
          <Failure error={recheck.error} />
        </>
      )}
      <Notice icon="lock-closed">{isInUse && words.live}</Notice>
      <Field
        label={words.transponder}
        kind="digits"
        hint={words.transponderHint}
        readOnly={isInUse}
        {...form.field('transponderNumber')}
      />
      <Field label={words.plate} kind="code" readOnly={isInUse} {...form.field('plate')} />
      <Field
        label={words.state}
        kind="code"
        hint={words.stateHint}
        readOnly={isInUse}
        {...form.field('plateState')}
      />
      <Field
        label={words.nickname}
        kind="words"
        hint={words.optional}
        {...form.field('nickname')}
      />
      <WriteFailure error={form.error} />
      <Button
        label={strings.common.save}
        icon="checkmark-circle"
        disabled={offline}
        busy={form.busy}
        onPress={form.submit}
      />
      {vehicle && (
        <Button
          compact
          look="bare"
          tone={tones.destructive}
          label={words.remove}
          icon="trash-outline"
          disabled={isInUse || offline}
          onPress={() => setDeleting(true)}
        />
      )}
      {vehicle && isDeleting && (
        <ConfirmSheet
          destructive
          title={words.removeTitle(vehicle.plate)}
          keepLabel={words.keep}
          action={remove}
          disabled={offline}
          onClose={() => setDeleting(false)}
        >
          <AppText>{words.removeHint}</AppText>
          <WriteFailure error={remove.error} />
        </ConfirmSheet>
      )}
      <LeaveGuard
        isDirty={form.isDirty}
        isFinished={Boolean(form.isDone || hasLanded || (id && !vehicle))}
      />
    </Page>
  );
}
