import { View } from 'react-native';
import { useStrings } from '../../contexts/AppearanceContext';
import { dayOfIso } from '../../domain/days';
import commonStrings from '../../locales/common';
import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SIZE } from '../../styles/theme';
import AppText from './AppText';
import Touchable from './Touchable';

const DISC = 32;

const CalendarDay = ({ date, isDisabled, markOf, onPick }) => {
  const styles = useStyles();
  const t = useStrings(commonStrings);
  const { isFilled = false, isOutlined, note } = markOf(dayOfIso(date.dateString)) ?? {};
  const cell = {
    'aria-label': [t.date(date), note].filter(Boolean).join(', '),
    testID: `day-${date.dateString}`,
    style: [layout.centre, styles.cell],
  };
  const disc = (
    <View style={[layout.centre, styles.disc, isOutlined && styles.outlined, isFilled && styles.filled]}>
      <AppText variant="barLabel" color={isFilled ? 'onPrimary' : 'text'}>
        {date.day}
      </AppText>
    </View>
  );

  if (!onPick)
    return (
      <View accessible role="img" {...cell}>
        {disc}
      </View>
    );
  return (
    <Touchable
      role="radio"
      aria-checked={isFilled}
      disabled={isDisabled}
      onPress={() => onPick(date.dateString)}
      {...cell}
    >
      {disc}
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  cell: { width: '100%', minWidth: 0, height: SIZE.touch },
  disc: { width: DISC, height: DISC, borderRadius: RADIUS.round },
  outlined: { borderWidth: 1.5, borderColor: colors.primary },
  filled: { backgroundColor: colors.primary },
}));

export default CalendarDay;
