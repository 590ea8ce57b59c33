import { View } from 'react-native';
import { useTextScale } from '../../hooks/useTextScale';
import styles from '../../styles/surfaces.styles';
import { tones } from '../../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import { useErrorInSight } from './ScrollArea';

/**
 * A tinted strip of words, with an optional `title` above them. Empty, it draws nothing. One that
 * `isAlert` is spoken, and scrolled to.
 */
export default function Notice({ tone = tones.info, icon, title, isAlert, children, ...props }) {
  const ref = useErrorInSight(isAlert && children);
  const { isLarge } = useTextScale();
  if (!children) return null;
  return (
    <View
      ref={ref}
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tone.ground }]}
      {...props}
    >
      {icon && !isLarge && <Icon name={icon} color={tone.ink} />}
      <View style={styles.words}>
        {title && (
          <AppText kind="heading" color={tone.ink}>
            {title}
          </AppText>
        )}
        <AppText kind={title ? 'note' : 'strongNote'} color={tone.ink}>
          {children}
        </AppText>
      </View>
    </View>
  );
}
