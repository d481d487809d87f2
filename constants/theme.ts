const lightPalette = {
  background: '#F1EAD9',
  surface: '#FBF7EC',
  surfaceSunken: '#E9E0C9',
  border: '#DDD3BA',
  inputBorder: '#857B66',
  text: '#1C1810',
  textMuted: '#5F5747',
  /** For fills only: as a text colour it lacks contrast. */
  primary: '#F2A541',
  onPrimary: '#241703',
  link: '#864600',
  primaryTint: '#FBE6C4',
  success: '#1E6434',
  successTint: '#DCEBD5',
  warning: '#7A4F00',
  warningTint: '#F8E7B8',
  danger: '#A8231B',
  dangerTint: '#F8DDD3',
  info: '#17569B',
  infoTint: '#DCE7F0',
};

export type Palette = typeof lightPalette;
export type ColorToken = keyof Palette;

const darkPalette: Palette = {
  background: '#191712',
  surface: '#26231C',
  surfaceSunken: '#312D24',
  border: '#403B2F',
  inputBorder: '#8C836F',
  text: '#F2EDDF',
  textMuted: '#B7AE99',
  primary: '#F2A541',
  onPrimary: '#241703',
  link: '#F5B865',
  primaryTint: '#43321A',
  success: '#8FD6A0',
  successTint: '#1F3524',
  warning: '#F2CB6B',
  warningTint: '#3D3214',
  danger: '#FFA399',
  dangerTint: '#47211C',
  info: '#9CC7F5',
  infoTint: '#1C2E42',
};

export const PALETTES = { light: lightPalette, dark: darkPalette };
export type ColorScheme = keyof typeof PALETTES;

export const TONES = {
  primary: { foreground: 'link', background: 'primaryTint' },
  neutral: { foreground: 'textMuted', background: 'surfaceSunken' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  info: { foreground: 'info', background: 'infoTint' },
} satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;
export type Tone = keyof typeof TONES;

export const FONT_FAMILIES = {
  regular: 'IBMPlexSansArabic_400Regular',
  semibold: 'IBMPlexSansArabic_600SemiBold',
  bold: 'IBMPlexSansArabic_700Bold',
};
export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  tab: { fontSize: 12, lineHeight: 18, weight: 'semibold' },
  caption: { fontSize: 13, lineHeight: 20, weight: 'regular' },
  body: { fontSize: 15, lineHeight: 22, weight: 'regular' },
  section: { fontSize: 17, lineHeight: 26, weight: 'bold' },
  title: { fontSize: 24, lineHeight: 36, weight: 'bold' },
  amount: { fontSize: 32, lineHeight: 42, weight: 'bold' },
} satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The app's own text size setting. It multiplies the phone's. */
export const TEXT_SCALES = { standard: 1, large: 1.15, largest: 1.3 };
export type TextSize = keyof typeof TEXT_SCALES;

export const SCREEN_MARGIN = 16;
export const TAB_BAR_HEIGHT = 64;
export const FLOATING_SHADOW = '0 6px 20px rgba(0, 0, 0, 0.16)';

/** The arch, in a 32 × 32 view box. */
export const LOGO_PATH =
  'M6 2h20a3 3 0 0 1 3 3v25h-6V18c0-5-3.5-7.5-7-10-3.5 2.5-7 5-7 10v12H3V5a3 3 0 0 1 3-3z';
