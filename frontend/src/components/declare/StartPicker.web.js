import { View } from 'react-native';
import strings from '../../i18n/strings';
import styles from '../../styles/controls.styles';
import { colors, sizes, textStyle } from '../../theme/theme';

const INPUT = {
  ...textStyle('body', 1.2),
  flex: 1,
  minWidth: 0,
  minHeight: sizes.target,
  padding: '0 14px',
  border: 0,
  background: 'none',
  color: colors.text,
  fontVariant: 'tabular-nums',
  // What react-native-web means by the system font.
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};

/** The browser's date and time field. It has no zone, so its value is the corridor's wall time. */
export default function StartPicker({ start, earliest, latest, corridor, onChange }) {
  return (
    <View style={styles.box}>
      <input
        type="datetime-local"
        aria-label={strings.declare.start}
        value={start.wall}
        min={corridor.toWall(earliest)}
        max={corridor.toWall(latest)}
        onChange={(event) => onChange(event.target.value)}
        style={INPUT}
      />
    </View>
  );
}
