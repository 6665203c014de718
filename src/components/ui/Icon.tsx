import type LucideIcon from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ForegroundColor, getForegroundColor } from '@/lib/theme/foregroundColor';
import { useTheme } from '@/lib/theme/useTheme';

export type IconComponent = typeof LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ForegroundColor;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ icon: Glyph, size = 20, color = 'secondary' }: IconProps): ReactElement {
  const theme = useTheme();

  return (
    <View aria-hidden>
      <Glyph size={size} color={getForegroundColor(theme, color)} strokeWidth={2} />
    </View>
  );
}
