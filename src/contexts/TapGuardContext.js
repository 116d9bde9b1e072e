import { createContext, useContext, useState } from 'react';
import { useApp } from './AppContext';

const BOUNCE_MS = 100;
const SAME_SPOT = 16;

const TapGuardContext = createContext(null);

// The spot counts as well as the control, because the first tap may have put something else under the finger.
const createTapGuard = (clock) => {
  let last = { time: -Infinity };
  return (control, event) => {
    // The event's own time, since a busy thread can deliver two quick taps far apart.
    const time = event?.timeStamp ?? clock.monotonic();
    const { pageX, pageY } = event?.nativeEvent ?? {};
    const isSameSpot = pageX > 0 && Math.hypot(pageX - last.pageX, pageY - last.pageY) < SAME_SPOT;
    const isBounce = Math.abs(time - last.time) < BOUNCE_MS && (control === last.control || isSameSpot);
    if (!isBounce) last = { control, time, pageX, pageY };
    return isBounce;
  };
};

export const TapGuardProvider = ({ children }) => {
  const { services } = useApp();
  const [isBounce] = useState(() => createTapGuard(services.clock));
  return <TapGuardContext value={isBounce}>{children}</TapGuardContext>;
};

/** Gives `isBounce(control, event)`: whether a tap is only the last one landing twice. */
export const useTapGuard = () => useContext(TapGuardContext);
