import { useEffect, useState } from 'react';
import { View } from 'react-native';

/** An invisible view that takes every tap for `duration` ms. A new `key` starts it again. */
export default function BriefCover({ duration, style }) {
  const [isOver, setOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOver(true), duration);
    return () => clearTimeout(timer);
  }, [duration]);
  if (isOver) return null;
  return (
    <View testID="cover" collapsable={false} onStartShouldSetResponder={() => true} style={style} />
  );
}
