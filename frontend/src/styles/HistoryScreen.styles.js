import { StyleSheet } from 'react-native';
import { column, sizes } from '../theme/theme';

export default StyleSheet.create({
  list: { ...column, flexGrow: 1, gap: 12, paddingVertical: sizes.gutter },
  header: { gap: 12 },
});
