import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isInRange, type CalendarDate, type DateRange } from '../../domain/calendarDate';
import type { CalendarDay } from '../../domain/custody/calendarDays';
import { usePeople } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { DayCell } from './DayCell';
import { describeDay } from './describeDay';
import { WeekBands } from './WeekBands';

interface MonthGridProps {
  /** Any date of the month. */
  month: CalendarDate;
  /** The whole weeks that contain the month. */
  days: CalendarDay[];
  eventCountsByDate?: ReadonlyMap<CalendarDate, number>;
  selection?: DateRange | null;
  minimumDate?: CalendarDate;
  /** Whether a hardware keyboard can reach the days. */
  isFocusable?: boolean;
  onPressDate?(date: CalendarDate): void;
}

const WeekdayLetters = memo(function WeekdayLetters(): ReactElement {
  const formatter = useFormatter();
  return (
    <View aria-hidden style={styles.week}>
      {formatter.listWeekdays().map((weekday) => (
        <AppText
          key={weekday}
          variant="captionStrong"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={1.3}
          style={styles.weekday}
        >
          {formatter.formatWeekday(weekday, 'weekdayNarrow')}
        </AppText>
      ))}
    </View>
  );
});

export function MonthGrid({
  month,
  days,
  eventCountsByDate,
  selection,
  minimumDate = '',
  isFocusable = true,
  onPressDate,
}: MonthGridProps): ReactElement {
  const people = usePeople();
  const formatter = useFormatter();
  const weeks = Array.from({ length: days.length / 7 }, (_, index) => days.slice(index * 7, index * 7 + 7));

  // Rows and cells are keyed by position, so changing `month` updates them and mounts nothing.
  return (
    <View style={styles.grid}>
      <WeekdayLetters />
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          <WeekBands days={week} people={people} />
          {week.map((day, dayIndex) => {
            const eventCount = eventCountsByDate?.get(day.date) ?? 0;
            return (
              <DayCell
                key={dayIndex}
                date={day.date}
                label={describeDay(day, eventCount, people, formatter)}
                eventCount={eventCount}
                isToday={day.date === formatter.today}
                isSelected={selection ? isInRange(day.date, selection) : false}
                isOutsideMonth={!day.date.startsWith(month.slice(0, 7))}
                isDisabled={day.date < minimumDate}
                isFocusable={isFocusable}
                onPress={onPressDate}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: spacing.xs },
});
