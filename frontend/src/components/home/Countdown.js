import { SECOND } from '@hov-declare/core/limits';
import { Text, useWindowDimensions, View } from 'react-native';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';
import { useServerNow } from '../../hooks/useServerNow';
import { useTextScale } from '../../hooks/useTextScale';
import styles from '../../styles/LargeCard.styles';
import { colors, sizes } from '../../theme/theme';
import { countdownDigits, nextStep } from '../../utils/format';
import AppText from '../common/AppText';

// One step moves the arc by a degree, which is about two pixels.
const RING_STEPS = 360;
const RING_WIDTH = 12;
const SMALL_RING = 48;
// Widths of bold tabular characters, in ems, with a little to spare for wide system fonts.
const emsOf = (digits) => [...digits].reduce((sum, mark) => sum + (mark === ':' ? 0.34 : 0.65), 0);

// Left playing, the ring draws 60 times a second and ignores sleep. So it stays paused, and is
// drawn afresh from our clock each time its arc would visibly move.
function Ring({ to, span, size, color, trail }) {
  const step = Math.max(SECOND, Math.round(span / RING_STEPS / SECOND) * SECOND);
  const now = useServerNow((instant) => nextStep(instant, to, step));
  const remaining = Math.min(span, Math.max(0, Math.ceil((to - now) / step) * step));
  return (
    <CountdownCircleTimer
      key={`${remaining} of ${span}`}
      isPlaying={false}
      rotation="counterclockwise"
      duration={span / SECOND}
      initialRemainingTime={remaining / SECOND}
      size={size}
      strokeWidth={Math.min(RING_WIDTH, size / 6)}
      colors={color}
      trailColor={trail}
    />
  );
}

// The only thing on Home that renders every second. It is sized to fit `room`.
function Digits({ to, withHours, room, largest, color }) {
  const now = useServerNow((instant) => nextStep(instant, to, SECOND));
  const digits = countdownDigits(to - now, withHours);
  const fontSize = Math.floor(Math.min(largest, room / emsOf(digits)));
  // A fixed box spares the rest of the screen a new layout every second.
  const box = { fontSize, color, width: room, lineHeight: Math.ceil(fontSize * 1.2) };
  return (
    <Text
      testID="countdown"
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.digits, box]}
    >
      {digits}
    </Text>
  );
}

/** The ring with its digits inside; under large text, the digits take the card's full width. */
export default function Countdown({ countdown, palette }) {
  const { to, span, caption, withHours, isUrgent } = countdown;
  const { width, height } = useWindowDimensions();
  const { scale, isLarge } = useTextScale();
  const size = isLarge ? SMALL_RING : Math.round(Math.min(224, Math.max(160, height * 0.28)));
  const room = isLarge
    ? Math.min(width, sizes.column) - 4 * sizes.gutter
    : size - 2 * RING_WIDTH - 8;

  const arc = isUrgent ? colors.amberLight : palette.ring;
  const ring = <Ring {...{ to, span, size }} color={arc} trail={palette.trail} />;
  const digits = (
    <Digits
      {...{ to, withHours, room }}
      largest={(isLarge ? 32 : 46) * scale}
      color={palette.ink}
    />
  );
  const label = (
    <AppText kind="note" color={palette.ink} center>
      {caption}
    </AppText>
  );
  return isLarge ? (
    <View style={styles.dial}>
      {digits}
      <View style={styles.besideRing}>
        {ring}
        {label}
      </View>
    </View>
  ) : (
    <View style={styles.dial}>
      {ring}
      <View style={styles.insideRing}>
        {digits}
        {label}
      </View>
    </View>
  );
}
