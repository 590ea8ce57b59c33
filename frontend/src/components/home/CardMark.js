import { View } from 'react-native';
import styles from '../../styles/Card.styles';
import { tones } from '../../theme/theme';
import AppText, { MaxTextScale } from '../common/AppText';
import Icon from '../common/Icon';

/** Says on a card that it may be out of date. */
export default function CardMark({ mark, style }) {
  if (!mark) return null;
  const { ink, ground } = tones.dark;
  return (
    <View style={[styles.mark, { backgroundColor: ground }, style]}>
      <Icon name="help-circle" size={16} color={ink} />
      <MaxTextScale value={1.5}>
        <AppText kind="strongNote" color={ink}>
          {mark}
        </AppText>
      </MaxTextScale>
    </View>
  );
}
