import { View } from 'react-native';
import { useHome } from '../../hooks/useHome';
import { useTextScale } from '../../hooks/useTextScale';
import strings from '../../i18n/strings';
import styles from '../../styles/HomeScreen.styles';
import { colors } from '../../theme/theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import IconCircle from '../common/IconCircle';

/** Home's header. Until the server has answered, it says how old the cards below it are. */
export default function Greeting({ now, onDemo }) {
  const { user, program, home, corridor, isFresh, offline } = useHome();
  const { isLarge } = useTextScale();
  const isUpdating = home && !isFresh && !offline;
  return (
    <View style={styles.greeting}>
      {!isLarge && <IconCircle icon="person" />}
      <View style={styles.names}>
        <AppText kind="note" color={colors.muted}>
          {isUpdating
            ? strings.home.updating(corridor.dayAndTime(home.asOf, now))
            : strings.home.welcome}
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
