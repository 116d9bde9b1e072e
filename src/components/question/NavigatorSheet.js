import { memo, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/AppearanceContext';
import { useOpenSession } from '../../hooks/useOpenSession';
import { usePaintedValue } from '../../hooks/usePaintedValue';
import sessionStrings from '../../locales/session';
import { SIZE, SPACE } from '../../styles/theme';
import Legend from '../common/Legend';
import Sheet from '../common/Sheet';
import NavigatorCell, { useCellStyles } from './NavigatorCell';

const ROOM_ABOVE_CURRENT = 5 * (SIZE.touch + SPACE.sm);

const Navigator = memo(function Navigator({ answers, flags, currentIndex, indexes, onGo, ...sheet }) {
  const { answered, blank, flagged } = useCellStyles();
  const t = useStrings(sessionStrings);
  const scroller = useRef(null);

  const handleCurrentLayout = useCallback(
    ({ nativeEvent }) =>
      scroller.current?.scrollTo({
        y: Math.max(0, nativeEvent.layout.y - ROOM_ABOVE_CURRENT),
        animated: false,
      }),
    [],
  );

  const entry = (label, style, holds) => ({ style, label: `${label} ${indexes.filter(holds).length}` });
  const legend = [
    entry(t.answered, answered, (index) => answers[index] !== null),
    entry(t.outcomes.blank, blank, (index) => answers[index] === null),
    entry(t.flagged, flagged, (index) => flags[index]),
  ];

  return (
    <Sheet
      label={t.navigator}
      heading={<Legend entries={legend} />}
      scrollRef={scroller}
      testID="navigator"
      {...sheet}
    >
      <View style={styles.grid}>
        {indexes.map((index, place) => (
          <NavigatorCell
            key={index}
            index={index}
            number={place + 1}
            isAnswered={answers[index] !== null}
            isFlagged={flags[index]}
            isCurrent={index === currentIndex}
            onGo={onGo}
            onCurrentLayout={handleCurrentLayout}
          />
        ))}
      </View>
    </Sheet>
  );
});

// The grid follows the session a moment late, so that keeping it up to date never holds up a tap.
const NavigatorSheet = ({ mode, ...props }) => {
  const place = useOpenSession(mode, ({ answers, currentIndex }) => ({ answers, currentIndex }));
  const flags = useOpenSession(mode, ({ marks }) => marks.map(({ flagged }) => flagged));
  return <Navigator {...usePaintedValue(place)} flags={usePaintedValue(flags)} {...props} />;
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, paddingTop: SPACE.sm },
});

export default NavigatorSheet;
