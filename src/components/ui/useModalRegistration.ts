import { useEffect, useEffectEvent, useId } from 'react';

import { useOverlays } from './OverlayContext';

/** Registers a sheet or dialog with OverlayProvider while `isOpen`, and returns its id. */
export function useModalRegistration(isOpen: boolean, onClose: () => void): string {
  const { registerModal } = useOverlays();
  const modalId = useId();
  const closeModal = useEffectEvent(onClose);

  useEffect(
    () => (isOpen ? registerModal(modalId, () => closeModal()) : undefined),
    [isOpen, modalId, registerModal],
  );

  return modalId;
}
