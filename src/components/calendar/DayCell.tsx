import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getDayOfMonth, type CalendarDate } from '../../domain/calendarDate';
import { createThemedStyles, radii } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const MAX_DOT_COUNT = 3;

interface DayCellProps {
  date: CalendarDate;
  label: string;
  eventCount: number;
  isToday: boolean;
  isSelected: boolean;
  isOutsideMonth: boolean;
  isDisabled: boolean;
  onPress?(date: CalendarDate): void;
}

export function DayCell({
  date,
  label,
  eventCount,
  isToday,
  isSelected,
  isOutsideMonth,
  isDisabled,
  onPress,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const isFaded = (isOutsideMonth || isDisabled) && !isSelected;
  const plainColor = isFaded ? 'textSecondary' : 'text';
  const content = (
    <>
      {isFaded && <View style={styles.veil} />}
      <View style={[styles.disc, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          variant={isFaded ? 'body' : 'rowTitle'}
          color={isSelected ? 'onAccent' : isToday ? 'onPrimary' : plainColor}
          maxFontSizeMultiplier={1.3}
        >
          {getDayOfMonth(date)}
        </AppText>
      </View>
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
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, height: 52, alignItems: 'center', justifyContent: 'center' },
  veil: { position: 'absolute', inset: 0, backgroundColor: colors.card, opacity: 0.55 },
  disc: { width: 30, height: 30, borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
  today: { backgroundColor: colors.primary },
  selected: { backgroundColor: colors.accent, borderWidth: 2, borderColor: colors.navy },
  dots: { position: 'absolute', bottom: 4, flexDirection: 'row', gap: 3 },
  dot: { width: 5, height: 5, borderRadius: radii.round, backgroundColor: colors.primary },
}));
