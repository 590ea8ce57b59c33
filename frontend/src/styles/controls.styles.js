import { StyleSheet } from 'react-native';
import { colors, radii, sizes, textStyle } from '../theme/theme';

export default StyleSheet.create({
  // ── Any control ──
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
  grow: { flex: 1 },
  square: {
    width: sizes.control,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },

  // ── Buttons ──
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderRadius: radii.control,
  },
  tall: { minHeight: sizes.control },
  buttons: { gap: 10 },
  sideBySide: { flexDirection: 'row' },
  share: { flex: 1 },

  // ── Fields ──
  labelled: { gap: 8 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderWidth: 1.5,
    borderRadius: radii.control,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  faulty: { borderColor: colors.red },
  fixed: { borderColor: colors.hairline, backgroundColor: colors.white },
  input: {
    ...textStyle('body', 2),
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 16,
    borderRadius: radii.control,
    color: colors.text,
  },

  // ── Choices ──
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1.5,
    borderRadius: radii.control,
    borderColor: colors.hairline,
  },
  chosen: { borderColor: colors.teal, backgroundColor: colors.tealTint },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: radii.control,
  },
});
