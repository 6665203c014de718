import { PortalHost } from '@rn-primitives/portal';
import { type ReactElement, type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { Column } from './Column';
import { CONFIRMATION_PORTAL_HOST, ConfirmationDialog } from './ConfirmationDialog';
import {
  type ConfirmationOptions,
  OpenModalIdsContext,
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
  const [openModalIds, setOpenModalIds] = useState<string[]>([]);
  const [hostNames, setHostNames] = useState<string[]>([]);
  const closeHandlersRef = useRef(new Set<() => void>());
  const dismissToast = useCallback(() => setToast(undefined), []);

  const overlays = useMemo<Overlays>(
    () => ({
      showToast: setToast,
      requestConfirmation: (options) => {
        Keyboard.dismiss();

        return new Promise((resolve) => setConfirmation({ options, resolve }));
      },
      registerModal: (modalId, closeModal) => {
        closeHandlersRef.current.add(closeModal);
        setOpenModalIds((ids) => [...ids, modalId]);

        return () => {
          closeHandlersRef.current.delete(closeModal);
          setOpenModalIds((ids) => ids.filter((id) => id !== modalId));
        };
      },
      addPortalHost: (hostName) => {
        setHostNames((names) => [...names, hostName]);

        return () => setHostNames((names) => names.filter((name) => name !== hostName));
      },
      closeModals: () => closeHandlersRef.current.forEach((closeModal) => closeModal()),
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
        <Column flex={1} collapsable={false} aria-hidden={openModalIds.length > 0}>
          {children}
        </Column>
        <OpenModalIdsContext value={openModalIds}>
          {hostNames.map((name) => (
            <PortalHost key={name} name={name} />
          ))}
        </OpenModalIdsContext>
      </Column>
      <PortalHost name={CONFIRMATION_PORTAL_HOST} />
      {confirmation && (
        <ConfirmationDialog {...confirmation.options} onResolve={resolveConfirmation} />
      )}
      {toast && <Toast toast={toast} onDismiss={dismissToast} />}
    </OverlayContext>
  );
}
