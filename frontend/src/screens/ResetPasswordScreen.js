import { passwordReset } from '@hov-declare/core/requests';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Failure from '../components/common/Failure';
import Field from '../components/common/Field';
import Page from '../components/common/Page';
import { useAuth } from '../context/AuthContext';
import { useForm } from '../hooks/useForm';
import strings from '../i18n/strings';
import { api } from '../services/api';

const words = strings.reset;

export default function ResetPasswordScreen({ navigation, route }) {
  const { enter } = useAuth();
  const form = useForm({
    stored: { username: route.params?.username ?? '', password: '', newPassword: '' },
    schema: passwordReset,
    send: async (reset) => enter(await api.resetPassword(reset)),
  });
  return (
    <Page title={words.title} onBack={navigation.goBack}>
      <AppText>{words.intro}</AppText>
      <Field label={strings.signIn.username} kind="username" {...form.field('username')} />
      <Field label={words.tollPassword} kind="password" {...form.field('password')} />
      <Field
        label={strings.account.newPassword}
        kind="newPassword"
        hint={strings.register.passwordHint}
        {...form.field('newPassword')}
      />
      <Failure error={form.error} ifUnanswered={words.unanswered} />
      <Button label={strings.common.confirm} icon="key" busy={form.busy} onPress={form.submit} />
    </Page>
  );
}
