import { PortalHost } from '@rn-primitives/portal';
import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { Column } from './Column';
import { CONFIRMATION_PORTAL_HOST, ConfirmationDialog } from './ConfirmationDialog';
import {
  type ConfirmationOptions,
  OverlayContext,
  type Overlays,
  type ToastOptions,
} from './OverlayContext';
import { Toast } from './Toast';

interface PendingConfirmation {
  options: ConfirmationOptions;
  resolve: (isConfirmed: boolean) => void;
}

/** Draws sheets, then the confirmation dialog, then the toast, above `children`. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions>();
  const [confirmation, setConfirmation] = useState<PendingConfirmation>();
  const [modalCount, setModalCount] = useState(0);
  const dismissToast = useCallback(() => setToast(undefined), []);

  const overlays = useMemo<Overlays>(
    () => ({
      showToast: setToast,
      requestConfirmation: (options) => {
        Keyboard.dismiss();

        return new Promise((resolve) => setConfirmation({ options, resolve }));
      },
      registerModal: () => {
        setModalCount((count) => count + 1);

        return () => setModalCount((count) => count - 1);
      },
    }),
    [],
  );

  function resolveConfirmation(isConfirmed: boolean): void {
    confirmation?.resolve(isConfirmed);
    setConfirmation(undefined);
  }

  return (
    <OverlayContext value={overlays}>
      <Column flex={1} collapsable={false} aria-hidden={confirmation !== undefined}>
        <Column flex={1} collapsable={false} aria-hidden={modalCount > 0}>
          {children}
        </Column>
        <PortalHost />
      </Column>
      <PortalHost name={CONFIRMATION_PORTAL_HOST} />
      {confirmation && (
        <ConfirmationDialog {...confirmation.options} onResolve={resolveConfirmation} />
      )}
      {toast && <Toast toast={toast} onDismiss={dismissToast} />}
    </OverlayContext>
  );
}
