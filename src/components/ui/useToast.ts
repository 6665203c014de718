import { type Overlays, useOverlays } from './OverlayContext';

export function useToast(): Overlays['showToast'] {
  return useOverlays().showToast;
}
