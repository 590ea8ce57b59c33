import { accountChange } from '@hov-declare/core/requests';
import { useNavigation } from '@react-navigation/native';
import { useForm } from '../../hooks/useForm';
import { useHome } from '../../hooks/useHome';
import strings from '../../i18n/strings';
import { api } from '../../services/api';
import { toast } from '../../services/toast';
import Button from '../common/Button';
import Failure, { WriteFailure } from '../common/Failure';
import Field from '../common/Field';
import LeaveGuard from '../common/LeaveGuard';
import Page from '../common/Page';

/** A page that edits the account. `fields` has each field's props by its name in the request. */
export default function AccountForm({ title, fields, initial, prepare, doneMessage }) {
  const navigation = useNavigation();
  const { sync, offline } = useHome();
  const form = useForm({
    initial,
    prepare,
    schema: accountChange,
    async send(changes) {
      sync.update({ user: await api.changeAccount(changes) });
      toast(doneMessage);
    },
  });
  return (
    <Page title={title} onBack={navigation.goBack}>
      {Object.entries(fields).map(([name, props]) => (
        <Field key={name} {...props} {...form.field(name)} />
      ))}
      {form.error ? <Failure error={form.error} /> : <WriteFailure />}
      <Button
        label={strings.common.save}
        icon="checkmark-circle"
        disabled={offline}
        busy={form.busy}
        onPress={form.submit}
      />
      <LeaveGuard isDirty={form.isDirty} isFinished={form.isDone} />
    </Page>
  );
}
