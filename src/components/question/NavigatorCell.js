import { memo } from 'react';
import { Text } from 'react-native';
import { useStrings } from '../../contexts/AppearanceContext';
import { useTapGuard } from '../../contexts/TapGuardContext';
import sessionStrings from '../../locales/session';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SIZE } from '../../styles/theme';

const BORDER = 2;

/** One bare text node, since a grid of full buttons would be slow to open. */
const NavigatorCell = ({ index, number, isAnswered, isFlagged, isCurrent, onGo, onCurrentLayout }) => {
  const styles = useCellStyles();
  const t = useStrings(sessionStrings);
  const isBounce = useTapGuard();
  return (
    <Text
      role="button"
      aria-label={[t.question(number), isAnswered ? t.answered : t.outcomes.blank, isFlagged && t.flagged]
        .filter(Boolean)
        .join(', ')}
      allowFontScaling={false}
      onPress={(event) => isBounce(index, event) || onGo(index)}
      onLayout={isCurrent ? onCurrentLayout : undefined}
      style={[
        styles.cell,
        isAnswered ? styles.answered : styles.blank,
        isFlagged && styles.flagged,
        isCurrent && styles.current,
      ]}
      testID={`go-to-${number}`}
    >
      {number}
    </Text>
  );
};

export const useCellStyles = makeStyles(({ colors, type }) => ({
  // A sixth or a fifth of the row, either of which divides a full exam into even rows.
  cell: {
    ...type.barLabel,
    flexGrow: 1,
    flexBasis: '14%',
    minWidth: SIZE.touch,
    maxWidth: '20%',
    lineHeight: SIZE.touch - 2 * BORDER,
    textAlign: 'center',
    borderWidth: BORDER,
    borderRadius: RADIUS.input,
  },
  blank: { color: colors.text, borderColor: colors.track },
  answered: { color: colors.onPrimary, backgroundColor: colors.primary, borderColor: colors.primary },
  flagged: { borderColor: colors.text, borderRadius: RADIUS.round },
  current: { outlineWidth: BORDER, outlineOffset: 1, outlineStyle: 'solid', outlineColor: colors.text },
}));

export default memo(NavigatorCell);
