import Toast from 'react-native-toast-message';
import { announce } from './announce';

/** A short confirmation, shown and spoken. */
export function toast(text) {
  Toast.show({ text1: text });
  announce(text);
}
