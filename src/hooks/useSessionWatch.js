import { useEffect } from 'react';
import { useApp } from '../contexts/AppContext';

/** Counts time towards a session for as long as the caller is mounted and the app is in front. */
export const useSessionWatch = (mode) => {
  const { sessions, services } = useApp();
  useEffect(() => {
    const { enter, leave } = sessions.getState();
    const follow = () => (services.lifecycle.isForeground() ? enter(mode) : leave(mode));
    const unsubscribe = services.lifecycle.subscribe(follow);
    follow();
    return () => {
      unsubscribe();
      leave(mode);
    };
  }, [sessions, services, mode]);
};
