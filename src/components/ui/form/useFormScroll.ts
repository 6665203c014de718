import { type RefObject, useCallback, useRef } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

interface FormScroll {
  /** For FormScreen. */
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** Also closes the keyboard, which would keep the focused field in view. */
  scrollToTop: () => void;
}

export function useFormScroll(): FormScroll {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  const scrollToTop = useCallback(() => {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0 });
  }, []);

  return { scrollRef, scrollToTop };
}
