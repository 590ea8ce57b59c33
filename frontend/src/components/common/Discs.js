import { View } from 'react-native';
import styles from '../../styles/surfaces.styles';

/** The faint discs in the top corner of every screen. */
export default function Discs({ color }) {
  return (
    <View style={styles.overlay}>
      <View style={[styles.largeDisc, { backgroundColor: color }]} />
      <View style={[styles.smallDisc, { backgroundColor: color }]} />
    </View>
  );
}
