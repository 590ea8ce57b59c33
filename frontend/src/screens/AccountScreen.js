import { openBrowserAsync } from 'expo-web-browser';
import { useState } from 'react';
import AppText from '../components/common/AppText';
import ConfirmSheet from '../components/common/ConfirmSheet';
import FaceToggle from '../components/account/FaceToggle';
import Failure, { WriteFailure } from '../components/common/Failure';
import OfflineBanner from '../components/common/OfflineBanner';
import Page from '../components/common/Page';
import { NotLoaded } from '../components/common/Placeholder';
import Row from '../components/common/Row';
import { useAuth } from '../context/AuthContext';
import { useAction } from '../hooks/useAction';
import { useHome } from '../hooks/useHome';
import strings from '../i18n/strings';
import { api } from '../services/api';
import { toast } from '../services/toast';
import { tones } from '../theme/theme';

const words = strings.account;

export default function AccountScreen({ navigation }) {
  const auth = useAuth();
  const { user, program, offline, sync } = useHome();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  const openWebsite = useAction(() =>
    openBrowserAsync(program.websiteUrl).catch(() => {
      throw new Error(words.browserFailed(program.websiteUrl));
    }),
  );
  const signOut = useAction(auth.signOut);
  const remove = useAction(async () => {
    await api.deleteAccount();
    toast(words.removed);
    await auth.forget();
  });

  return (
    <Page inTabs title={words.title} subtitle={user?.email}>
      <OfflineBanner />
      {user && program ? (
        <>
          <Row
            icon="person"
            title={words.details}
            caption={[user.name, user.phone].filter(Boolean).join(' · ')}
            onPress={() => navigation.navigate('NameAndPhone')}
          />
          {user.hasPassword ? (
            <Row
              icon="key"
              title={words.changePassword}
              onPress={() => navigation.navigate('Password')}
            />
          ) : (
            <Row icon="key" title={strings.signIn.password} caption={words.noPassword} />
          )}
          <FaceToggle />
          <Row icon="open-outline" title={words.manageToll} onPress={openWebsite.run} />
          <Failure error={openWebsite.error} />
        </>
      ) : (
        <NotLoaded failed={offline} title={words.failed} onRetry={sync.refresh} />
      )}
      <Row icon="log-out-outline" title={words.signOut} onPress={() => setSheet('signOut')} />
      <Row
        icon="trash-outline"
        tone={tones.danger}
        title={words.remove}
        onPress={() => setSheet('remove')}
      />

      {sheet === 'signOut' && (
        <ConfirmSheet
          title={words.signOutTitle}
          keepLabel={words.stay}
          action={signOut}
          onClose={closeSheet}
        >
          <AppText>{words.signOutHint}</AppText>
        </ConfirmSheet>
      )}
      {sheet === 'remove' && (
        <ConfirmSheet
          destructive
          title={words.removeTitle}
          keepLabel={words.keep}
          action={remove}
          disabled={offline}
          onClose={closeSheet}
        >
          <AppText>{words.removeHint}</AppText>
          {remove.error ? <Failure error={remove.error} /> : <WriteFailure />}
        </ConfirmSheet>
      )}
    </Page>
  );
}
