import { View } from 'react-native';
import strings from '../i18n/strings';
import styles from '../styles/controls.styles';
import { colors } from '../theme/theme';
import Icon from './Icon';
import Tap from './Tap';

/** Minus and plus around whatever shows the value. It never steps outside `least` to `most`. */
export default function Stepper({ name, value, step = 1, least, most, onChange, children }) {
  const stepButton = (icon, label, change, disabled) => (
    <Tap
      label={label(name.toLowerCase())}
      disabled={disabled}
      onPress={() => onChange(Math.min(most, Math.max(least, value + change)))}
      style={[styles.square, disabled && styles.disabled]}
    >
      <Icon name={icon} size={30} color={colors.teal} />
    </Tap>
  );
  return (
    <View style={styles.box}>
      {stepButton('remove-circle', strings.common.less, -step, value <= least)}
      {children}
      {stepButton('add-circle', strings.common.more, step, value >= most)}
    </View>
  );
}
