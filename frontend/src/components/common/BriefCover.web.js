import { StyleSheet, View } from 'react-native';

// The browser lifts the cover itself, so it needs no timer and no second render.
const styles = StyleSheet.create({
  cover: {
    visibility: 'hidden',
    userSelect: 'none',
    animationKeyframes: { from: { visibility: 'visible' }, to: { visibility: 'visible' } },
  },
});

/** An invisible view that takes every tap for `duration` ms. A new `key` starts it again. */
export default function BriefCover({ duration, style }) {
  return (
    <View testID="cover" style={[styles.cover, { animationDuration: `${duration}ms` }, style]} />
  );
}
