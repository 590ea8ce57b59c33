import { View } from 'react-native';
import { useTextScale } from '../../hooks/useTextScale';
import styles from '../../styles/controls.styles';
import Button from './Button';

/** Buttons side by side, or stacked when text is large. */
export default function ButtonRow({ buttons, style }) {
  const { isLarge } = useTextScale();
  return (
    <View style={[styles.pair, !isLarge && styles.sideBySide, style]}>
      {buttons.filter(Boolean).map(({ key, ...button }) => (
        <Button key={key ?? button.label} compact style={!isLarge && styles.half} {...button} />
      ))}
    </View>
  );
}
