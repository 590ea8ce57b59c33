import { StyleSheet } from 'react-native';
import { colors, textStyle } from '../theme/theme';

export default StyleSheet.create({
  count: {
    ...textStyle('strong', 2),
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    textAlign: 'center',
    color: colors.text,
  },
});
