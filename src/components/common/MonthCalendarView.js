import { createContext, useContext, useState } from 'react';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useStrings } from '../../contexts/AppearanceContext';
import { dateOfDay } from '../../domain/days';
import commonStrings from '../../locales/common';
import layout from '../../styles/layout';
import AppText from './AppText';
import CalendarDay from './CalendarDay';
import IconButton from './IconButton';

const MONDAY = 1;
const BARE = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const FLUSH = { paddingLeft: 0, paddingRight: 0 };

// The library's header takes its language from a global, so this one is drawn outside it.
const NoHeader = () => null;

const DayContext = createContext(null);
const Day = ({ date, state }) => (
  <CalendarDay date={date} isDisabled={state === 'disabled'} {...useContext(DayContext)} />
);

/** `markOf(day)` may give `{ isFilled, isOutlined, note }`. Days can be picked if there is an `onPick`. */
const MonthCalendarView = ({ initialDay, markOf, minDate, onPick }) => {
  const t = useStrings(commonStrings);
  const [month, setMonth] = useState(() => dateOfDay(initialDay).startOf('month'));

  return (
    <View>
      <View style={layout.spread}>
        <IconButton
          icon="left"
          label={t.previousMonth}
          onPress={() => setMonth(month.minus({ months: 1 }))}
          testID="previous-month"
        />
        <AppText
          variant="barTitle"
          aria-live="polite"
        >{`${t.months[month.month - 1]} ${month.year}`}</AppText>
        <IconButton
          icon="right"
          label={t.nextMonth}
          onPress={() => setMonth(month.plus({ months: 1 }))}
          testID="next-month"
        />
      </View>
      <View style={layout.even} aria-hidden>
        {t.weekdays.map((weekday) => (
          <AppText key={weekday} variant="barCaption" color="muted" style={[layout.fill, layout.centreText]}>
            {weekday}
          </AppText>
        ))}
      </View>
      <DayContext value={{ markOf, onPick }}>
        <Calendar
          key={month.toISODate()}
          current={month.toISODate()}
          firstDay={MONDAY}
          minDate={minDate}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={Day}
          theme={BARE}
          style={FLUSH}
        />
      </DayContext>
    </View>
  );
};

export default MonthCalendarView;
