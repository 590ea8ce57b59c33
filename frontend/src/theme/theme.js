import browserTextScale from './browserTextScale';

export const colors = {
  white: '#FFFFFF',
  text: '#222222',
  muted: '#666666',
  teal: '#347571',
  tealDark: '#275855',
  tealTint: '#E8F2F2',
  amber: '#996306',
  amberDark: '#714905',
  amberLight: '#FFD28A',
  amberTint: '#FEF0DA',
  amberInk: '#3D2A00',
  red: '#D22B1A',
  redDark: '#9C1F12',
  redTint: '#FDEDEC',
  green: '#1C7C45',
  greenTint: '#DFF3E7',
  field: '#F2F6F6',
  fieldBorder: '#709595',
  hairline: '#E1EBEA',
  scrim: 'rgba(0,0,0,0.5)',
  discOnWhite: 'rgba(66,150,144,0.08)',
  discOnTeal: 'rgba(255,255,255,0.04)',
};

const tone = (ink, ground) => ({ ink, ground });

/** Text on a ground that is not plain white. Each has a contrast of 4.5:1 or more. */
export const tones = {
  brand: tone(colors.white, colors.teal),
  info: tone(colors.tealDark, colors.tealTint),
  warning: tone(colors.amberDark, colors.amberTint),
  danger: tone(colors.red, colors.redTint),
  destructive: tone(colors.white, colors.red),
  success: tone(colors.green, colors.greenTint),
  dark: tone(colors.white, colors.text),
  field: tone(colors.muted, colors.field),
  active: tone(colors.white, colors.tealDark),
  alert: tone(colors.amberInk, colors.amberLight),
  plain: tone(colors.text, colors.white),
};

/**
 * A card's colour answers "am I covered?". Its `ink` carries the countdown, at 7:1 or more.
 * `soft` is for small words, and `line` for rules and the spent part of the ring.
 */
export const cardLooks = {
  covered: {
    ...tones.active,
    soft: '#D5E6E5',
    line: '#47726F',
    shadow: '0 12px 24px rgba(39,88,85,0.32)',
  },
  notYet: {
    ...tones.alert,
    soft: colors.amberInk,
    line: '#E8B565',
    shadow: '0 12px 24px rgba(153,99,6,0.24)',
  },
  off: {
    ...tone(colors.text, colors.field),
    soft: '#545C5C',
    line: '#D5E0DF',
    edge: '#D5E0DF',
    shadow: '0 8px 20px rgba(39,88,85,0.12)',
  },
  problem: {
    ...tone(colors.white, colors.redDark),
    soft: '#FBE0DC',
    line: '#B85247',
    shadow: '0 12px 24px rgba(156,31,18,0.3)',
  },
};

export const inverse = ({ ink, ground }) => tone(ground, ink);

export const sizes = { target: 48, control: 56, iconCircle: 46, gutter: 20, column: 520 };
export const radii = { badge: 10, control: 16, card: 22, sheet: 30 };
/** Centres content, and keeps it phone-width on a tablet or in a browser. */
export const column = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: sizes.column,
  paddingHorizontal: sizes.gutter,
};
export const cardShadow = '0 4px 12px rgba(0,0,0,0.06)';

const font = (size, fontWeight, { maxScale, ...more } = {}) => ({
  size,
  maxScale,
  style: { fontWeight, fontVariant: ['tabular-nums'], ...more },
});

/** Each kind of text. Titles stop growing at `maxScale`, so that they leave room for the page. */
export const fonts = {
  display: font(26, '800', { maxScale: 1.3 }),
  title: font(24, '700', { maxScale: 1.5 }),
  heading: font(20, '700', { maxScale: 2 }),
  strong: font(16, '700'),
  body: font(16, '400'),
  note: font(14, '400'),
  strongNote: font(14, '700'),
  label: font(13, '700', { maxScale: 2, textTransform: 'uppercase', letterSpacing: 0.6 }),
};

/** The style of a kind of text. A phone scales it itself, and a browser needs it done. */
export const textStyle = (kind, maxScale = Infinity) => ({
  ...fonts[kind].style,
  fontSize: fonts[kind].size * Math.min(browserTextScale, maxScale),
});
