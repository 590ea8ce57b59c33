import { View } from 'react-native';
import { useHomeNow } from '../../hooks/useServerNow';
import strings from '../../i18n/strings';
import { tones } from '../../theme/theme';
import { MaxTextScale } from './AppText';
import Notice from './Notice';

/** Says that the app is offline, or that it has yet to learn what became of a write. */
export default function OfflineBanner({ style }) {
  const { home, now, corridor, offline, isSettling } = useHomeNow();
  const lines = [
    offline && home && strings.common.offline(corridor.dayAndTime(home.asOf, now)),
    isSettling && strings.writes.lastUnconfirmed,
  ].filter(Boolean);
  if (lines.length === 0) return null;
  return (
    <View style={style}>
      <MaxTextScale value={1.5}>
        <Notice role="alert" tone={tones.dark} icon="cloud-offline-outline">
          {lines.join('\n')}
        </Notice>
      </MaxTextScale>
    </View>
  );
}
