import { tollLogin } from '@hov-declare/core/requests';
import { useState } from 'react';
import Button from '../components/common/Button';
import Failure from '../components/common/Failure';
import Field from '../components/common/Field';
import Page from '../components/common/Page';
import Terms from '../components/signIn/Terms';
import { useAuth } from '../context/AuthContext';
import { useForm } from '../hooks/useForm';
import strings from '../i18n/strings';
import { api } from '../services/api';

const words = strings.signIn;

export default function TollSignInScreen({ navigation }) {
  const { enter } = useAuth();
  // Only the server knows whether this is the login's first use.
  const [needsTerms, setNeedsTerms] = useState(false);
  const form = useForm({
    initial: { username: '', password: '', acceptTerms: false },
    schema: tollLogin,
    async send(login) {
      const session = await api.tollSignIn(login).catch((error) => {
        if (error.code === 'terms_required') setNeedsTerms(true);
        throw error;
      });
      await enter(session);
    },
  });

  return (
    <Page title={words.tollTitle} subtitle={words.tollIntro} onBack={navigation.goBack}>
      <Field label={words.username} kind="username" {...form.field('username')} />
      <Field label={words.password} kind="password" {...form.field('password')} />
      {needsTerms && <Terms {...form.field('acceptTerms')} />}
      <Failure error={form.error} />
      <Button label={words.submit} icon="log-in-outline" busy={form.busy} onPress={form.submit} />
    </Page>
  );
}
