import Svg, { Circle, Path, Polygon } from 'react-native-svg';
import { useTheme } from '../../contexts/AppearanceContext';
import Motion from '../common/Motion';

const SIDE = 56;
const TEETH = 18;

const EDGE = Array.from({ length: TEETH * 2 }, (_, index) => {
  const [angle, radius] = [(index * Math.PI) / TEETH, index % 2 === 0 ? 27 : 23.5];
  return `${radius * Math.sin(angle)},${radius * Math.cos(angle)}`;
}).join(' ');

const PassSeal = () => {
  const { colors } = useTheme();
  const ink = { fill: 'none', stroke: colors.headerBottom, strokeLinecap: 'round', strokeLinejoin: 'round' };
  return (
    <Motion kind="stamp" testID="pass-seal">
      <Svg width={SIDE} height={SIDE} viewBox="-28 -28 56 56" aria-hidden>
        <Polygon points={EDGE} fill={colors.rule} />
        <Circle r={18.5} {...ink} />
        <Path d="M -9 0 L -3 7 L 9 -7" strokeWidth={3.5} {...ink} />
      </Svg>
    </Motion>
  );
};

export default PassSeal;
