import { useWindowDimensions } from 'react-native';
import { useTheme } from '../contexts/AppearanceContext';

/** Whether the screen, counted in text of the current size, is narrower than `width`. */
export const useIsCramped = (width) => {
  const window = useWindowDimensions();
  return window.width / (window.fontScale * useTheme().textScale) < width;
};
