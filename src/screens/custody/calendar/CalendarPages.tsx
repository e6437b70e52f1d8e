import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { addMonths, getMonthStart } from '../../../domain/calendarDate';
import { useChildFilter, useShownRange, type CalendarStore } from './calendarStore';
import { MonthEventsNotice, MonthView } from './MonthView';
import { WeekView } from './WeekView';

/** React renders the neighbouring months while it is idle, so a step only has to reveal one. */
export function CalendarPages({ store }: { store: CalendarStore }): ReactElement {
  const range = useShownRange(store);
  const childId = useChildFilter(store);
  // Both trail the state, so hidden pages are added and updated after the visible one is on screen.
  const centerMonth = useDeferredValue(range.view === 'month' ? getMonthStart(range.from) : null, null);
  const hiddenChildId = useDeferredValue(childId);
  if (range.view === 'week') return <WeekView range={range} childId={childId} />;

  const nearbyMonths = centerMonth ? [-1, 0, 1].map((offset) => addMonths(centerMonth, offset)) : [];
  return (
    <>
      <View>
        {[...new Set([...nearbyMonths, range.from])].map((month) => {
          const isVisible = month === range.from;
          return (
            <View
              key={month}
              aria-hidden={!isVisible}
              style={[styles.page, !isVisible && styles.collapsedPage]}
            >
              <MonthView
                month={month}
                childId={isVisible ? childId : hiddenChildId}
                isFocusable={month === (centerMonth ?? month)}
              />
            </View>
          );
        })}
      </View>
      {centerMonth && <MonthEventsNotice month={centerMonth} />}
    </>
  );
}

// A collapsed page keeps its views and their layout, which `display: 'none'` and <Activity> would discard.
const styles = StyleSheet.create({ page: { overflow: 'hidden' }, collapsedPage: { height: 0 } });
