import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

/** Decoration beside words. Its box is fixed, so nothing moves when the font arrives. */
export default function Icon({ name, size = 20, color }) {
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
}
