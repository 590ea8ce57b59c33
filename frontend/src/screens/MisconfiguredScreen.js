import Page from '../components/common/Page';
import Placeholder from '../components/common/Placeholder';
import strings from '../i18n/strings';
import { tones } from '../theme/theme';

export default function MisconfiguredScreen() {
  const { title, reason } = strings.misconfigured;
  return (
    <Page title={strings.common.appName}>
      <Placeholder icon="lock-open" tone={tones.danger} title={title} hint={reason} />
    </Page>
  );
}
