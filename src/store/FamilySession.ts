import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/client';
import type { Identity } from '../api/types';
import { MINUTE_MS } from '../domain/durations';
import type { PlatformServices } from '../services/PlatformServices';
import { CACHE_KEY_PREFIX } from '../sync/cacheStorage';
import { ScopedStorage } from '../sync/scopedStorage';
import { SocketClient } from '../sync/SocketClient';
import { SyncEngine } from '../sync/SyncEngine';
import { createFamilyModules, type FamilyModules } from './familyModules';

export type MemberIdentity = Identity & { familyId: string };

/** What a feature needs to work with the open family. */
export interface FamilyScope {
  identity: MemberIdentity;
  services: PlatformServices;
  api: ApiClient;
  /** This account's keys for this family. A wipe removes them all. */
  storage: ScopedStorage;
  engine: SyncEngine;
  socket: SocketClient;
  /** The server-corrected time, rounded down to the minute. */
  clock: StoreApi<{ minuteMs: number }>;
}

export interface FamilyModule {
  /** Loads the module's stored state. The family opens once every module has started. */
  start(): Promise<void>;
  /** Resolves once what the module keeps on the device matches the synced records. */
  reconcile?(): Promise<void>;
  /** Called when the session ends, whether or not the device is wiped. */
  stop?(): void;
  /** Removes what the module keeps outside `storage`: files, notifications, calendar entries. */
  wipe?(): Promise<void>;
  /** How many of the user's items a wipe would lose. */
  countUnsent?(): number;
}

/** Another account's cache is removed. Its queue stays, for when that account signs in again. */
async function removeOtherCaches({ storage }: PlatformServices, prefix: string): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(
    (key) => key.includes(`:${CACHE_KEY_PREFIX}`) && !key.startsWith(prefix),
  );
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** One account's, or one paired child's, use of one family on this device. */
export class FamilySession {
  private clockTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly unsubscribers: (() => void)[];
  private isInForeground = false;

  private constructor(
    readonly scope: FamilyScope,
    readonly modules: FamilyModules,
  ) {
    this.unsubscribers = [
      scope.services.subscribeToNetwork((isConnected) => this.handleNetworkChange(isConnected)),
      scope.engine.store.subscribe(
        (state, previous) => state.clockOffsetMs !== previous.clockOffsetMs && this.updateClock(),
      ),
    ];
  }

  /** Resolves with the cache loaded. Nothing is sent until `setForeground` or a call to the engine. */
  static async open(
    services: PlatformServices,
    api: ApiClient,
    identity: MemberIdentity,
  ): Promise<FamilySession> {
    const { familyId } = identity;
    const prefix = `family:${identity.accountId ?? identity.childId}:${familyId}:`;
    const storage = new ScopedStorage(services.storage, prefix);
    const engine = new SyncEngine({
      familyId,
      api,
      storage,
      createId: services.createId,
      getDeviceTime: () => Date.now(),
    });
    const socket = new SocketClient({
      api,
      apiUrl: services.apiUrl,
      createSocket: services.createSocket,
      onConnectionChange: () => void engine.synchronize(),
      onRevision: (revision) => revision !== engine.store.getState().cursor?.revision && void engine.pull(),
    });
    await Promise.all([engine.load(), removeOtherCaches(services, prefix)]);

    const scope = {
      identity,
      services,
      api,
      storage,
      engine,
      socket,
      clock: createStore(() => ({ minuteMs: engine.getNow() })),
    };
    return new FamilySession(scope, await createFamilyModules(scope));
  }

  /** The socket and the clock run only while the app is on screen. */
  setForeground(isInForeground: boolean): void {
    this.isInForeground = isInForeground;
    this.updateClock();
    if (!isInForeground) return this.scope.socket.disconnect();
    this.scope.socket.connect();
    void this.scope.engine.synchronize();
  }

  /** Resolves once the records, and what every module derives from them, are current. It never rejects. */
  async synchronize(): Promise<void> {
    await this.scope.engine.synchronize();
    await Promise.allSettled(this.listModules().map((module) => module.reconcile?.()));
  }

  countUnsent(): number {
    const queuedCount = this.scope.engine.store
      .getState()
      .queue.filter(({ revision }) => revision === undefined).length;
    return this.listModules().reduce((count, module) => count + (module.countUnsent?.() ?? 0), queuedCount);
  }

  /** Stops all work and keeps what is stored. */
  stop(): void {
    this.setForeground(false);
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    for (const module of this.listModules()) module.stop?.();
    this.scope.engine.stop();
    this.scope.storage.close();
  }

  /** For a session that the server ended: the records stay for the next sign-in, but notify of nothing. */
  async suspend(): Promise<void> {
    this.stop();
    await this.modules.notifications.wipe().catch(() => undefined);
  }

  /** Stops all work and removes the family from this device. A module that fails does not stop the others. */
  async wipe(): Promise<void> {
    this.stop();
    await Promise.allSettled([
      this.scope.services.files.clear(),
      ...this.listModules().map((module) => module.wipe?.()),
    ]);
    await this.scope.storage.wipe();
  }

  private listModules(): FamilyModule[] {
    return Object.values(this.modules);
  }

  private handleNetworkChange(isConnected: boolean): void {
    if (!this.isInForeground) return;
    if (isConnected) return this.setForeground(true);
    this.scope.socket.disconnect();
    this.scope.engine.store.update({ isOnline: false });
  }

  private updateClock(): void {
    const nowMs = this.scope.engine.getNow();
    const elapsedMs = nowMs % MINUTE_MS;
    this.scope.clock.setState({ minuteMs: nowMs - elapsedMs });
    clearTimeout(this.clockTimer);
    if (this.isInForeground) this.clockTimer = setTimeout(() => this.updateClock(), MINUTE_MS - elapsedMs);
  }
}
