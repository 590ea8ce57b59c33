import { HOUR, MINUTE } from '@hov-declare/core/limits';
import strings from '../../i18n/strings';
import styles from '../../styles/HomeScreen.styles';
import { tones } from '../../theme/theme';
import { capitalised, clockTimes } from '../../utils/format';
import Button from '../common/Button';
import Labelled from '../common/Labelled';
import Row from '../common/Row';

const NOON = (12 * HOUR) / MINUTE;

/** The next occurrences of the usual trips, each a tap away from its form. */
export default function UsualTrips({ trips, now, corridor, disabled, onBook }) {
  if (trips.length === 0) return null;

  function drawTrip(trip) {
    const { vehicle, startAt, durationMinutes } = trip;
    const window = { startAt, endAt: startAt + durationMinutes * MINUTE };
    const { start, end, zone } = clockTimes(window, corridor);
    const needsZone = corridor.spansClockChange(now, window.startAt, window.endAt);
    return (
      <Row
        key={`${vehicle.id} ${startAt}`}
        testID="usual-trip"
        icon={trip.minuteOfDay < NOON ? 'sunny' : 'moon'}
        title={strings.card.range(start, needsZone ? `${end} ${zone}` : end)}
        caption={`${capitalised(corridor.day(startAt, now))} · ${vehicle.plate}`}
        trailing={
          <Button
            compact
            label={strings.home.book}
            tone={tones.info}
            style={styles.book}
            disabled={disabled}
            onPress={() => onBook(trip)}
          />
        }
      />
    );
  }
  return <Labelled label={strings.home.usualTrips}>{trips.map(drawTrip)}</Labelled>;
}
