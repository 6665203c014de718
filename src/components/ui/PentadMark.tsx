import type { ReactElement } from 'react';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { type ForegroundColor, getForegroundColor } from '@/lib/theme/foregroundColor';
import { useTheme } from '@/lib/theme/useTheme';

// The geometry of assets/mark.svg.
const ARC_PATH = 'M56.66 8.95 A40 40 0 0 1 82.47 27.70';
const PLUS_PATH = 'M48 34v28M34 48h28';
const ARC_OPACITIES = [1, 0.84, 0.68, 0.52, 0.36];

interface PentadMarkProps {
  size?: number;
  color?: ForegroundColor;
}

export function PentadMark({ size = 96, color = 'primary' }: PentadMarkProps): ReactElement {
  const theme = useTheme();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <G
          fill="none"
          stroke={getForegroundColor(theme, color)}
          strokeWidth={9}
          strokeLinecap="round"
        >
          {ARC_OPACITIES.map((opacity, index) => (
            <Path
              key={opacity}
              d={ARC_PATH}
              opacity={opacity}
              transform={`rotate(${index * 72} 48 48)`}
            />
          ))}
          <Path d={PLUS_PATH} />
        </G>
      </Svg>
    </View>
  );
}
