import { View } from 'react-native';
import { useTextScale } from '../../hooks/useTextScale';
import styles from '../../styles/surfaces.styles';
import { colors } from '../../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';
import IconCircle from './IconCircle';

/** A white card with an icon. `label` is what a screen reader says for the whole row. */
export default function Row({
  icon,
  tone,
  title,
  caption,
  children,
  trailing,
  footer,
  onPress,
  role,
  label,
  testID,
}) {
  const { isLarge } = useTextScale();
  const content = (
    <>
      {!isLarge && <IconCircle icon={icon} tone={tone} />}
      <View style={styles.words}>
        <AppText kind="strong">{title}</AppText>
        {Boolean(caption) && (
          <AppText kind="note" color={colors.muted}>
            {caption}
          </AppText>
        )}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" color={colors.teal} />)}
    </>
  );
  return (
    <View testID={testID} style={styles.card}>
      {onPress ? (
        <Tappable role={role} label={label} onPress={onPress} style={styles.row}>
          {content}
        </Tappable>
      ) : (
        <View
          {...(label && { accessible: true, role: 'group', 'aria-label': label })}
          style={styles.row}
        >
          {content}
        </View>
      )}
      {footer && <View style={styles.rowFooter}>{footer}</View>}
    </View>
  );
}
