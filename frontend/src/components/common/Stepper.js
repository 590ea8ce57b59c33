import { View } from 'react-native';
import strings from '../../i18n/strings';
import styles from '../../styles/controls.styles';
import { colors } from '../../theme/theme';
import Icon from './Icon';
import Tappable from './Tappable';

/** Minus and plus around whatever shows the value. It never steps outside `min` to `max`. */
export default function Stepper({ name, value, step = 1, min, max, onChange, children }) {
  const stepButton = (icon, label, change, disabled) => (
    <Tappable
      label={label(name.toLowerCase())}
      repeats
      disabled={disabled}
      onPress={() => onChange(Math.min(max, Math.max(min, value + change)))}
      style={[styles.square, disabled && styles.disabled]}
    >
      <Icon name={icon} size={30} color={colors.teal} />
    </Tappable>
  );
  return (
    <View style={styles.box}>
      {stepButton('remove-circle', strings.common.less, -step, value <= min)}
      {children}
      {stepButton('add-circle', strings.common.more, step, value >= max)}
    </View>
  );
}
