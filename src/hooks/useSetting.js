import { useStore } from 'zustand';
import { useApp } from '../contexts/AppContext';

export const useSetting = (name) => {
  const { settings } = useApp();
  return [
    useStore(settings, (state) => state[name]),
    (value) => settings.getState().change({ [name]: value }),
  ];
};
