import { Text } from 'react-native';
import { colors, type } from '../../theme/theme';

export default function AppText({ kind = 'body', color = colors.text, center, style, ...props }) {
  const layout = { color, flexShrink: 1, textAlign: center ? 'center' : undefined };
  return <Text style={[type[kind], layout, style]} {...props} />;
}
