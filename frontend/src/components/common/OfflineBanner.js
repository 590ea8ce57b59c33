import { useHome } from '../../hooks/useHome';
import { useStatusNow } from '../../hooks/useServerNow';
import strings from '../../i18n/strings';
import { tones } from '../../theme/theme';
import Notice from './Notice';

export default function OfflineBanner() {
  const { offline, unconfirmed, home, corridor } = useHome();
  const now = useStatusNow();
  if (!offline || !home) return null;
  const updated = strings.common.offline(corridor.dayAndTime(home.asOf, now));
  return (
    <Notice role="alert" aria-live="polite" tone={tones.dark} icon="cloud-offline-outline">
      {unconfirmed ? `${updated}\n${strings.home.unconfirmed}` : updated}
    </Notice>
  );
}
