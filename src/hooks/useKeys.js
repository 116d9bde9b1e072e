import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useApp } from '../contexts/AppContext';

/** In a browser, calls `onKey(key)` for plain key presses while this screen is shown and no dialog is open. */
export const useKeys = (onKey) => {
  const navigation = useNavigation();
  const { notices } = useApp();

  const handleKey = useEffectEvent(({ key, repeat, altKey, ctrlKey, metaKey }) => {
    if (repeat || altKey || ctrlKey || metaKey || !navigation.isFocused() || notices.getState().dialog)
      return;
    onKey(key);
  });

  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    document.addEventListener('keydown', handleKey);
    return () => document.removeEventListener('keydown', handleKey);
  }, []);
};
