import { useRef } from 'react';
import { Text, View } from 'react-native';
import { useStrings } from '../../contexts/AppearanceContext';
import { useTapGuard } from '../../contexts/TapGuardContext';
import { useOpenSession } from '../../hooks/useOpenSession';
import sessionStrings from '../../locales/session';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SIZE, SPACE } from '../../styles/theme';
import Legend from '../common/Legend';
import Sheet from '../common/Sheet';

const BORDER = 2;
const ROOM_ABOVE_CURRENT = 5 * (SIZE.touch + SPACE.sm);

/** Every question as a cell. A cell is one bare text node, since 120 full buttons would be slow to open. */
const NavigatorSheet = ({ mode, indexes, onGo, onClose }) => {
  const styles = useStyles();
  const t = useStrings(sessionStrings);
  const isBounce = useTapGuard();
  const { answers, currentIndex } = useOpenSession(mode, (open) => ({
    answers: open.answers,
    currentIndex: open.currentIndex,
  }));
  const flags = useOpenSession(mode, ({ marks }) => marks.map(({ flagged }) => flagged));

  const scroller = useRef(null);
  const handleCurrentLayout = ({ nativeEvent }) =>
    scroller.current?.scrollTo({
      y: Math.max(0, nativeEvent.layout.y - ROOM_ABOVE_CURRENT),
      animated: false,
    });

  const kinds = [
    { label: t.answered, style: styles.answered, holds: (index) => answers[index] !== null },
    { label: t.outcomes.blank, style: styles.blank, holds: (index) => answers[index] === null },
    { label: t.flagged, style: styles.flagged, holds: (index) => flags[index] },
  ];
  const legend = kinds.map(({ label, style, holds }) => ({
    style,
    label: `${label} ${indexes.filter(holds).length}`,
  }));

  return (
    <Sheet
      label={t.navigator}
      heading={<Legend entries={legend} />}
      onClose={onClose}
      scrollRef={scroller}
      testID="navigator"
    >
      <View style={styles.grid}>
        {indexes.map((index, place) => {
          const own = kinds.filter(({ holds }) => holds(index));
          return (
            <Text
              key={index}
              role="button"
              aria-label={[t.question(place + 1), ...own.map(({ label }) => label)].join(', ')}
              allowFontScaling={false}
              onPress={(event) => isBounce(index, event) || onGo(index)}
              style={[
                styles.cell,
                ...own.map(({ style }) => style),
                flags[index] && answers[index] !== null && styles.flaggedAnswer,
                index === currentIndex && styles.current,
              ]}
              onLayout={index === currentIndex ? handleCurrentLayout : undefined}
              testID={`go-to-${place + 1}`}
            >
              {place + 1}
            </Text>
          );
        })}
      </View>
    </Sheet>
  );
};

const useStyles = makeStyles(({ colors, type }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingTop: SPACE.sm,
  },
  // A sixth or a fifth of the row, either of which divides a full exam into even rows.
  cell: {
    ...type.barLabel,
    flexGrow: 1,
    flexBasis: '14%',
    minWidth: SIZE.touch,
    lineHeight: SIZE.touch - 2 * BORDER,
    textAlign: 'center',
    borderWidth: BORDER,
    borderRadius: RADIUS.input,
  },
  blank: { color: colors.text, borderColor: colors.track },
  answered: { color: colors.onPrimary, backgroundColor: colors.primary, borderColor: colors.primary },
  flagged: { borderColor: colors.danger, borderRadius: RADIUS.round },
  flaggedAnswer: { backgroundColor: colors.danger },
  current: { outlineWidth: BORDER, outlineOffset: 1, outlineStyle: 'solid', outlineColor: colors.text },
}));

export default NavigatorSheet;
