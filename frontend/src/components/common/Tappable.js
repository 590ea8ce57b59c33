import { Pressable } from 'react-native';
import styles from '../../styles/controls.styles';

/** Anything tappable: at least 48 dp, with a role, and visibly pressed. */
export default function Tappable({ role = 'button', label, style, disabled, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}
