import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from './theme';

const column = { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' };

const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  column,
  page: { ...column, flexGrow: 1, padding: SPACE.gutter, gap: SPACE.lg },
  even: { flexDirection: 'row' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  spread: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.md },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  stack: { gap: SPACE.md },
  tightStack: { gap: SPACE.xs },
  centre: { alignItems: 'center', justifyContent: 'center' },
  centreText: { textAlign: 'center' },
});

export default layout;
