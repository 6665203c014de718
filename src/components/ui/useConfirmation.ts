import { type Overlays, useOverlays } from './OverlayContext';

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirmation(): Overlays['requestConfirmation'] {
  return useOverlays().requestConfirmation;
}
