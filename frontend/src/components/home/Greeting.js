import { View } from 'react-native';
import { useTextScale } from '../../hooks/useTextScale';
import { useProfile, useProgram } from '../../hooks/useUserData';
import strings from '../../i18n/strings';
import styles from '../../styles/HomeScreen.styles';
import { colors } from '../../theme/theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import IconCircle from '../common/IconCircle';

export default function Greeting({ onDemo }) {
  const { user } = useProfile();
  const { program } = useProgram();
  const { isLarge } = useTextScale();
  return (
    <View style={styles.greeting}>
      {!isLarge && <IconCircle icon="person" />}
      <View style={styles.names}>
        <AppText kind="note" color={colors.muted}>
          {strings.home.welcome}
        </AppText>
        <AppText role="heading" aria-level={1} kind="heading" color={colors.teal} numberOfLines={1}>
          {user?.name.split(' ')[0] ?? strings.home.title}
        </AppText>
      </View>
      {program?.demo && (
        <Button
          compact
          look="bare"
          icon="play-forward"
          label={strings.demo.open}
          onPress={onDemo}
        />
      )}
    </View>
  );
}
