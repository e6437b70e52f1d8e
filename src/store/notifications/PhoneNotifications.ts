import { createStore } from 'zustand/vanilla';
import { toWallTime, type Zone } from '../../domain/familyTime';
import { Formatter } from '../../domain/formatter';
import { memoizeLast } from '../../domain/memoize';
import { listArrivals, type Correspondence } from '../../domain/notifications/listArrivals';
import { hideDetails, isEnabledFor, planNotifications } from '../../domain/notifications/planNotifications';
import type {
  NotificationPermission,
  NotificationService,
} from '../../services/notifications/NotificationService';
import { coalesceCalls, Mutex } from '../../sync/scheduling';
import type { SyncState } from '../../sync/syncState';
import type { ChildMode } from '../childMode/ChildMode';
import type { FamilyModule, FamilyScope } from '../FamilySession';
import { selectHasFamily, selectPeople, selectRecords, selectSchedule, selectZone } from '../selectors';
import { DELIVERY_GRACE_MS, reconcileScheduled } from './reconcileScheduled';

const OFFER_DISMISSED_KEY = 'notifications:offerDismissed';
const PROMPT_ANSWERED_KEY = 'notifications:promptAnswered';
/** Planning takes a frame or two, so at start it waits for the first screen. A pull triggers it sooner. */
const FIRST_PLAN_DELAY_MS = 1000;

interface NotificationState {
  /** Null until it has been read. It is read again on returning to the app, so a change in system settings shows. */
  permission: NotificationPermission | null;
  isOfferDismissed: boolean;
}

const createFormatter = memoizeLast(
  (localeJson: string, zone: Zone, today: string) => new Formatter(JSON.parse(localeJson), zone, today),
);

const selectCorrespondence = (state: SyncState): Correspondence => ({
  messages: selectRecords(state, 'messages'),
  schedule: selectSchedule(state),
});

/** Keeps this phone's local notifications equal to what the synced records call for. */
export class PhoneNotifications implements FamilyModule {
  readonly store = createStore<NotificationState>(() => ({ permission: null, isOfferDismissed: false }));
  private readonly service: NotificationService;
  private readonly deviceCalls = new Mutex();
  private unsubscribers: (() => void)[] = [];
  private hasRequestedToken = false;
  private isPromptAnswered = false;

  /** Resolves once the device is up to date. It never rejects: the next sync repeats a failed run. */
  readonly reconcile = coalesceCalls(() => this.updateDevice().catch(() => undefined), this.deviceCalls);

  constructor(
    private readonly scope: FamilyScope,
    private readonly childMode: ChildMode,
  ) {
    this.service = scope.services.notifications;
  }

  /** A child's own device gets no notifications. */
  async start(): Promise<void> {
    const { engine, storage, identity, clock } = this.scope;
    if (identity.childId) return;
    const [offerDismissed, promptAnswered] = await Promise.all(
      [OFFER_DISMISSED_KEY, PROMPT_ANSWERED_KEY].map((key) => storage.get(key)),
    );
    this.store.setState({ isOfferDismissed: offerDismissed !== null });
    this.isPromptAnswered = promptAnswered !== null;
    const firstPlanTimer = setTimeout(this.reconcile, FIRST_PLAN_DELAY_MS);
    this.unsubscribers = [
      () => clearTimeout(firstPlanTimer),
      // The clock is set on every return to the foreground, also while offline.
      clock.subscribe(() => void this.followPermission().catch(() => undefined)),
      engine.store.subscribe((state, previous) => this.handleChange(state, previous)),
      this.childMode.store.subscribe(({ childId }, previous) => {
        if (childId !== previous.childId) this.replaceAll();
      }),
    ];
  }

  stop(): void {
    for (const unsubscribe of this.unsubscribers.splice(0)) unsubscribe();
  }

  /** It waits for a run in progress, which could otherwise schedule after the wipe. */
  wipe(): Promise<void> {
    return this.deviceCalls.run(() => this.service.clear());
  }

  /** Shows the system prompt, unless the user has already answered it. */
  async requestPermission(): Promise<void> {
    if ((await this.readPermission()) === 'undetermined') {
      await this.service.requestPermission();
      this.isPromptAnswered = true;
      await this.scope.storage.set([[PROMPT_ANSWERED_KEY, 'true']]);
    }
    await this.reconcile();
  }

  async dismissOffer(): Promise<void> {
    this.store.setState({ isOfferDismissed: true });
    await this.scope.storage.set([[OFFER_DISMISSED_KEY, 'true']]);
  }

  /** Android reports its first refusal as `undetermined`, because it would allow a second prompt. */
  private async readPermission(): Promise<NotificationPermission> {
    const permission = await this.service.getPermission();
    return permission === 'undetermined' && this.isPromptAnswered ? 'denied' : permission;
  }

  private async followPermission(): Promise<void> {
    const { permission } = this.store.getState();
    if (permission !== null && permission !== (await this.readPermission())) await this.reconcile();
  }

  /** It also removes the delivered notifications, whose text a child could read. */
  private replaceAll(): void {
    void this.wipe().then(this.reconcile, this.reconcile);
  }

  private handleChange(state: SyncState, previous: SyncState): void {
    const isPull = state.cursor !== previous.cursor;
    if (isPull && selectHasFamily(previous) && state.confirmed !== previous.confirmed)
      this.announceArrivals(state, previous);
    if (isPull || state.queue !== previous.queue) void this.reconcile();
  }

  private announceArrivals(state: SyncState, previous: SyncState): void {
    const people = selectPeople(state, this.scope.identity.parentId);
    for (const arrival of listArrivals(
      selectCorrespondence(previous),
      selectCorrespondence(state),
      people.me.id,
    )) {
      // A failure is made up for by the server's follow-up e-mail.
      if (isEnabledFor(people, arrival))
        this.deviceCalls.run(() => this.service.presentInBackground(arrival)).catch(() => undefined);
    }
  }

  private async updateDevice(): Promise<void> {
    const permission = await this.readPermission();
    if (this.unsubscribers.length === 0) return;
    if (permission !== this.store.getState().permission) this.store.setState({ permission });
    const { engine, services, identity } = this.scope;
    const state = engine.store.getState();
    if (!selectHasFamily(state)) return;

    const nowMs = engine.getNow();
    const zone = selectZone(state);
    const input = {
      events: selectRecords(state, 'events'),
      reminders: selectRecords(state, 'reminders'),
      schedule: selectSchedule(state),
      people: selectPeople(state, identity.parentId),
      formatter: createFormatter(JSON.stringify(services.getLocale()), zone, toWallTime(nowMs, zone).date),
    };
    const plan =
      permission === 'granted'
        ? planNotifications(input, new Date(nowMs - DELIVERY_GRACE_MS).toISOString())
        : [];
    const isInChildMode = this.childMode.store.getState().childId !== null;
    await reconcileScheduled(
      this.service,
      isInChildMode ? plan.map(hideDetails) : plan,
      nowMs,
      state.clockOffsetMs,
    );
    if (permission === 'granted' && state.isOnline && !this.hasRequestedToken)
      void this.registerDeviceToken();
  }

  private async registerDeviceToken(): Promise<void> {
    this.hasRequestedToken = true;
    const body = await this.service.getDeviceToken();
    if (body)
      await this.scope.api
        .call('registerDeviceToken', { body })
        .catch(() => (this.hasRequestedToken = false));
  }
}
