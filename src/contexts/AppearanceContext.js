import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { createTheme } from '../styles/theme';
import { useApp } from './AppContext';

const AppearanceContext = createContext(null);

export const AppearanceProvider = ({ children }) => {
  const { settings, services } = useApp();
  const scheme = useStore(settings, (state) => state.theme);
  const textScale = useStore(settings, (state) => state.textScale);
  const language =
    useStore(settings, (state) => state.language) ?? (services.deviceLanguage === 'tr' ? 'tr' : 'en');
  const appearance = useMemo(
    () => ({ theme: createTheme(scheme, textScale), language }),
    [scheme, textScale, language],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
};

export const useTheme = () => useContext(AppearanceContext).theme;

export const useLanguage = () => useContext(AppearanceContext).language;

/** Picks the current language's half of a file in locales/. */
export const useStrings = (strings) => strings[useLanguage()];
