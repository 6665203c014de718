import * as Dialog from '@rn-primitives/dialog';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { motion } from '@/lib/theme/tokens';

import { useOverlays } from './OverlayContext';
import { SheetPanel, type SheetProps } from './SheetPanel';
import { useModalRegistration } from './useModalRegistration';

/**
 * A bottom sheet. Its content mounts on opening and renders in OverlayProvider's portal, so it cannot read a screen's
 * contexts. Keep the state of a text input inside the content: props cross the portal one render late.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen, onClose } = props;
  const { addPortalHost } = useOverlays();
  const modalId = useModalRegistration(isOpen, onClose);
  const exitDurationMs = useReducedMotion() ? 0 : motion.sheetMs;
  const [isMounted, setIsMounted] = useState(isOpen);

  if (isOpen && !isMounted) {
    setIsMounted(true);
  }

  // A shared host matches its portals by index, so a sheet would inherit a closed one's state and back handler.
  useEffect(
    () => (isMounted ? addPortalHost(modalId) : undefined),
    [addPortalHost, isMounted, modalId],
  );

  useEffect(() => {
    if (!isMounted) {
      return undefined;
    }

    Keyboard.dismiss();

    if (isOpen) {
      return undefined;
    }

    const timer = setTimeout(() => setIsMounted(false), exitDurationMs);

    return () => clearTimeout(timer);
  }, [exitDurationMs, isMounted, isOpen]);

  if (!isMounted) {
    return null;
  }

  return (
    <Dialog.Root open onOpenChange={() => onClose()} style={styles.root}>
      <Dialog.Portal hostName={modalId}>
        <SheetPanel modalId={modalId} {...props} />
      </Dialog.Portal>
    </Dialog.Root>
  );
}

// Dialog.Root renders an empty view, which would otherwise add a gap to its parent.
const styles = StyleSheet.create({ root: { position: 'absolute' } });
