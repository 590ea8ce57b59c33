import { View } from 'react-native';
import { sizes, tones } from '../../theme/theme';
import styles from '../../styles/surfaces.styles';
import Icon from './Icon';

/** An icon in a tinted circle. */
export default function IconCircle({ icon, tone = tones.info, size = sizes.iconCircle }) {
  return (
    <View style={[styles.iconCircle, { width: size, height: size, backgroundColor: tone.ground }]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={tone.ink} />
    </View>
  );
}
