// LOOK.md says what these values are for.

const shared = {
  primary: '#155DFC',
  onPrimary: '#FFFFFF',
  icon: '#2B7FFF',
  success: '#00C951',
  warning: '#FF6900',
  danger: '#FB2C36',
  /** Dark enough to carry white text. */
  dangerFill: '#D4111C',
  scrim: 'rgba(9, 9, 11, 0.6)',
};

const light = {
  ...shared,
  page: '#FAFAFA',
  card: '#FFFFFF',
  raised: '#E4E4E7',
  text: '#09090B',
  secondaryText: 'rgba(9, 9, 11, 0.7)',
  border: 'rgba(9, 9, 11, 0.15)',
  strongBorder: 'rgba(9, 9, 11, 0.45)',
  divider: 'rgba(9, 9, 11, 0.1)',
  primaryText: '#1447E6',
  successText: '#016630',
  warningText: '#9F2D00',
  dangerText: '#C10007',
  primaryWash: 'rgba(43, 127, 255, 0.1)',
  successWash: 'rgba(0, 201, 81, 0.12)',
  warningWash: 'rgba(255, 105, 0, 0.1)',
  dangerWash: 'rgba(251, 44, 54, 0.08)',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...shared,
  page: '#09090B',
  card: '#18181B',
  raised: '#232326',
  text: '#FAFAFA',
  secondaryText: 'rgba(250, 250, 250, 0.6)',
  border: 'rgba(250, 250, 250, 0.15)',
  strongBorder: 'rgba(250, 250, 250, 0.38)',
  divider: 'rgba(250, 250, 250, 0.1)',
  primaryText: '#70B0FF',
  successText: '#05DF72',
  warningText: '#FF9A4D',
  dangerText: '#FF7A7D',
  primaryWash: 'rgba(43, 127, 255, 0.18)',
  successWash: 'rgba(0, 201, 81, 0.14)',
  warningWash: 'rgba(255, 105, 0, 0.14)',
  dangerWash: 'rgba(251, 44, 54, 0.14)',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

export const space = { xs: 4, sm: 8, gap: 10, card: 14, md: 16, lg: 24, xl: 32 } as const;
export const radius = { field: 8, tile: 12, card: 16, round: 999 } as const;
export const size = { target: 44, topBar: 56, content: 720, sheet: 560 } as const;
export const motion = { pressScale: 0.97, overlayMs: 180, stickReturnMs: 90 } as const;
export const DISABLED_OPACITY = 0.45;

export const font = {
  regular: 'Inter_400Regular',
  bold: 'Inter_700Bold',
  mono: 'IBMPlexMono_500Medium',
} as const;

export const typeScale = {
  title: { fontFamily: font.bold, fontSize: 22, lineHeight: 30, letterSpacing: -0.3 },
  section: { fontFamily: font.bold, fontSize: 16, lineHeight: 22 },
  cardTitle: { fontFamily: font.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: font.regular, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: font.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: font.regular, fontSize: 12, lineHeight: 17 },
  mono: { fontFamily: font.mono, fontSize: 14, lineHeight: 20 },
  monoSmall: { fontFamily: font.mono, fontSize: 12, lineHeight: 17 },
  figure: { fontFamily: font.mono, fontSize: 28, lineHeight: 36 },
} as const;

export type TextVariant = keyof typeof typeScale;
