import { useNavigation } from '@react-navigation/native';
import { useAction } from '../../hooks/useAction';
import { useConnection, useHome, useUserData } from '../../hooks/useUserData';
import strings from '../../i18n/strings';
import Placeholder, { NotLoaded } from '../common/Placeholder';

/** Stands where vehicles would. Loading, failure and an empty list each look different. */
export default function VehiclesPlaceholder({ failureTitle }) {
  const { home } = useHome();
  const { offline, canWrite } = useConnection();
  const navigation = useNavigation();
  const retry = useAction(useUserData().sync.refresh);
  if (!home) {
    return (
      <NotLoaded failed={offline} title={failureTitle} onRetry={retry.run} busy={retry.busy} />
    );
  }
  return (
    <Placeholder
      icon="car-sport"
      title={strings.home.noVehicles}
      hint={strings.home.noVehiclesHint}
      action={{
        label: strings.home.addFirst,
        icon: 'add-circle',
        disabled: !canWrite,
        onPress: () => navigation.navigate('VehicleForm'),
      }}
    />
  );
}
