import { darkPalette, lightPalette, type Palette } from './palettes';
import { motion, radii, sizes, spacing, typography } from './tokens';

export type ColorScheme = 'light' | 'dark';

const tokens = { spacing, radii, sizes, motion, typography };

export type Theme = Palette & typeof tokens & { colorScheme: ColorScheme };

export const themes: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', ...lightPalette, ...tokens },
  dark: { colorScheme: 'dark', ...darkPalette, ...tokens },
};
