import { StyleSheet } from 'react-native';
import { colors } from '../theme/theme';

export const TAB_BAR_HEIGHT = 58;

export default StyleSheet.create({
  bar: { paddingTop: 2, borderTopColor: colors.hairline, backgroundColor: colors.white },
  label: { fontFamily: 'System', fontSize: 12, lineHeight: 16, fontWeight: '600' },
  scene: { flex: 1 },
  hidden: { display: 'none' },
});
