const BRAND_COLORS = {
  brand: '#0B3C49',
  brandAccent: '#FFB067',
  onBrand: '#FFFFFF',
  onBrandMuted: '#D5EAEF',
  brandBorder: '#5F93A0',
  scrim: 'rgba(15,23,42,0.35)',
  clear: 'rgba(0,0,0,0)',
};

const LIGHT_COLORS = {
  ...BRAND_COLORS,
  page: '#FFFFFF',
  ink: '#0F172A',
  muted: '#64748B',
  mutedOnFill: '#475569',
  border: '#E2E8F0',
  fill: '#F1F5F9',
  wash: '#F8FAFC',
  track: '#E8EDF4',
  review: '#1D4ED8',
  reviewTint: '#EFF6FF',
  reviewBorder: '#BFDBFE',
  success: '#047857',
  successTint: '#ECFDF5',
  successBorder: '#A7F3D0',
  warning: '#92400E',
  warningTint: '#FFFBEB',
  warningBorder: '#FDE68A',
  danger: '#B91C1C',
  dangerTint: '#FEF2F2',
  dangerBorder: '#FECACA',
  agent: '#6D28D9',
  agentTint: '#F5F3FF',
  agentBorder: '#DDD6FE',
  neutral: '#475569',
  neutralTint: '#F1F5F9',
  neutralBorder: '#E2E8F0',
};

export type Palette = typeof LIGHT_COLORS;
export type ColorName = keyof Palette;

/** A colour that has a matching tint and border. */
export type Tone = 'review' | 'success' | 'warning' | 'danger' | 'agent' | 'neutral';

const DARK_COLORS: Palette = {
  ...BRAND_COLORS,
  scrim: 'rgba(0,0,0,0.6)',
  page: '#0B1120',
  ink: '#F1F5F9',
  muted: '#94A3B8',
  mutedOnFill: '#A8B5C7',
  border: '#334155',
  fill: '#1E293B',
  wash: '#111A2E',
  track: '#1E293B',
  review: '#93C5FD',
  reviewTint: '#172554',
  reviewBorder: '#1E3A8A',
  success: '#6EE7B7',
  successTint: '#022C22',
  successBorder: '#065F46',
  warning: '#FCD34D',
  warningTint: '#451A03',
  warningBorder: '#78350F',
  danger: '#FCA5A5',
  dangerTint: '#450A0A',
  dangerBorder: '#7F1D1D',
  agent: '#C4B5FD',
  agentTint: '#2E1065',
  agentBorder: '#4C1D95',
  neutral: '#A8B5C7',
  neutralTint: '#1E293B',
  neutralBorder: '#334155',
};

export const PALETTES = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };
export const RADII = { tail: 4, badge: 8, field: 12, card: 16, sheet: 20, dock: 27, pill: 999 };

export const SIZES = {
  hairline: 1,
  dot: 8,
  smallDot: 5,
  counter: 18,
  chip: 34,
  roundButton: 38,
  touchTarget: 44,
  button: 48,
  row: 56,
  topBar: 60,
  labelColumn: 76,
  fieldLabel: 100,
  hourHeight: 88,
  hourGutter: 52,
  composerMaxHeight: 140,
  textAreaMinHeight: 120,
  segmentWidth: 58,
  chipMaxWidth: 280,
  segment: 30,
  attachment: 240,
  thumbnail: 160,
  dateInput: '8.2em',
  timeInput: '7.2em',
  posterMark: 156,
  qrCode: 220,
  sideRail: 220,
  dialog: 440,
  dialogMaxHeight: '90%' as const,
  toastWidth: '92%' as const,
  tabCounterOffset: '55%' as const,
  content: 760,
  wideBreakpoint: 900,
};

export const ICON_SIZES = { tiny: 13, small: 16, medium: 20, large: 24, huge: 40 };
export const AVATAR_SIZES = { small: 28, medium: 36, large: 44, huge: 88 };
export const OPACITIES = { pressed: 0.6, disabled: 0.45 };

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
};

/** `lineHeight` is a multiple of `fontSize`. */
export const TEXT_STYLES = {
  poster: { fontFamily: 'heavy', fontSize: 58, lineHeight: 1.15, letterSpacing: -2 },
  tagline: { fontFamily: 'bold', fontSize: 24, lineHeight: 1.25, letterSpacing: -0.3 },
  pageTitle: { fontFamily: 'heavy', fontSize: 32, lineHeight: 1.2, letterSpacing: -0.9 },
  metric: { fontFamily: 'heavy', fontSize: 26, lineHeight: 1.2, letterSpacing: -0.5 },
  topBar: { fontFamily: 'heavy', fontSize: 22, lineHeight: 1.3, letterSpacing: -0.5 },
  headline: { fontFamily: 'heavy', fontSize: 19, lineHeight: 1.3, letterSpacing: -0.3 },
  heading: { fontFamily: 'bold', fontSize: 17, lineHeight: 1.3, letterSpacing: -0.2 },
  lead: { fontFamily: 'medium', fontSize: 17, lineHeight: 1.4 },
  button: { fontFamily: 'bold', fontSize: 15, lineHeight: 1.35 },
  rowTitle: { fontFamily: 'semibold', fontSize: 15, lineHeight: 1.35 },
  body: { fontFamily: 'regular', fontSize: 15, lineHeight: 1.4 },
  supporting: { fontFamily: 'regular', fontSize: 13, lineHeight: 1.4 },
  label: { fontFamily: 'medium', fontSize: 13, lineHeight: 1.4 },
  strong: { fontFamily: 'semibold', fontSize: 13, lineHeight: 1.4 },
  caption: { fontFamily: 'medium', fontSize: 11, lineHeight: 1.35 },
  badge: { fontFamily: 'bold', fontSize: 11, lineHeight: 1.35 },
  eyebrow: {
    fontFamily: 'bold',
    fontSize: 11,
    lineHeight: 1.35,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The font of a variant, for the components that Tamagui does not style. */
export function getFontStyle(variant: TextVariant) {
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  return { fontFamily: FONT_FAMILIES[fontFamily], fontSize };
}
