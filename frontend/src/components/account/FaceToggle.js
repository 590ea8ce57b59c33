import { Switch } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useHome } from '../../hooks/useHome';
import { useRemote } from '../../hooks/useRemote';
import strings from '../../i18n/strings';
import { api } from '../../services/api';
import { canCheckFace, faceProblem } from '../../services/faceCheck';
import { toast } from '../../services/toast';
import { colors } from '../../theme/theme';
import Failure from '../common/Failure';
import Row from '../common/Row';

export default function FaceToggle() {
  const { user, offline, sync } = useHome();
  const { data: isAvailable } = useRemote(canCheckFace);

  const toggle = useAction(async (biometricEnabled) => {
    // It is tried once before it is relied on, which is also when iOS asks for permission.
    const problem = biometricEnabled && (await faceProblem());
    if (problem) throw new Error(problem);
    sync.update({ user: await api.changeAccount({ biometricEnabled }) });
    toast(biometricEnabled ? strings.account.faceOn : strings.account.faceOff);
  });

  return (
    <Row
      icon="scan"
      title={strings.signIn.face}
      caption={isAvailable === false ? strings.face.missing : strings.account.faceHint}
      footer={toggle.error && <Failure error={toggle.error} />}
      trailing={
        <Switch
          aria-label={strings.signIn.face}
          value={user.biometricEnabled}
          disabled={offline || toggle.busy || !(isAvailable || user.biometricEnabled)}
          onValueChange={toggle.run}
          trackColor={{ true: colors.teal, false: colors.muted }}
          hitSlop={12}
        />
      }
    />
  );
}
