import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { Platform } from 'react-native';

// The swipe on iOS comes as a POP that the stack aims at itself, and a browser's Back after a reload as a RESET.
export const isGoingBack = ({ type, target }) =>
  ['GO_BACK', 'RESET'].includes(type) || (type === 'POP' && Boolean(target));

/** Back closes an open sheet before it leaves the screen. In a browser Escape does too, and the focus moves in. */
export const useSheetDismissal = (scrollRef, onClose) => {
  const navigation = useNavigation();

  // Before the paint, so that there is no moment when the sheet is seen and Back passes it by.
  useLayoutEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!isGoingBack(event.data.action) || !navigation.isFocused()) return;
        event.preventDefault();
        onClose();
      }),
    [navigation, onClose],
  );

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
