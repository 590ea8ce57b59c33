import { Children, createContext, useContext } from 'react';
import { Text } from 'react-native';
import { colors, fonts, textStyle } from '../../theme/theme';
import unbroken from './unbroken';

const TIME = /(\d{1,2}:\d\d(?::\d\d)? [AP]M)/;

/** How far the text inside may be enlarged. At the largest sizes, a time is wider than a card. */
export const MaxTextScale = createContext(4);

const withWholeTimes = (child) =>
  typeof child === 'string' && TIME.test(child)
    ? child.split(TIME).map((part, at) => (at % 2 === 1 ? unbroken(part, at) : part))
    : child;

/** All text. A clock time in it never breaks across lines. */
export default function AppText({
  kind = 'body',
  color = colors.text,
  center,
  style,
  children,
  ...props
}) {
  const maxScale = Math.min(useContext(MaxTextScale), fonts[kind].maxScale ?? Infinity);
  const layout = { color, flexShrink: 1, textAlign: center ? 'center' : undefined };
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[textStyle(kind, maxScale), layout, style]}
      {...props}
    >
      {Children.map(children, withWholeTimes)}
    </Text>
  );
}
