import { StyleSheet } from 'react-native';
import { colors, column } from '../theme/theme';

export default StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.white },
  top: { ...column, gap: 8, paddingVertical: 8 },
  greeting: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  names: { flex: 1 },
  cards: { ...column, flexGrow: 1, gap: 12, paddingBottom: 12 },
  footer: { ...column, paddingVertical: 8 },
});
