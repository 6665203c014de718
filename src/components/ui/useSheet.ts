import { useState } from 'react';

export interface SheetVisibility {
  isOpen: boolean;
  onClose: () => void;
}

/** The open state of one sheet. Spread `props` on the sheet. */
export function useSheet(): { open: () => void; close: () => void; props: SheetVisibility } {
  const [isOpen, setIsOpen] = useState(false);
  const open = (): void => setIsOpen(true);
  const close = (): void => setIsOpen(false);

  return { open, close, props: { isOpen, onClose: close } };
}
