import { useRef } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SPACE } from '../../styles/theme';
import AppText from './AppText';
import Touchable from './Touchable';

const MAY_HAVE_A_MOUSE = Platform.OS === 'web';

/** One choice among `options`, each `{ value, label }`. As a bar it scrolls sideways; otherwise it wraps. */
const ChipRow = ({ label, options, value, onChange, isBar, testID }) => {
  const styles = useStyles();
  const scroller = useRef(null);

  const chips = options.map((option) => {
    const isChosen = option.value === value;
    const reveal = ({ nativeEvent }) =>
      isChosen && scroller.current?.scrollTo({ x: nativeEvent.layout.x - SPACE.xxl * 2, animated: false });
    return (
      <Touchable
        key={String(option.value)}
        role="radio"
        aria-checked={isChosen}
        testID={`${testID}-${option.value ?? 'all'}`}
        onPress={() => onChange(option.value)}
        onLayout={isBar ? reveal : undefined}
        style={[layout.centre, styles.chip, !isBar && styles.even, isChosen && styles.chosen]}
      >
        <AppText variant={isBar ? 'barLabel' : 'label'} color={isChosen ? 'onPrimary' : 'text'}>
          {option.label}
        </AppText>
      </Touchable>
    );
  });

  return (
    <View role="radiogroup" aria-label={label} style={isBar ? layout.column : layout.wrap}>
      {isBar ? (
        <ScrollView
          ref={scroller}
          horizontal
          showsHorizontalScrollIndicator={MAY_HAVE_A_MOUSE}
          contentContainerStyle={styles.bar}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  bar: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  chip: {
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  even: { flexGrow: 1, minWidth: '20%' },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
}));

export default ChipRow;
