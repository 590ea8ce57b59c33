import { Platform, StyleSheet } from 'react-native';
import { radii } from '../theme/theme';

export default StyleSheet.create({
  hero: { gap: 10, padding: 16, borderRadius: radii.card },
  face: { gap: 8 },
  head: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between', gap: 6 },
  stackedHead: { flexDirection: 'column-reverse' },
  names: { flexShrink: 1, maxWidth: '100%' },
  plate: { letterSpacing: 1 },
  dial: { alignItems: 'center' },
  insideRing: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  besideRing: { flexDirection: 'row', alignItems: 'center', gap: 10, maxWidth: '100%' },
  digits: { fontWeight: '800', fontVariant: ['tabular-nums'], textAlign: 'center' },
  noteWords: Platform.select({ web: { textWrap: 'balance' }, default: {} }),
  note: { paddingHorizontal: 8, paddingVertical: 7, borderRadius: 12 },
});
