import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  underNotice: { marginTop: 10 },
});
