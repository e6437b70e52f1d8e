import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { getDayOfMonth, type CalendarDate } from '../../domain/calendarDate';
import { createThemedStyles, radii, typography } from '../../theme';
import { Touchable } from '../Touchable';

const MAX_DOT_COUNT = 3;
const DISC_SIZE = 30;

interface DayCellProps {
  date: CalendarDate;
  label: string;
  eventCount: number;
  isToday: boolean;
  isSelected: boolean;
  isOutsideMonth: boolean;
  isDisabled: boolean;
  isFocusable: boolean;
  onPress?(date: CalendarDate): void;
}

/** A month has up to 42 of these, so a plain day is one text inside its control. */
export const DayCell = memo(function DayCell({
  date,
  label,
  eventCount,
  isToday,
  isSelected,
  isOutsideMonth,
  isDisabled,
  isFocusable,
  onPress,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const isFaded = (isOutsideMonth || isDisabled) && !isSelected;
  const discName = isSelected ? 'selected' : isToday ? 'today' : null;
  const content = (
    <>
      {isFaded && <View style={styles.veil} />}
      {discName && <View style={[styles.disc, styles[`${discName}Disc`]]} />}
      <Text maxFontSizeMultiplier={1.3} style={styles[`${discName ?? (isFaded ? 'faded' : 'plain')}Number`]}>
        {getDayOfMonth(date)}
      </Text>
      {eventCount > 0 && (
        <View style={styles.dots}>
          {Array.from({ length: Math.min(eventCount, MAX_DOT_COUNT) }, (_, index) => (
            <View key={index} style={styles.dot} />
          ))}
        </View>
      )}
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label} style={styles.cell}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={isSelected ? `${label}, selected` : label}
      disabled={isDisabled}
      tabIndex={isFocusable && !isDisabled ? 0 : -1}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      {content}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, height: 52, alignItems: 'center', justifyContent: 'center' },
  veil: { position: 'absolute', inset: 0, backgroundColor: colors.card, opacity: 0.55 },
  disc: { position: 'absolute', width: DISC_SIZE, height: DISC_SIZE, borderRadius: radii.round },
  todayDisc: { backgroundColor: colors.primary },
  selectedDisc: { backgroundColor: colors.accent, borderWidth: 2, borderColor: colors.navy },
  plainNumber: { ...typography.rowTitle, color: colors.text },
  fadedNumber: { ...typography.body, color: colors.textSecondary },
  todayNumber: { ...typography.rowTitle, color: colors.onPrimary },
  selectedNumber: { ...typography.rowTitle, color: colors.onAccent },
  dots: { position: 'absolute', bottom: 4, flexDirection: 'row', gap: 3 },
  dot: { width: 5, height: 5, borderRadius: radii.round, backgroundColor: colors.primary },
}));
