import * as Dialog from '@rn-primitives/dialog';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { motion } from '@/lib/theme/tokens';

import { useOverlays } from './OverlayContext';
import { SheetPanel, type SheetProps } from './SheetPanel';

/**
 * A bottom sheet. Its content mounts on opening and renders in OverlayProvider's portal, so it cannot read a screen's
 * contexts. Keep the state of a text input inside the content: props cross the portal one render late.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen, onClose } = props;
  const { registerModal } = useOverlays();
  const exitDurationMs = useReducedMotion() ? 0 : motion.sheetMs;
  const [isMounted, setIsMounted] = useState(isOpen);

  if (isOpen && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (!isMounted) {
      return undefined;
    }

    Keyboard.dismiss();

    if (isOpen) {
      return registerModal();
    }

    const timer = setTimeout(() => setIsMounted(false), exitDurationMs);

    return () => clearTimeout(timer);
  }, [exitDurationMs, isMounted, isOpen, registerModal]);

  if (!isMounted) {
    return null;
  }

  return (
    <Dialog.Root open onOpenChange={() => onClose()} style={styles.root}>
      <Dialog.Portal>
        <SheetPanel {...props} />
      </Dialog.Portal>
    </Dialog.Root>
  );
}

// Dialog.Root renders an empty view, which would otherwise add a gap to its parent.
const styles = StyleSheet.create({ root: { position: 'absolute' } });
