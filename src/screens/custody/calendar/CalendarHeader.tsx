import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { PillGroup } from '../../../components/Pills';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { DateRange } from '../../../domain/calendarDate';
import { usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { spacing } from '../../../theme';
import { AddMenu } from './AddMenu';

export type CalendarView = 'month' | 'week';

const viewOptions = [
  { value: 'month', label: 'Month' },
  { value: 'week', label: 'Week' },
] as const;

interface CalendarHeaderProps {
  view: CalendarView;
  range: DateRange;
  childId: string | null;
  onChangeView(view: CalendarView): void;
  onChangeChild(childId: string | null): void;
  onStep(direction: number): void;
}

export function CalendarHeader({
  view,
  range,
  childId,
  onChangeView,
  onChangeChild,
  onStep,
}: CalendarHeaderProps): ReactElement {
  const { children } = usePeople();
  const formatter = useFormatter();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const childOptions = [
    { value: null, label: 'All' },
    ...children.map(({ id, name, avatar }) => ({ value: id, label: name, emoji: avatar })),
  ];

  return (
    <ScreenHeader
      title={
        view === 'month' ? formatter.formatDate(range.from, 'monthYear') : formatter.formatDateRange(range)
      }
      isOverlapped
      actions={
        <>
          <IconButton icon="chevron-back" label={`Previous ${view}`} onPress={() => onStep(-1)} />
          <IconButton icon="chevron-forward" label={`Next ${view}`} onPress={() => onStep(1)} />
          <IconButton icon="add" label="Add to the calendar" onPress={() => setIsMenuOpen(true)} />
        </>
      }
    >
      <View style={styles.filters}>
        {children.length > 1 && (
          <PillGroup
            isOnHeader
            label="Child"
            options={childOptions}
            value={childId}
            onChange={onChangeChild}
          />
        )}
        <PillGroup isOnHeader label="View" options={viewOptions} value={view} onChange={onChangeView} />
      </View>
      <AddMenu isVisible={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
});
