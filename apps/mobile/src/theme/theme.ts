import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

const LIGHT_COLORS = {
  backgroundStart: '#fffaf5',
  background: '#f5f9ff',
  backgroundEnd: '#ebf1ff',
  surface: '#ffffff',
  surfaceMuted: '#eaeff7',
  surfaceRaised: '#ffffff',
  onSurfaceRaised: '#2455d6',
  text: '#161a22',
  textMuted: '#5a6474',
  divider: '#e6ebf3',
  border: '#b9c4d6',
  primary: '#2455d6',
  primarySoft: '#dfe8ff',
  onPrimary: '#ffffff',
  success: '#13733c',
  successSoft: '#ddf5e5',
  warning: '#855500',
  warningSoft: '#fff1d2',
  danger: '#bf2a36',
  dangerSoft: '#fde7e8',
  shadow: 'rgba(36, 60, 130, 0.07)',
  // Pictures and the camera look the same in both schemes, and so does what is drawn over them.
  mediaBackground: '#000000',
  scrim: 'rgba(10, 12, 20, 0.66)',
  scrimSoft: 'rgba(10, 12, 20, 0.32)',
  onScrim: '#ffffff',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  ...LIGHT_COLORS,
  backgroundStart: '#14141d',
  background: '#0e121c',
  backgroundEnd: '#0e1528',
  surface: '#1a2030',
  surfaceMuted: '#222939',
  surfaceRaised: '#39456a',
  onSurfaceRaised: '#f1f4fa',
  text: '#f1f4fa',
  textMuted: '#9ca7ba',
  divider: '#272f42',
  border: '#49546c',
  primary: '#8fb0ff',
  primarySoft: '#1f2c52',
  onPrimary: '#0c1530',
  success: '#6fd89a',
  successSoft: '#153324',
  warning: '#f3c669',
  warningSoft: '#3a2d10',
  danger: '#ff9299',
  dangerSoft: '#431c22',
  shadow: 'rgba(0, 0, 0, 0.2)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export function useColors() {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

export const TONES = {
  primary: { foreground: 'primary', background: 'primarySoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const BRAND_COLORS = {
  skyTop: '#ff9a84',
  skyBottom: '#ff6f91',
  sun: '#fff1d0',
  farHills: '#d4688f',
  nearHills: '#7b3a86',
};

export const SPACING = { gutter: 20, gap: 12, card: 14, small: 8 };
export const RADII = { card: 18, button: 15, input: 14, tile: 12, tabBar: 22, pill: 999 };
export const SIZES = { touchTarget: 44, button: 50 };

/** The limit on the system's text size for badges, and for areas that do not scroll. */
export const MAX_FIXED_FONT_SCALE = 1.3;

/** Whether the text is so large that side-by-side parts must wrap. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_FIXED_FONT_SCALE;
}

export const TYPOGRAPHY = StyleSheet.create({
  title: { fontFamily: 'Geist-SemiBold', fontSize: 26, lineHeight: 32, letterSpacing: -0.7 },
  heading: { fontFamily: 'Geist-SemiBold', fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: 'Geist-SemiBold', fontSize: 16, lineHeight: 22 },
  input: { fontFamily: 'Geist-Regular', fontSize: 16 },
  label: { fontFamily: 'Geist-Medium', fontSize: 15, lineHeight: 20 },
  body: { fontFamily: 'Geist-Regular', fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: 'Geist-SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Geist-Regular', fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: 'Geist-SemiBold', fontSize: 12, lineHeight: 16 },
  small: { fontFamily: 'Geist-Medium', fontSize: 12, lineHeight: 16 },
  smallRegular: { fontFamily: 'Geist-Regular', fontSize: 12, lineHeight: 16 },
});

export const LAYOUT = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  wrap: { flexWrap: 'wrap' },
  transparent: { backgroundColor: 'transparent' },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  columns: { flexDirection: 'row', gap: SPACING.small },
  stack: { gap: SPACING.gap },
  tightStack: { gap: SPACING.small },
  gutter: { paddingHorizontal: SPACING.gutter },
  listContent: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
});
