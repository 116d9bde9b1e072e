import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import paths from '../../../assets/generated/icons.json';
import { useTheme } from '../../contexts/AppearanceContext';
import { SIZE } from '../../styles/theme';

const Icon = ({ name, color = 'primary', size = SIZE.icon }) => (
  <Svg width={size} height={size} viewBox="0 0 24 24" style={styles.icon} aria-hidden>
    <Path d={paths[name]} fill={useTheme().colors[color]} />
  </Svg>
);

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });

export default memo(Icon);
