import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import strings from '../../i18n/strings';
import Row from '../common/Row';

/** Android's dialogs, date and then time, in corridor time. `onChange` gets a wall time. */
export default function StartPicker({ start, earliest, latest, corridor, onChange }) {
  const shown = start.at ?? earliest;

  // The time is asked for as GMT. In the corridor's zone, Android would silently turn a
  // 2:30 AM that does not exist into 3:30 AM.
  const askTime = (day) =>
    DateTimePickerAndroid.open({
      mode: 'time',
      timeZoneName: 'GMT',
      value: new Date(Date.parse(day + start.wall.slice(10) + ':00Z')),
      onValueChange: (event, date) => onChange(date.toISOString().slice(0, 16)),
    });

  const askDate = () =>
    DateTimePickerAndroid.open({
      mode: 'date',
      timeZoneName: corridor.timeZone,
      value: new Date(shown),
      minimumDate: new Date(earliest),
      maximumDate: new Date(latest),
      onValueChange: (event, date) => askTime(corridor.toWall(date.getTime()).slice(0, 10)),
    });

  const title =
    start.at === null
      ? strings.declare.noStart
      : `${corridor.date(shown)}, ${corridor.clock(shown)}`;
  return (
    <Row icon="calendar" title={title} caption={strings.declare.changeStart} onPress={askDate} />
  );
}
