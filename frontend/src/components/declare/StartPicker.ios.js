import DateTimePicker from '@react-native-community/datetimepicker';
import strings from '../../i18n/strings';
import { colors } from '../../theme/theme';

/** The system's date and time picker, in corridor time. `onChange` gets a wall time. */
export default function StartPicker({ start, earliest, latest, corridor, onChange }) {
  return (
    // With a minimum that moves, iOS would show a later start than the form holds. So it has none.
    <DateTimePicker
      accessibilityLabel={strings.declare.start}
      mode="datetime"
      display="compact"
      themeVariant="light"
      accentColor={colors.teal}
      timeZoneName={corridor.timeZone}
      value={new Date(start.at ?? earliest)}
      maximumDate={new Date(latest)}
      onValueChange={(event, date) => onChange(corridor.toWall(date.getTime()))}
      style={{ alignSelf: 'flex-start' }}
    />
  );
}
