import { useWindowDimensions } from 'react-native';
import browserTextScale from '../theme/browserTextScale';

/** How much the user has enlarged text, and whether layouts should stack to make room for it. */
export function useTextScale() {
  const scale = useWindowDimensions().fontScale * browserTextScale;
  return { scale, isLarge: scale >= 1.3 };
}
