import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/AppearanceContext';

/** Gives a hook for styles that depend on the theme. They are made once a theme, not once a component. */
export const makeStyles = (describe) => {
  const sheets = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  };
};
