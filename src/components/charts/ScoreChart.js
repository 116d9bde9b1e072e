import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline } from 'react-native-svg';
import { EXAM_QUESTIONS, PASS_MARK } from '../../constants/exam';
import { useTheme } from '../../contexts/AppearanceContext';
import { shortfall } from '../../domain/scoring';
import ChartText from './ChartText';

const HEIGHT = 190;
const MARGIN = { top: 24, bottom: 8, left: 32, inset: 16 };
const GRID_STEP = 30;

/** Mock exam scores in the order they were sat, with a line at the pass mark. */
const ScoreChart = ({ scores, label }) => {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const lowest = Math.floor(Math.min(...scores, PASS_MARK) / GRID_STEP) * GRID_STEP;
  const grid = Array.from(
    { length: (EXAM_QUESTIONS - lowest) / GRID_STEP + 1 },
    (_, step) => lowest + step * GRID_STEP,
  );
  const yOf = (score) =>
    MARGIN.top +
    ((EXAM_QUESTIONS - score) / (EXAM_QUESTIONS - lowest)) * (HEIGHT - MARGIN.top - MARGIN.bottom);
  const span = width - MARGIN.left - 2 * MARGIN.inset;
  const points = scores.map((score, index) => ({
    score,
    x: MARGIN.left + MARGIN.inset + span * (scores.length > 1 ? index / (scores.length - 1) : 0.5),
    y: yOf(score),
  }));
  const latest = points.at(-1);

  const rule = (score) => {
    const isPassMark = score === PASS_MARK;
    const stroke = isPassMark
      ? { stroke: colors.success, strokeWidth: 1.5, strokeDasharray: '6 4' }
      : { stroke: colors.divider };
    return (
      <G key={score}>
        <Line x1={MARGIN.left} x2={width} y1={yOf(score)} y2={yOf(score)} {...stroke} />
        <ChartText x={MARGIN.left - 8} y={yOf(score) + 4} textAnchor="end" isStrong={isPassMark}>
          {score}
        </ChartText>
      </G>
    );
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
      testID="score-chart"
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {[...grid.filter((score) => Math.abs(score - PASS_MARK) > GRID_STEP / 2), PASS_MARK].map(rule)}
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {points.map(({ x, y, score }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={5}
              fill={shortfall(score) === 0 ? colors.success : colors.primary}
              stroke={colors.surface}
              strokeWidth={2}
            />
          ))}
          <ChartText x={latest.x} y={latest.y - 11} isStrong>
            {latest.score}
          </ChartText>
        </Svg>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ chart: { height: HEIGHT } });

export default ScoreChart;
