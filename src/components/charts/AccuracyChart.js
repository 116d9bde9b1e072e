import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useStrings, useTheme } from '../../contexts/AppearanceContext';
import { PASSING_ACCURACY } from '../../domain/scoring';
import commonStrings from '../../locales/common';
import statisticsStrings from '../../locales/statistics';
import layout from '../../styles/layout';
import AppText from '../common/AppText';

const HEIGHT = 16;
const BAR = { y: 4, height: 8, rx: 4 };
const PASS_LINE = `${PASSING_ACCURACY * 100}%`;

/** A bar for each of `rows`, `{ label, share, value }`, against the rate that passes. Labels are real text. */
const AccuracyChart = ({ rows }) => {
  const { colors } = useTheme();
  const { percent } = useStrings(commonStrings);
  const t = useStrings(statisticsStrings);
  return (
    <View style={layout.stack} testID="accuracy-chart">
      <AppText variant="caption" color="muted">
        {t.lineNote(percent(PASSING_ACCURACY))}
      </AppText>
      {rows.map(({ label, share, value }) => (
        <View key={label} accessible role="img" aria-label={`${label}: ${value}`}>
          <View style={layout.spread}>
            <AppText variant="small" style={layout.fill}>
              {label}
            </AppText>
            <AppText variant={share === null ? 'caption' : 'label'} color={share === null ? 'muted' : 'text'}>
              {value}
            </AppText>
          </View>
          <Svg width="100%" height={HEIGHT}>
            <Rect {...BAR} width="100%" fill={colors.track} />
            {share > 0 && (
              <Rect
                {...BAR}
                width={`${share * 100}%`}
                fill={share >= PASSING_ACCURACY ? colors.success : colors.primary}
              />
            )}
            <Line
              x1={PASS_LINE}
              x2={PASS_LINE}
              y1={0}
              y2={HEIGHT}
              stroke={colors.text}
              strokeWidth={1.5}
              strokeDasharray="4 2"
            />
          </Svg>
        </View>
      ))}
    </View>
  );
};

export default AccuracyChart;
