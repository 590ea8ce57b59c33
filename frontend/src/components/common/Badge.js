import { View } from 'react-native';
import styles from '../../styles/surfaces.styles';
import AppText from './AppText';
import Icon from './Icon';

export default function Badge({ label, icon, tone, large }) {
  return (
    <View style={[styles.badge, large && styles.largeBadge, { backgroundColor: tone.ground }]}>
      {icon && <Icon name={icon} size={large ? 18 : 14} color={tone.ink} />}
      <AppText kind={large ? 'strong' : 'strongNote'} color={tone.ink}>
        {label}
      </AppText>
    </View>
  );
}
