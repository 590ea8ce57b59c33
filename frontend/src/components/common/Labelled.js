import { View } from 'react-native';
import styles from '../../styles/controls.styles';
import { colors } from '../../theme/theme';
import AppText from './AppText';

/** A control under its upper-case label, with its hint or its error below. */
export default function Labelled({ label, hint, error, children }) {
  return (
    <View style={styles.labelled}>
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
        <AppText role="alert" aria-live="polite" kind="strongNote" color={colors.red}>
          {error}
        </AppText>
      )}
    </View>
  );
}
