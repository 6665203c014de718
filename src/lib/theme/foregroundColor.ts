import type { Tone } from './palettes';
import type { Theme } from './themes';

export type ForegroundColor =
  Tone | 'text' | 'secondary' | 'onPrimary' | 'onGradient' | 'onGradientSecondary';

export function getForegroundColor(theme: Theme, color: ForegroundColor): string {
  switch (color) {
    case 'secondary':
      return theme.colors.textSecondary;
    case 'text':
    case 'onPrimary':
    case 'onGradient':
    case 'onGradientSecondary':
      return theme.colors[color];
    default:
      return theme.tones[color].color;
  }
}
