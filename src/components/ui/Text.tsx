import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ForegroundColor, getForegroundColor } from '@/lib/theme/foregroundColor';
import type { Theme } from '@/lib/theme/themes';
import { useTheme } from '@/lib/theme/useTheme';

export const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: keyof Theme['typography'];
  color?: ForegroundColor;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const theme = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        theme.typography[variant],
        { color: getForegroundColor(theme, color), textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
