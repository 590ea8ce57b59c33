import strings from '../../i18n/strings';
import { tones } from '../../theme/theme';
import Badge from './Badge';

const LOOKS = {
  verified: [tones.success, 'checkmark-circle'],
  rejected: [tones.danger, 'alert-circle'],
  pending: [tones.warning, 'hourglass'],
  scheduled: [tones.info, 'calendar'],
  active: [tones.active, 'checkmark-circle'],
  ended: [tones.info, 'flag'],
  cancelled: [tones.field, 'close-circle'],
};

/** A declaration's `status`, or a vehicle's `verification`. */
export default function StatusBadge({ status, verification, large }) {
  const [tone, icon] = LOOKS[status ?? verification];
  const label = status ? strings.detail.status[status] : strings.vehicles.status[verification];
  return <Badge {...{ label, icon, tone, large }} />;
}
