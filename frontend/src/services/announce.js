import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say something now. */
export const announce = (text) => AccessibilityInfo.announceForAccessibility(text);
