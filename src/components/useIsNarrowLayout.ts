import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True on a small phone, and on a larger one with enlarged text. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();

  return width / fontScale < MIN_REGULAR_WIDTH;
}
