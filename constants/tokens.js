const DARK_COLORS = {
  background: '#0B0E12',
  surface: '#141A21',
  raised: '#21272E',
  inset: '#21272E',
  control: '#262D35',
  controlRaised: '#3A4149',
  divider: '#2E363F',
  text: '#F2F5F8',
  muted: '#98A0A8',
  accent: '#5AA9FF',
  onAccent: '#05080C',
  accentSurface: '#162434',
  accentTint: '#1E3249',
  success: '#30D158',
  successTint: '#153222',
  warning: '#FFB340',
  warningTint: '#352B1A',
  danger: '#FF6961',
  dangerTint: '#382024',
  backdrop: 'rgba(0, 0, 0, 0.64)',
};

const LIGHT_COLORS = {
  background: '#F2F2F7',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  inset: '#F2F2F7',
  control: '#E9EAEF',
  controlRaised: '#FFFFFF',
  divider: '#DCDEE4',
  text: '#1C1C1E',
  muted: '#62666D',
  accent: '#0A66D6',
  onAccent: '#FFFFFF',
  accentSurface: '#EBF3FE',
  accentTint: '#E0ECFB',
  success: '#1A7F37',
  successTint: '#E9F7ED',
  warning: '#9A5B00',
  warningTint: '#FDF1DC',
  danger: '#C62828',
  dangerTint: '#FCE8E8',
  backdrop: 'rgba(0, 0, 0, 0.4)',
};

export const THEMES = {
  dark: {
    isDark: true,
    colors: DARK_COLORS,
    shadows: { card: [], floating: '0 6px 16px rgba(0, 0, 0, 0.4)' },
  },
  light: {
    isDark: false,
    colors: LIGHT_COLORS,
    shadows: {
      card: '0 4px 12px rgba(0, 0, 0, 0.06)',
      floating: '0 6px 20px rgba(0, 0, 0, 0.14)',
    },
  },
};

/** Maps a tone to the keys in `theme.colors` of its foreground and of the fill behind it. */
export const TONES = {
  neutral: { color: 'text', fill: 'control' },
  accent: { color: 'accent', fill: 'accentTint' },
  success: { color: 'success', fill: 'successTint' },
  warning: { color: 'warning', fill: 'warningTint' },
  danger: { color: 'danger', fill: 'dangerTint' },
};

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };
export const RADII = { small: 8, tile: 12, card: 16, sheet: 24, full: 999 };
export const SIZES = { touchTarget: 44, button: 54, tabBar: 60, maxContentWidth: 560 };
export const DURATIONS = { fast: 150, normal: 220, slow: 300 };
export const OPACITIES = { pressed: 0.7, disabled: 0.4 };

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 56, lineHeight: 64, letterSpacing: -1.5 },
  largeTitle: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  headline: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  micro: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
};
