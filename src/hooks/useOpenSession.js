import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useApp } from '../contexts/AppContext';

const ENDED = {};

/** Some fields of a mode's open session. A component renders only when those change, never for the clock. */
export const useOpenSession = (mode, select) =>
  useStore(
    useApp().sessions,
    useShallow(({ open }) => (open[mode] ? select(open[mode]) : ENDED)),
  );
