import { useMemo } from 'react';
import { useApp } from '../contexts/AppContext';
import { useStrings } from '../contexts/AppearanceContext';
import { dateOfDay, dayOfIso, localDay } from '../domain/days';
import commonStrings from '../locales/common';

/** Writes dates out in the current language. */
export const useDates = () => {
  const { clock } = useApp().services;
  const t = useStrings(commonStrings);
  return useMemo(
    () => ({
      ofIso: (iso) => t.date(dateOfDay(dayOfIso(iso))),
      ofTime: (time) => t.date(dateOfDay(localDay(time, clock.zone()))),
    }),
    [clock, t],
  );
};
