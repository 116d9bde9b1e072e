import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useApp } from '../contexts/AppContext';

// A browser may refuse, as on low battery; the exam goes on all the same.
const ignoreRefusal = () => {};

/** Keeps the screen on. A browser drops the request whenever its tab is hidden, so it is made again on return. */
export const useStayAwake = () => {
  const { lifecycle } = useApp().services;
  useEffect(() => {
    const request = () => lifecycle.isForeground() && activateKeepAwakeAsync().catch(ignoreRefusal);
    const unsubscribe = lifecycle.subscribe(request);
    request();
    return () => {
      unsubscribe();
      deactivateKeepAwake().catch(ignoreRefusal);
    };
  }, [lifecycle]);
};
