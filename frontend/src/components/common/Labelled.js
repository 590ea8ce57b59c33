import { View } from 'react-native';
import styles from '../../styles/controls.styles';
import { colors } from '../../theme/theme';
import AppText from './AppText';
import { useErrorInSight } from './ScrollArea';

/** A control under its upper-case label, with its hint or its error below. */
export default function Labelled({ label, hint, error, attempt, children }) {
  const ref = useErrorInSight(error, attempt);
  return (
    <View ref={ref} style={styles.labelled}>
      {label && (
        <AppText kind="label" color={colors.muted}>
          {label}
        </AppText>
      )}
      {children}
      {Boolean(hint) && (
        <AppText kind="note" color={colors.muted}>
          {hint}
        </AppText>
      )}
      {Boolean(error) && (
        <AppText role="alert" kind="strongNote" color={colors.red}>
          {error}
        </AppText>
      )}
    </View>
  );
}
