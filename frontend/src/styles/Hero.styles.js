import { StyleSheet } from 'react-native';
import { radii } from '../theme/theme';

export default StyleSheet.create({
  hero: { gap: 10, padding: 16, borderRadius: radii.card },
  face: { gap: 8 },
  head: { flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'flex-end', gap: 6 },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  plate: { letterSpacing: 1 },
  dial: { alignItems: 'center' },
  insideRing: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  besideRing: { flexDirection: 'row', alignItems: 'center', gap: 10, maxWidth: '100%' },
  digits: { fontWeight: '800', fontVariant: ['tabular-nums'], textAlign: 'center' },
  note: { paddingHorizontal: 8, paddingVertical: 7, borderRadius: 12 },
});
