import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  addDays,
  addMonths,
  createRange,
  getMonthRange,
  getWeekStart,
  type DateRange,
} from '../../../domain/calendarDate';
import { usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';

export type CalendarView = 'month' | 'week';

interface CalendarState {
  view: CalendarView;
  /** Null follows today, also past midnight. */
  chosenDate: string | null;
  chosenChildId: string | null;
}

/** A store and not component state, so that a step re-renders the title and the page and nothing else. */
export type CalendarStore = StoreApi<CalendarState>;

export function createCalendarStore(): CalendarStore {
  return createStore<CalendarState>(() => ({ view: 'month', chosenDate: null, chosenChildId: null }));
}

/** Returns the function that moves by one month or week, in `direction` -1 or 1. */
export function useStep(store: CalendarStore): (direction: number) => void {
  const { today } = useFormatter();
  return (direction) =>
    store.setState(({ view, chosenDate }) => ({
      chosenDate:
        view === 'month'
          ? addMonths(chosenDate ?? today, direction)
          : addDays(chosenDate ?? today, 7 * direction),
    }));
}

export function useShownRange(store: CalendarStore): DateRange & { view: CalendarView } {
  const { today, locale } = useFormatter();
  const { view, chosenDate } = useStore(store);
  const date = chosenDate ?? today;
  return {
    view,
    ...(view === 'month' ? getMonthRange(date) : createRange(getWeekStart(date, locale.firstWeekday), 7)),
  };
}

/** Null shows all children, as it does once the chosen child has been deleted. */
export function useChildFilter(store: CalendarStore): string | null {
  const chosenChildId = useStore(store, (state) => state.chosenChildId);
  return usePeople().childIds.find((id) => id === chosenChildId) ?? null;
}
