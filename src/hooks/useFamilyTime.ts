import { useStore } from 'zustand';
import type { CalendarDate } from '../domain/calendarDate';
import { toWallTime, type WallTime, type Zone } from '../domain/familyTime';
import { Formatter } from '../domain/formatter';
import { memoizeByReference, memoizeLast } from '../domain/memoize';
import type { PlatformServices } from '../services/PlatformServices';
import { selectZone } from '../store/selectors';
import { useFamilyScope, useSyncState } from './useFamily';

export interface FamilyNow extends WallTime {
  /** ISO 8601, rounded down to the minute. */
  instant: string;
}

const createNow = memoizeLast((minuteMs: number, zone: Zone): FamilyNow => ({
  ...toWallTime(minuteMs, zone),
  instant: new Date(minuteMs).toISOString(),
}));

// Reading the locale is a native call. It is repeated each minute, which picks up travel and changed settings.
const getLocaleKey = memoizeByReference((_now: FamilyNow) =>
  memoizeLast((services: PlatformServices) => JSON.stringify(services.getLocale())),
);
const createFormatter = memoizeLast(
  (localeKey: string, zone: Zone, today: CalendarDate) => new Formatter(JSON.parse(localeKey), zone, today),
);

export function useZone(): Zone {
  return useSyncState(selectZone);
}

/** The family's wall clock, corrected to the server. The component re-renders each minute. */
export function useNow(): FamilyNow {
  const zone = useZone();
  return useStore(useFamilyScope().clock, ({ minuteMs }) => createNow(minuteMs, zone));
}

/** The component re-renders at the family's midnight. `formatter.today` is the family's date. */
export function useFormatter(): Formatter {
  const { clock, services } = useFamilyScope();
  const zone = useZone();
  return useStore(clock, ({ minuteMs }) => {
    const now = createNow(minuteMs, zone);
    return createFormatter(getLocaleKey(now)(services), zone, now.date);
  });
}
