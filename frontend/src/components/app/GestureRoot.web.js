// No browser screen uses a gesture, so the web build leaves the library out.
export { View as default } from 'react-native';
