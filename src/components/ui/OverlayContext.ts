import { createContext, useContext } from 'react';

import type { ButtonAction } from './Button';
import type { IconComponent } from './Icon';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'danger' | 'neutral';
  action?: ButtonAction;
}

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
}

export interface Overlays {
  showToast: (options: ToastOptions) => void;
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
  /** Hides the screens and earlier modals from screen readers until the returned function is called. */
  registerModal: (modalId: string, closeModal: () => void) => () => void;
  /** Renders a portal host above the earlier ones until the returned function is called. */
  addPortalHost: (hostName: string) => () => void;
  /** Closes every sheet, and cancels the confirmation. */
  closeModals: () => void;
}

export const OverlayContext = createContext<Overlays | null>(null);

/** In the order of opening, so the last modal is in front. */
export const OpenModalIdsContext = createContext<readonly string[]>([]);

export function useIsModalCovered(modalId: string): boolean {
  return useContext(OpenModalIdsContext).slice(0, -1).includes(modalId);
}

export function useOverlays(): Overlays {
  const overlays = useContext(OverlayContext);

  if (!overlays) {
    throw new Error('useOverlays requires an OverlayProvider ancestor');
  }

  return overlays;
}
