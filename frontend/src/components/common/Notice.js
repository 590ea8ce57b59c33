import { View } from 'react-native';
import styles from '../../styles/surfaces.styles';
import { tones } from '../../theme/theme';
import AppText from './AppText';
import Icon from './Icon';

/** A tinted strip of words, with an optional `title` above them. Empty, it draws nothing. */
export default function Notice({ tone = tones.info, icon, title, children, ...props }) {
  if (!children) return null;
  const urgency = tone === tones.danger && { role: 'alert', 'aria-live': 'polite' };
  return (
    <View style={[styles.notice, { backgroundColor: tone.ground }]} {...urgency} {...props}>
      {icon && <Icon name={icon} color={tone.ink} />}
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
