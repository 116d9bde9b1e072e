import { createContext, useContext, useEffect, useMemo } from 'react';
import { Appearance, Platform } from 'react-native';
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
  // The phone's own sheets and pickers follow this.
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(scheme);
  }, [scheme]);
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
};

export const useTheme = () => useContext(AppearanceContext).theme;

export const useLanguage = () => useContext(AppearanceContext).language;

/** Picks the current language's half of a file in locales/. */
export const useStrings = (strings) => strings[useLanguage()];
