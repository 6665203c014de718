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
  /** Hides the screens from screen readers until the returned function is called. */
  registerModal: () => () => void;
}

export const OverlayContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = useContext(OverlayContext);

  if (!overlays) {
    throw new Error('useOverlays requires an OverlayProvider ancestor');
  }

  return overlays;
}
