import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../../components/IconButton';
import { PillGroup } from '../../../components/Pills';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { spacing } from '../../../theme';
import { AddMenu } from './AddMenu';
import { useChildFilter, useShownRange, useStep, type CalendarStore } from './calendarStore';
import { ViewSwitch } from './ViewSwitch';

// Below it "September 2027" wraps, which would move the arrows from under the thumb.
const MIN_WIDTH_FOR_FULL_MONTH = 380;

/** The only part of the header that a step re-renders. */
function TitledHeader({
  store,
  ...props
}: {
  store: CalendarStore;
  actions: ReactNode;
  children: ReactNode;
}): ReactElement {
  const formatter = useFormatter();
  const range = useShownRange(store);
  const { width, fontScale } = useWindowDimensions();
  const monthStyle = width < MIN_WIDTH_FOR_FULL_MONTH * fontScale ? 'monthShortYear' : 'monthYear';
  const title =
    range.view === 'month' ? formatter.formatDate(range.from, monthStyle) : formatter.formatDateRange(range);
  return <ScreenHeader title={title} isOverlapped {...props} />;
}

export function CalendarHeader({ store }: { store: CalendarStore }): ReactElement {
  const view = useStore(store, (state) => state.view);
  const childId = useChildFilter(store);
  const step = useStep(store);
  const { children } = usePeople();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const childOptions = [
    { value: null, label: 'All' },
    ...children.map(({ id, name, avatar }) => ({ value: id, label: name, emoji: avatar })),
  ];

  return (
    <TitledHeader
      store={store}
      actions={
        <>
          <IconButton icon="chevron-back" label={`Previous ${view}`} onPress={() => step(-1)} />
          <IconButton icon="chevron-forward" label={`Next ${view}`} onPress={() => step(1)} />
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
            onChange={(chosenChildId) => store.setState({ chosenChildId })}
          />
        )}
        <ViewSwitch value={view} onChange={(nextView) => store.setState({ view: nextView })} />
      </View>
      <AddMenu isVisible={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </TitledHeader>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
});
