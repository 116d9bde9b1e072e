import { useCallback, useSyncExternalStore } from 'react';
import { useApp } from '../contexts/AppContext';
import { localDay, msUntilTomorrow } from '../domain/days';

/** The local day. It moves on at midnight, and when the app returns from a night in the background. */
export const useToday = () => {
  const { clock, lifecycle } = useApp().services;
  const subscribe = useCallback(
    (onChange) => {
      let timer;
      const waitForMidnight = () => {
        clearTimeout(timer);
        timer = setTimeout(refresh, msUntilTomorrow(clock.now(), clock.zone()));
      };
      const refresh = () => {
        waitForMidnight();
        onChange();
      };
      const unsubscribe = lifecycle.subscribe(refresh);
      waitForMidnight();
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, lifecycle],
  );
  return useSyncExternalStore(subscribe, () => localDay(clock.now(), clock.zone()));
};
