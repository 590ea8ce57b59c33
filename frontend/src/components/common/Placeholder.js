import { ActivityIndicator, View } from 'react-native';
import strings from '../../i18n/strings';
import styles from '../../styles/surfaces.styles';
import { colors, tones } from '../../theme/theme';
import AppText from './AppText';
import Button from './Button';
import IconCircle from './IconCircle';

/** What stands where content would: an empty list, or a failure. */
export default function Placeholder({ icon, tone, title, hint, action }) {
  return (
    <View style={styles.placeholder}>
      <IconCircle icon={icon} tone={tone} size={84} />
      <AppText role="heading" aria-level={2} kind="heading" center>
        {title}
      </AppText>
      <AppText color={colors.muted} center>
        {hint}
      </AppText>
      {action && <Button style={styles.placeholderAction} {...action} />}
    </View>
  );
}

/** Content that has not arrived: a spinner, or once it has `failed`, a way to try again. */
export function NotLoaded({ failed, title, hint = strings.common.unreachable, onRetry, busy }) {
  if (!failed) {
    return (
      <View style={styles.placeholder}>
        <ActivityIndicator aria-label={strings.common.loading} size="large" color={colors.teal} />
      </View>
    );
  }
  return (
    <Placeholder
      icon="cloud-offline-outline"
      tone={tones.danger}
      title={title}
      hint={hint}
      action={{ label: strings.common.retry, icon: 'refresh', onPress: onRetry, busy }}
    />
  );
}
