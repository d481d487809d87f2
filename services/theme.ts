import { clsx, type ClassValue } from 'clsx';
import { create, plugin, type Style } from 'twrnc';
import { PALETTES, type ColorScheme, type Palette } from '@/constants/theme';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  /** Converts Tailwind class names to a style. Colours are the palette's tokens: `bg-surface`. */
  tw: (...classNames: ClassValue[]) => Style;
}

const SPACING_UNIT = 4;
const MAX_SPACING_STEP = 16;

const LOGICAL_PROPERTY_BY_PREFIX = {
  ms: 'marginStart',
  me: 'marginEnd',
  ps: 'paddingStart',
  pe: 'paddingEnd',
  start: 'start',
  end: 'end',
};

/** Adds the direction-aware utilities that twrnc lacks. */
const logicalSpacingPlugin = plugin(({ addUtilities }) => {
  const utilities: Record<string, Style> = {};
  for (const [prefix, property] of Object.entries(LOGICAL_PROPERTY_BY_PREFIX)) {
    for (let step = 0; step <= MAX_SPACING_STEP; step++) {
      utilities[`${prefix}-${step}`] = { [property]: step * SPACING_UNIT };
    }
  }
  addUtilities(utilities);
});

function createTheme(scheme: ColorScheme): Theme {
  const colors = PALETTES[scheme];
  const tailwind = create({
    theme: { extend: { colors, borderRadius: { control: '12px', card: '16px', header: '20px' } } },
    plugins: [logicalSpacingPlugin],
  });
  return { scheme, colors, tw: (...classNames) => tailwind.style(clsx(classNames)) };
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};
