import { ActivityIndicator } from 'react-native';
import styles from '../../styles/controls.styles';
import { tones } from '../../theme/theme';
import AppText, { MaxTextScale } from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

/** `look` is 'solid', 'outline' or 'bare'. The last two draw in the tone's ground colour. */
export default function Button({
  label,
  icon,
  onPress,
  look = 'solid',
  tone = tones.brand,
  disabled,
  busy,
  compact,
  style,
}) {
  const ink = look === 'solid' ? tone.ink : tone.ground;
  const paint = {
    backgroundColor: look === 'solid' ? tone.ground : 'transparent',
    borderColor: look === 'bare' ? 'transparent' : tone.ground,
  };
  return (
    <Tappable
      label={label}
      onPress={onPress}
      disabled={Boolean(disabled || busy)}
      aria-busy={busy}
      style={[styles.button, !compact && styles.tall, paint, disabled && styles.disabled, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <MaxTextScale value={2}>
        <AppText kind="strong" color={ink} center>
          {label}
        </AppText>
      </MaxTextScale>
    </Tappable>
  );
}
