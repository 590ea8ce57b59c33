import { useHome } from '../../hooks/useHome';
import strings from '../../i18n/strings';
import { tones } from '../../theme/theme';
import Notice from './Notice';

/** Why an action failed. */
export default function Failure({ error }) {
  return (
    <Notice tone={tones.danger} icon="alert-circle">
      {error?.message}
    </Notice>
  );
}

/** Why a write failed or cannot be made. One that went unanswered is never called a failure. */
export function WriteFailure({ error }) {
  const { offline, unconfirmed } = useHome();
  if (error?.unanswered) {
    return (
      <Notice role="alert" tone={tones.warning} icon="help-circle">
        {unconfirmed ? strings.common.unconfirmed : strings.common.notStored}
      </Notice>
    );
  }
  if (!offline) return <Failure error={error} />;
  return (
    <Notice tone={tones.dark} icon="cloud-offline-outline">
      {strings.common.needsConnection}
    </Notice>
  );
}
