import { StyleSheet } from 'react-native';
import { colors, column, radii, sizes } from '../theme/theme';

export default StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.teal },
  band: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 76,
    paddingVertical: 12,
  },
  tallBand: { paddingVertical: 36 },
  back: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: colors.tealDark,
  },
  titles: { flex: 1, gap: 2 },
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  content: { ...column, flexGrow: 1, gap: 16, paddingVertical: sizes.gutter + 4 },
  footer: {
    ...column,
    gap: 10,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
