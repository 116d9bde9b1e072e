import { useEffect } from 'react';
import { Platform } from 'react-native';

/** In a browser, an open sheet's content takes the keyboard's focus, and Escape closes it. */
export const useSheetKeyboard = (scrollRef, onClose) =>
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const handleKey = ({ key }) => key === 'Escape' && onClose();
    // Only for those who are using the keyboard: focusing forces a layout.
    if (document.activeElement?.matches(':focus-visible:not([role="dialog"] *)'))
      scrollRef.current.focus({ preventScroll: true });
    document.addEventListener('keyup', handleKey);
    return () => document.removeEventListener('keyup', handleKey);
  }, [scrollRef, onClose]);
