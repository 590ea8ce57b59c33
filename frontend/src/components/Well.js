import { View } from 'react-native';
import { sizes, tones } from '../theme/theme';
import styles from '../styles/surfaces.styles';
import Icon from './Icon';

/** An icon in a round, tinted well. */
export default function Well({ icon, tone = tones.info, size = sizes.well }) {
  return (
    <View style={[styles.well, { width: size, height: size, backgroundColor: tone.ground }]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={tone.ink} />
    </View>
  );
}
