import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped';
import layout from '../../styles/layout';
import { SPACE } from '../../styles/theme';
import AppText from './AppText';

const WIDTH_FOR_A_ROW = 260;

/** A few numbers side by side, each `{ value, label, color, testID }`. */
const Figures = ({ figures }) => {
  const isCramped = useIsCramped(WIDTH_FOR_A_ROW);
  return (
    <View style={isCramped ? layout.stack : styles.row}>
      {figures.map(({ value, label, color, testID }) => (
        <View key={label} accessible style={!isCramped && layout.fill}>
          <AppText variant="title" color={color} style={layout.centreText} testID={testID}>
            {value}
          </AppText>
          <AppText variant="caption" color="muted" style={layout.centreText}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACE.sm } });

export default Figures;
