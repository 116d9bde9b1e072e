import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useApp } from '../contexts/AppContext';

/** Counts time towards a session for as long as its screen is shown and the app is in front. */
export const useSessionWatch = (mode) => {
  const { sessions, services } = useApp();
  useFocusEffect(
    useCallback(() => {
      const { enter, leave } = sessions.getState();
      const follow = () => (services.lifecycle.isForeground() ? enter(mode) : leave(mode));
      const unsubscribe = services.lifecycle.subscribe(follow);
      follow();
      return () => {
        unsubscribe();
        leave(mode);
      };
    }, [sessions, services, mode]),
  );
};
