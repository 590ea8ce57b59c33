import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styles from '../../styles/Sheet.styles';
import AppText from './AppText';

/** A bottom sheet. Android's back button, Escape and a tap outside all close it. */
export default function Sheet({ title, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: insets.top }]} onAccessibilityEscape={onClose}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
        <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
          <View style={styles.handle} />
          <ScrollView contentContainerStyle={styles.content}>
            <AppText role="heading" aria-level={2} kind="title">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
