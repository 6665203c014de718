import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { Tone } from '@/lib/theme/palettes';
import { useTheme } from '@/lib/theme/useTheme';

const LARGE_TILE_SIZE = 64;

export interface TileProps {
  tone?: Tone;
  size?: number;
}

/** A tinted rounded square that centers its content and grows with it. */
export function Tile({
  tone = 'primary',
  size = 44,
  children,
}: TileProps & { children: ReactNode }): ReactElement {
  const { colorScheme, colors, tones, radii } = useTheme();

  const style: ViewStyle = {
    minWidth: size,
    minHeight: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size >= LARGE_TILE_SIZE ? radii.summary : radii.control,
    backgroundColor: tones[tone].tint,
    // A dark tint is nearly the color of a sheet or dialog.
    borderWidth: colorScheme === 'dark' ? 1 : 0,
    borderColor: colors.divider,
  };

  return <View style={style}>{children}</View>;
}
