import { MAX_OCCUPANTS, MIN_OCCUPANTS } from '@hov-declare/core/limits';
import { TextInput } from 'react-native';
import strings from '../../i18n/strings';
import styles from '../../styles/DeclareScreen.styles';
import Labelled from '../common/Labelled';
import Stepper from '../common/Stepper';

const words = strings.declare;

/** The number of occupants, as typed or stepped. */
export default function OccupantsField({ value, error, onChange }) {
  return (
    <Labelled label={words.occupants} hint={!error && words.occupantsHint} error={error}>
      <Stepper
        name={words.people}
        value={Math.round(Number(value)) || 0}
        min={MIN_OCCUPANTS}
        max={MAX_OCCUPANTS}
        onChange={(count) => onChange(String(count))}
      >
        <TextInput
          aria-label={words.occupants}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={2}
          value={value}
          onChangeText={onChange}
          style={styles.count}
        />
      </Stepper>
    </Labelled>
  );
}
