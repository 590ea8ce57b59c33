import { View } from 'react-native';
import styles from '../../styles/LargeCard.styles';
import { colors, tones } from '../../theme/theme';
import AppText from '../common/AppText';

/** The strips under a card's time. A 'plain' one has no ground of its own. */
export default function CardNotes({ notes, ink }) {
  const looks = { ...tones, plain: { ink }, strip: { ink, ground: colors.white } };
  return notes.map(({ tone, text }) => (
    <View key={tone + text} style={[styles.note, { backgroundColor: looks[tone].ground }]}>
      <AppText
        kind={tone === 'plain' ? 'note' : 'strongNote'}
        color={looks[tone].ink}
        center
        textBreakStrategy="balanced"
        style={styles.noteWords}
      >
        {text}
      </AppText>
    </View>
  ));
}
