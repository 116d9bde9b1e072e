import { useEffect } from 'react';
import { useApp } from '../contexts/AppContext';
import { useStrings } from '../contexts/AppearanceContext';
import commonStrings from '../locales/common';
import { useSetting } from './useSetting';

/** Keeps the system's reminder true to the settings, and writes what is waiting before the app is put away. */
export const useDeviceSync = () => {
  const { reminder, data, services } = useApp();
  const message = useStrings(commonStrings).reminder;
  const [isOn] = useSetting('reminderOn');
  const [time] = useSetting('reminderTime');

  useEffect(() => {
    const sync = () => reminder.getState().sync(message);
    sync();
    return services.lifecycle.subscribe(() => (services.lifecycle.isForeground() ? sync() : data.saveNow()));
  }, [reminder, data, services, message, isOn, time]);
};
