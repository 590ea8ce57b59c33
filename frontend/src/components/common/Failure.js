import { useConnection } from '../../hooks/useUserData';
import strings from '../../i18n/strings';
import { tones } from '../../theme/theme';
import Notice from './Notice';

/** Why an action failed. `ifUnanswered` replaces the words when it may have worked after all. */
export default function Failure({ error, ifUnanswered }) {
  return (
    <Notice isAlert tone={tones.danger} icon="alert-circle">
      {(error?.unanswered && ifUnanswered) || error?.message}
    </Notice>
  );
}

/** Why a write failed or cannot be made. One that went unanswered is never called a failure. */
export function WriteFailure({ error }) {
  const { offline, isSettling } = useConnection();
  if (isSettling) {
    return (
      <Notice isAlert tone={tones.warning} icon="help-circle">
        {strings.writes.unconfirmed}
      </Notice>
    );
  }
  return (
    <>
      <Failure error={error} />
      <Notice tone={tones.dark} icon="cloud-offline-outline">
        {offline && strings.common.needsConnection}
      </Notice>
    </>
  );
}
