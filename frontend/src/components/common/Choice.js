import { View } from 'react-native';
import styles from '../../styles/controls.styles';
import { colors } from '../../theme/theme';
import AppText, { MaxTextScale } from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

const MARKS = {
  checkbox: ['square-outline', 'checkbox'],
  radio: ['radio-button-off', 'radio-button-on'],
};

/** A checkbox or a radio button, with its words. */
export default function Choice({ role = 'checkbox', label, caption, value, onChange, disabled }) {
  return (
    <Tappable
      role={role}
      label={caption ? `${label}, ${caption}` : label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.choice, value && styles.chosen]}
    >
      <Icon
        name={disabled ? 'remove-circle-outline' : MARKS[role][Number(value)]}
        size={26}
        color={disabled ? colors.muted : colors.teal}
      />
      <MaxTextScale value={2.5}>
        <View style={styles.grow}>
          <AppText kind="strong" color={disabled ? colors.muted : colors.text}>
            {label}
          </AppText>
          {Boolean(caption) && (
            <AppText kind="note" color={colors.muted}>
              {caption}
            </AppText>
          )}
        </View>
      </MaxTextScale>
    </Tappable>
  );
}
