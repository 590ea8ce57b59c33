import { StyleSheet } from 'react-native';
import { colors, type } from '../theme/theme';

export default StyleSheet.create({
  count: {
    ...type.strong,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    textAlign: 'center',
    color: colors.text,
  },
});
