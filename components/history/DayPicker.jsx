import { addMonths } from 'date-fns/addMonths';
import { useState } from 'react';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { RADII, SIZES, SPACING } from '../../constants/tokens';
import { useStyles } from '../../context/ThemeContext';
import { toDay, toTimestamp } from '../../utils/calendar';
import { WEEKDAY_INITIALS, formatDay, formatLongDay } from '../../utils/formatDate';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PeriodPager } from './PeriodPager';

const MONDAY_INDEX = 1;
const DAY_CIRCLE_SIZE = 38;
// The library reads its theme only once, so the parts below apply the app's colors themselves.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function addCalendarMonths(month, monthCount) {
  return toDay(addMonths(toTimestamp(month), monthCount)).slice(0, 7);
}

function CalendarDay({ date, state, marking, onPress }) {
  const styles = useStyles(createStyles);
  const isSelected = Boolean(marking?.selected);
  const isToday = state === 'today';
  const unselectedColor = isToday ? 'accent' : 'text';

  return (
    <Touchable
      role="radio"
      aria-label={formatLongDay(date.dateString)}
      aria-checked={isSelected}
      disabled={state === 'disabled'}
      onPress={() => onPress(date)}
      style={styles.day}
    >
      <View style={[styles.dayCircle, isSelected && styles.selectedCircle]}>
        <Text
          weight={isSelected || isToday ? 'bold' : 'medium'}
          color={isSelected ? 'onAccent' : unselectedColor}
          maxFontSizeMultiplier={1.3}
        >
          {date.day}
        </Text>
      </View>
    </Touchable>
  );
}

function WeekdayHeader() {
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAY_INITIALS.map((initial, index) => (
        <Text key={index} variant="micro" color="muted" align="center" style={styles.weekday}>
          {initial}
        </Text>
      ))}
    </View>
  );
}

/** A month calendar that selects a `day` from `minDay` (no limit if null) to `maxDay`. */
export function DayPicker({ day, minDay, maxDay, onChange }) {
  const styles = useStyles(createStyles);
  const [month, setMonth] = useState(day.slice(0, 7));
  const firstDayOfMonth = `${month}-01`;

  return (
    <View style={styles.picker}>
      <PeriodPager
        periodName="month"
        hasEarlier={minDay === null || minDay < firstDayOfMonth}
        hasLater={month < maxDay.slice(0, 7)}
        onStep={(step) => setMonth(addCalendarMonths(month, step))}
      >
        <Text variant="headline">{formatDay(month, 'MMMM yyyy')}</Text>
      </PeriodPager>
      <Calendar
        initialDate={firstDayOfMonth}
        minDate={minDay ?? undefined}
        maxDate={maxDay}
        markedDates={{ [day]: { selected: true } }}
        onDayPress={({ dateString }) => onChange(dateString)}
        firstDay={MONDAY_INDEX}
        hideExtraDays
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </View>
  );
}

function createStyles({ colors }) {
  return {
    // Seven days need the sheet's full width to be 44 dp each on the narrowest phone.
    picker: { marginHorizontal: -SPACING.gutter },
    calendar: { minHeight: 6 * SIZES.touchTarget + SPACING.gutter },
    weekdays: { flexDirection: 'row', height: SPACING.gutter },
    weekday: { flex: 1 },
    day: {
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
      height: SIZES.touchTarget,
    },
    dayCircle: {
      alignItems: 'center',
      justifyContent: 'center',
      width: DAY_CIRCLE_SIZE,
      height: DAY_CIRCLE_SIZE,
      borderRadius: RADII.full,
    },
    selectedCircle: { backgroundColor: colors.accent },
  };
}
