import { LinearGradient } from 'expo-linear-gradient';
import { useTheme } from '../../contexts/AppearanceContext';

const HeaderGradient = (props) => {
  const { colors } = useTheme();
  return <LinearGradient colors={[colors.headerTop, colors.headerBottom]} {...props} />;
};

export default HeaderGradient;
