import { StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/AppearanceContext';
import Touchable from './Touchable';

/**
 * Dims what lies behind a sheet or a dialog. Those have a button that closes them, so this is for fingers
 * only.
 */
const Scrim = ({ color, onPress }) => (
  <Touchable
    role="none"
    aria-hidden
    tabIndex={-1}
    onPress={onPress}
    style={[StyleSheet.absoluteFill, { zIndex: -1, backgroundColor: useTheme().colors[color] }]}
  />
);

export default Scrim;
