import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

/**
 * Like zustand's `useStore`, but a covered screen waits until it is shown again, so that an answer renders
 * one screen.
 */
export const useScreenStore = (store, select) => {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener('focus', onChange),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
};
