import { SECOND } from '@hov-declare/core/limits';
import { Text } from 'react-native';
import { useServerNow } from '../../hooks/useServerNow';
import styles from '../../styles/Card.styles';
import { countdownDigits, nextStep } from '../../utils/format';

// Widths of bold tabular characters, in ems, with a little to spare for wide system fonts.
const emsOf = (digits) => [...digits].reduce((sum, mark) => sum + (mark === ':' ? 0.34 : 0.62), 0);

/** A countdown's digits: the only thing on Home that renders every second. They fit `room`. */
export default function Digits({ countdown, maxSize, room = Infinity, color }) {
  const now = useServerNow((instant) => nextStep(instant, countdown.to, SECOND));
  const digits = countdownDigits(countdown.to - now, countdown.withHours);
  const fontSize = Math.floor(Math.min(maxSize, room / emsOf(digits)));
  // A fixed box spares the rest of the screen a new layout every second.
  const width = Math.ceil(fontSize * emsOf(digits));
  return (
    <Text
      testID="countdown"
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.digits, { fontSize, color, width, lineHeight: Math.ceil(fontSize * 1.2) }]}
    >
      {digits}
    </Text>
  );
}
