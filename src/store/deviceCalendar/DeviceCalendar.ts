import { createStore } from 'zustand/vanilla';
import { addMonths, getMonthEnd, getMonthStart, type CalendarDate } from '../../domain/calendarDate';
import {
  listCalendarEntries,
  type CalendarEntry,
  type CalendarSource,
} from '../../domain/calendarExport/calendarEntries';
import { toWallTime } from '../../domain/familyTime';
import { memoizeLast } from '../../domain/memoize';
import type { CalendarService } from '../../services/calendar/CalendarService';
import { coalesceCalls, Mutex } from '../../sync/scheduling';
import type { FamilyModule, FamilyScope } from '../FamilySession';
import {
  selectConfirmedRecords,
  selectHasFamily,
  selectPeople,
  selectSchedule,
  selectZone,
} from '../selectors';
import { reconcileEntries } from './reconcileEntries';

const CALENDAR_TITLE = 'Twinporch';
const ENABLED_KEY = 'deviceCalendar:enabled';
/** Outside the family's storage, so that a later session can remove a calendar that this one could not. */
const CALENDAR_ID_KEY = 'deviceCalendarId';

interface DeviceCalendarState {
  isEnabled: boolean;
  status: 'idle' | 'updating' | 'current' | 'denied' | 'failed';
}

/** Whole months, from last month to a year ahead, so the first and last block change only once a month. */
const planEntries = memoizeLast(
  (
    schedule: CalendarSource['schedule'],
    events: CalendarSource['events'],
    people: CalendarSource['people'],
    zone: CalendarSource['zone'],
    monthStart: CalendarDate,
  ) =>
    listCalendarEntries(
      { schedule, events, people, zone },
      { from: addMonths(monthStart, -1), to: getMonthEnd(addMonths(monthStart, 12)) },
    ),
);

/** Keeps the phone's "Twinporch" calendar equal to the synced records while the parent has it turned on, and absent otherwise. */
export class DeviceCalendar implements FamilyModule {
  readonly store = createStore<DeviceCalendarState>(() => ({ isEnabled: false, status: 'idle' }));
  private readonly service: CalendarService;
  private readonly deviceCalls = new Mutex();
  private unsubscribe: (() => void) | undefined;

  /** Resolves once the device is up to date. It never rejects: the next sync repeats a failed run. */
  readonly reconcile = coalesceCalls(
    () => this.updateDevice().catch(() => this.store.setState({ status: 'failed' })),
    this.deviceCalls,
  );

  constructor(private readonly scope: FamilyScope) {
    this.service = scope.services.calendar;
  }

  /** For a child, or an account that has the calendar off, it removes a calendar left by an expired session. */
  async start(): Promise<void> {
    const { engine, storage } = this.scope;
    this.store.setState({ isEnabled: (await storage.get(ENABLED_KEY)) !== null });
    this.unsubscribe = engine.store.subscribe((state, previous) => {
      if (state.cursor !== previous.cursor && this.store.getState().isEnabled) void this.reconcile();
    });
    void this.reconcile();
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = undefined;
  }

  /** It waits for a run in progress, which could otherwise write after the wipe. */
  wipe(): Promise<void> {
    return this.deviceCalls.run(() => this.removeCalendar());
  }

  async setEnabled(isEnabled: boolean): Promise<void> {
    if (isEnabled && !(await this.service.requestPermission()))
      return this.store.setState({ status: 'denied' });
    const { storage } = this.scope;
    await (isEnabled ? storage.set([[ENABLED_KEY, 'true']]) : storage.remove([ENABLED_KEY]));
    this.store.setState({ isEnabled, status: 'updating' });
    await this.reconcile();
  }

  private async updateDevice(): Promise<void> {
    if (!this.unsubscribe) return;
    if (!this.store.getState().isEnabled) {
      await this.removeCalendar();
      return this.store.setState({ status: 'idle' });
    }
    if (!(await this.service.hasPermission())) return this.store.setState({ status: 'denied' });
    if (!selectHasFamily(this.scope.engine.store.getState())) return;

    const knownId = await this.readCalendarId();
    const storedEntries = knownId ? await this.service.listEntries(knownId) : null;
    const calendarId = knownId && storedEntries ? knownId : await this.createCalendar();
    await reconcileEntries(this.service, calendarId, storedEntries ?? [], this.listEntries());
    this.store.setState({ status: 'current' });
  }

  private listEntries(): CalendarEntry[] {
    const { engine, identity } = this.scope;
    const state = engine.store.getState();
    const zone = selectZone(state);
    const monthStart = getMonthStart(toWallTime(engine.getNow(), zone).date);
    const people = selectPeople(state, identity.parentId);
    return planEntries(
      selectSchedule(state),
      selectConfirmedRecords(state, 'events'),
      people,
      zone,
      monthStart,
    );
  }

  private async readCalendarId(): Promise<string | null> {
    const [entry] = await this.scope.services.storage.multiGet([CALENDAR_ID_KEY]);
    return entry?.[1] ?? null;
  }

  private async createCalendar(): Promise<string> {
    const calendarId = await this.service.createCalendar(CALENDAR_TITLE);
    await this.scope.services.storage.multiSet([[CALENDAR_ID_KEY, calendarId]]);
    return calendarId;
  }

  private async removeCalendar(): Promise<void> {
    const calendarId = await this.readCalendarId();
    if (!calendarId || !(await this.service.hasPermission())) return;
    await this.service.removeCalendar(calendarId);
    await this.scope.services.storage.multiRemove([CALENDAR_ID_KEY]);
  }
}
