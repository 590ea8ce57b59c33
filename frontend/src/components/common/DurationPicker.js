import { STEP_MINUTES } from '@hov-declare/core/limits';
import { View } from 'react-native';
import styles from '../../styles/controls.styles';
import { tones } from '../../theme/theme';
import { durationLabel } from '../../utils/format';
import AppText from './AppText';
import Labelled from './Labelled';
import Stepper from './Stepper';
import Tappable from './Tappable';

/** A length of time in minutes: quick choices, and a stepper for the rest. */
export default function DurationPicker({ label, quick, value, min, max, onChange }) {
  const chip = (minutes) => {
    const { ink, ground } = minutes === value ? tones.brand : tones.info;
    return (
      <Tappable
        key={minutes}
        role="radio"
        aria-checked={minutes === value}
        onPress={() => onChange(minutes)}
        style={[styles.chip, { backgroundColor: ground }]}
      >
        <AppText kind="strongNote" color={ink}>
          {durationLabel(minutes)}
        </AppText>
      </Tappable>
    );
  };
  return (
    <Labelled label={label}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {quick.filter((minutes) => minutes <= max).map(chip)}
      </View>
      <Stepper name={label} step={STEP_MINUTES} {...{ value, min, max, onChange }}>
        <AppText kind="strong" center aria-live="polite" style={styles.grow}>
          {durationLabel(value)}
        </AppText>
      </Stepper>
    </Labelled>
  );
}
