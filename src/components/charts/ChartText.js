import { Text } from 'react-native-svg';
import { useTheme } from '../../contexts/AppearanceContext';

const ChartText = ({ isStrong, children, ...props }) => {
  const { colors, type } = useTheme();
  const { fontFamily, fontSize } = isStrong ? type.barLabel : type.barCaption;
  return (
    <Text
      fill={isStrong ? colors.text : colors.muted}
      fontFamily={fontFamily}
      fontSize={fontSize}
      textAnchor="middle"
      {...props}
    >
      {String(children)}
    </Text>
  );
};

export default ChartText;
