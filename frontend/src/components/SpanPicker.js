import { STEP_MINUTES } from '@hov-declare/core/limits';
import { View } from 'react-native';
import styles from '../styles/controls.styles';
import { tones } from '../theme/theme';
import { spanLabel } from '../utils/format';
import AppText from './AppText';
import Labelled from './Labelled';
import Stepper from './Stepper';
import Tap from './Tap';

/** A length of time in minutes: quick choices, and a stepper for the rest. */
export default function SpanPicker({ label, quick, value, least, most, onChange }) {
  const chip = (minutes) => {
    const { ink, ground } = minutes === value ? tones.brand : tones.info;
    return (
      <Tap
        key={minutes}
        role="radio"
        aria-checked={minutes === value}
        onPress={() => onChange(minutes)}
        style={[styles.chip, { backgroundColor: ground }]}
      >
        <AppText kind="strongNote" color={ink}>
          {spanLabel(minutes)}
        </AppText>
      </Tap>
    );
  };
  return (
    <Labelled label={label}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {quick.filter((minutes) => minutes <= most).map(chip)}
      </View>
      <Stepper name={label} step={STEP_MINUTES} {...{ value, least, most, onChange }}>
        <AppText kind="strong" center aria-live="polite" style={styles.grow}>
          {spanLabel(value)}
        </AppText>
      </Stepper>
    </Labelled>
  );
}
