import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../theme/theme';

export default StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1, minHeight: 24 },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginVertical: 10,
    borderRadius: 3,
    backgroundColor: colors.hairline,
  },
  content: { gap: 12, paddingHorizontal: sizes.gutter, paddingBottom: 12 },
});
