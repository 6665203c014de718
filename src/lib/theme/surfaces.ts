import type { ViewStyle } from 'react-native';

import type { Theme } from './themes';

export function getRaisedSurface({ colors, shadows }: Theme): ViewStyle {
  return {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    boxShadow: shadows.raised,
  };
}

export function getInsetSurface({ colors, shadows }: Theme): ViewStyle {
  return {
    backgroundColor: colors.input,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    boxShadow: shadows.inset,
  };
}

export function getOverlaySurface({ colors, shadows }: Theme): ViewStyle {
  return {
    backgroundColor: colors.overlay,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    boxShadow: shadows.floating,
  };
}
