import { View } from 'react-native';
import { useTextScale } from '../../hooks/useTextScale';
import styles from '../../styles/controls.styles';
import Button from './Button';

/** Buttons of equal width side by side, or stacked when text is large. */
export default function ButtonRow({ buttons, style }) {
  const { isLarge, isNarrow } = useTextScale();
  return (
    <View style={[styles.buttons, !isLarge && styles.sideBySide, style]}>
      {buttons.map(({ key, icon, ...button }) => (
        <Button
          key={key ?? button.label}
          compact
          icon={isNarrow ? undefined : icon}
          style={!isLarge && styles.share}
          {...button}
        />
      ))}
    </View>
  );
}
