import { useNavigation } from '@react-navigation/native';
import { useAction } from '../../hooks/useAction';
import { useHome } from '../../hooks/useHome';
import strings from '../../i18n/strings';
import Placeholder, { NotLoaded } from '../common/Placeholder';

/** Its children once there are vehicles. Loading, failure and an empty list each look different. */
export default function VehiclesPlaceholder({ failureTitle, children }) {
  const { home, offline, sync } = useHome();
  const navigation = useNavigation();
  const retry = useAction(sync.refresh);
  if (!home) {
    return (
      <NotLoaded failed={offline} title={failureTitle} onRetry={retry.run} busy={retry.busy} />
    );
  }
  if (home.vehicles.length > 0) return children;
  return (
    <Placeholder
      icon="car-sport"
      title={strings.home.noVehicles}
      hint={strings.home.noVehiclesHint}
      action={{
        label: strings.home.addFirst,
        icon: 'add-circle',
        disabled: offline,
        onPress: () => navigation.navigate('VehicleForm'),
      }}
    />
  );
}
