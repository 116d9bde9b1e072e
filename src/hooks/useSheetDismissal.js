import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useBackToClose } from './useBackToClose';

/** Back closes an open sheet before it leaves the screen. In a browser Escape does too, and the focus moves in. */
export const useSheetDismissal = (scrollRef, onClose) => {
  useBackToClose(onClose);

  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const handleKey = ({ key }) => key === 'Escape' && onClose();
    // Only for those who are using the keyboard, since focusing forces a layout.
    if (document.querySelector(':focus-visible:not([role="dialog"] *)'))
      scrollRef.current.focus({ preventScroll: true });
    document.addEventListener('keyup', handleKey);
    return () => document.removeEventListener('keyup', handleKey);
  }, [scrollRef, onClose]);
};
