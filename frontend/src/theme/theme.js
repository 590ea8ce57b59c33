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
  red: '#D22B1A',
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
};

/** The two hero cards. Their `ink` carries the countdown, and has a contrast of 7:1 or more. */
export const heroes = {
  active: { ...tones.active, ring: colors.white, trail: '#47726F' },
  pending: { ...tones.warning, ring: colors.amber, trail: '#F1D9AE' },
};

export const inverse = ({ ink, ground }) => tone(ground, ink);

export const sizes = { target: 48, control: 56, iconCircle: 46, gutter: 20, column: 520 };
export const radii = { badge: 10, control: 16, card: 20, sheet: 30 };
/** Centres content, and keeps it phone-width on a tablet or in a browser. */
export const column = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: sizes.column,
  paddingHorizontal: sizes.gutter,
};
export const cardShadow = '0 4px 12px rgba(0,0,0,0.06)';

const font = (size, fontWeight, more) => ({
  fontSize: size * browserTextScale,
  fontWeight,
  ...more,
});

export const type = {
  title: font(24, '700'),
  heading: font(20, '700'),
  strong: font(16, '700'),
  body: font(16, '400'),
  note: font(14, '400'),
  strongNote: font(14, '700'),
  label: font(13, '700', { textTransform: 'uppercase', letterSpacing: 0.6 }),
};
