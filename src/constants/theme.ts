import type { TextStyle } from 'react-native';

const colors = {
  navy: '#0B1E3F',
  /** For indicators, pipes and progress. Its contrast is too low for text. */
  orange: '#FF6B00',
  action: '#C2410C',
  page: '#FAF9F6',
  card: '#FFFFFF',
  inset: '#F8FAFC',
  tint: '#EEF2F8',
  pressed: '#E6EBF2',
  text: '#1E293B',
  secondaryText: '#5B6B82',
  onDark: '#FFFFFF',
  secondaryOnDark: '#C5CEDD',
  dividerOnDark: '#34456A',
  border: '#E2E8F0',
  chipBorder: '#CBD5E1',
  divider: '#EEF2F6',
  inputBorder: '#7C8AA0',
  success: '#047857',
  warning: '#B45309',
  danger: '#B91C1C',
  air: '#7DB3E3',
  overriddenRow: '#FFF4EC',
  changedRow: '#FEF9E3',
  scrim: 'rgba(11, 30, 63, 0.55)',
  transparent: 'transparent',
} as const;

const tones = {
  neutral: { text: '#475569', fill: '#EEF2F6' },
  amber: { text: '#92400E', fill: '#FEF3C7' },
  blue: { text: '#0369A1', fill: '#E0F2FE' },
  green: { text: '#065F46', fill: '#D9F7E9' },
  red: { text: '#991B1B', fill: '#FEE2E2' },
} as const;

/** Offered for the letterhead, by the name that a screen reader announces. */
const letterheadColors = {
  Navy: '#0B1E3F',
  Blue: '#1D5FD1',
  Teal: '#0F766E',
  Green: '#2F7D32',
  Orange: '#E8590C',
  Red: '#B91C1C',
} as const;

const typography = {
  amount: { fontSize: 34, fontWeight: '900', color: colors.navy, fontVariant: ['tabular-nums'] },
  pageTitle: { fontSize: 22, fontWeight: '900', color: colors.navy },
  header: { fontSize: 18, fontWeight: '800', color: colors.navy },
  cardTitle: { fontSize: 17, fontWeight: '800', color: colors.navy },
  value: { fontSize: 16, fontWeight: '700', color: colors.navy, fontVariant: ['tabular-nums'] },
  strong: { fontSize: 15, fontWeight: '700', color: colors.text },
  body: { fontSize: 15, lineHeight: 21, color: colors.text },
  label: { fontSize: 14, fontWeight: '700', color: colors.text },
  caption: { fontSize: 13, lineHeight: 18, color: colors.secondaryText },
  small: { fontSize: 12, fontWeight: '700', color: colors.secondaryText },
  section: {
    fontSize: 12,
    fontWeight: '800',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
    color: colors.navy,
  },
} satisfies Record<string, TextStyle>;

export const theme = {
  colors,
  tones,
  letterheadColors,
  typography,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radii: { inner: 8, card: 12, sheet: 16, round: 999 },
  sizes: { touchTarget: 48, button: 52, iconTile: 36, maxContentWidth: 680 },
  shadow: '0 2px 3px rgba(11, 30, 63, 0.05)',
  opacity: { pressed: 0.75, disabled: 0.45 },
} as const;

export type ColorName = keyof typeof colors;
export type Tone = keyof typeof tones;
export type TextVariant = keyof typeof typography;
