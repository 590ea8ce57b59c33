import { SECOND } from '@hov-declare/core/limits';
import { View } from 'react-native';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';
import { useServerNow } from '../../hooks/useServerNow';
import styles from '../../styles/surfaces.styles';
import { colors } from '../../theme/theme';
import { nextStep } from '../../utils/format';

// One step moves the arc by a degree, which is about two pixels.
const STEPS = 360;

/**
 * The time left as an arc, with its last `markedSpan` in amber. Left playing, the library's ring
 * draws 60 times a second and ignores sleep. So it stays paused, and is drawn afresh from our
 * clock each time that its arc would visibly move.
 */
export default function Ring({ countdown, size, thickness, look }) {
  const { to, span, markedSpan } = countdown;
  const step = Math.max(SECOND, Math.round(span / STEPS / SECOND) * SECOND);
  const now = useServerNow((instant) => nextStep(instant, to, step));
  const remaining = Math.min(span, Math.max(0, Math.ceil((to - now) / step) * step));

  const arc = (length, color, trail) => (
    <CountdownCircleTimer
      key={`${length} of ${span}`}
      isPlaying={false}
      rotation="counterclockwise"
      duration={span / SECOND}
      initialRemainingTime={length / SECOND}
      size={size}
      strokeWidth={thickness}
      colors={color}
      trailColor={trail}
    />
  );
  const isAllMarked = remaining <= markedSpan;
  return (
    <View>
      {arc(remaining, isAllMarked ? colors.amberLight : look.ink, look.line)}
      {markedSpan && !isAllMarked && (
        <View style={styles.fill}>{arc(markedSpan, colors.amberLight, 'transparent')}</View>
      )}
    </View>
  );
}
