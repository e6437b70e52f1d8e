import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Child } from '../../api/types';
import {
  addWrongTry,
  getLockoutRemainingMs,
  NO_ATTEMPTS,
  type PinAttempts,
  type PinKind,
} from '../../domain/child/pinLockout';
import { createPinHash, isPinCorrect } from '../../services/pinHash';
import { Mutex } from '../../sync/scheduling';
import type { FamilyModule, FamilyScope } from '../FamilySession';

const STATE_KEY = 'childMode';

export interface ChildModeState {
  /** The child whose view this parent's device is locked to. */
  childId: string | null;
  /** Lives outside the keychain, so a PIN left there from before a reinstall is not trusted. */
  hasParentPin: boolean;
  attempts: Record<PinKind, PinAttempts>;
}

const initialState: ChildModeState = {
  childId: null,
  hasParentPin: false,
  attempts: { child: NO_ATTEMPTS, parent: NO_ATTEMPTS },
};

/** Child mode on a parent's device. Each change is persisted before it shows, so a restart undoes none. */
export class ChildMode implements FamilyModule {
  readonly store: StoreApi<ChildModeState> = createStore(() => initialState);
  private readonly changes = new Mutex();
  private readonly parentPinKey: string;
  private parentPinHash: string | null = null;

  constructor(private readonly scope: FamilyScope) {
    this.parentPinKey = `parentPin.${scope.identity.accountId}`;
  }

  async start(): Promise<void> {
    const text = await this.scope.storage.get(STATE_KEY);
    const state: ChildModeState = text ? JSON.parse(text) : initialState;
    if (state.hasParentPin)
      this.parentPinHash = await this.scope.services.secureStorage.get(this.parentPinKey);
    this.store.setState({ ...state, hasParentPin: this.parentPinHash !== null });
  }

  setParentPin(pin: string): Promise<void> {
    return this.changes.run(async () => {
      const pinHash = await createPinHash(pin);
      await this.scope.services.secureStorage.set(this.parentPinKey, pinHash);
      this.parentPinHash = pinHash;
      await this.save({ hasParentPin: true });
    });
  }

  /** Counts no try, so it is for the parent's own screens only. */
  async isParentPin(pin: string): Promise<boolean> {
    return this.parentPinHash !== null && isPinCorrect(pin, this.parentPinHash);
  }

  /** Returns whether the PIN was accepted. */
  enter(child: Child, pin: string): Promise<boolean> {
    return this.tryPin('child', pin, child.pinHash ?? null, child.id);
  }

  /** Returns whether the PIN was accepted. */
  exitWithPin(pin: string): Promise<boolean> {
    return this.tryPin('parent', pin, this.parentPinHash, null);
  }

  /** Rejects with the server's error if the password is wrong or cannot be checked. */
  async exitWithPassword(password: string): Promise<void> {
    await this.scope.api.call('verifyPassword', { body: { password } });
    await this.changes.run(() => this.saveAttempts('parent', NO_ATTEMPTS, { childId: null }));
  }

  wipe(): Promise<void> {
    return this.scope.services.secureStorage.remove(this.parentPinKey);
  }

  private tryPin(
    kind: PinKind,
    pin: string,
    pinHash: string | null,
    childId: string | null,
  ): Promise<boolean> {
    return this.changes.run(async () => {
      const attempts = this.store.getState().attempts[kind];
      const nowMs = this.scope.engine.getNow();
      if (getLockoutRemainingMs(kind, attempts, nowMs) > 0) return false;

      const isCorrect = pinHash !== null && (await isPinCorrect(pin, pinHash));
      if (isCorrect) await this.saveAttempts(kind, NO_ATTEMPTS, { childId });
      else await this.saveAttempts(kind, addWrongTry(attempts, nowMs));
      return isCorrect;
    });
  }

  private saveAttempts(
    kind: PinKind,
    attempts: PinAttempts,
    changes: Partial<ChildModeState> = {},
  ): Promise<void> {
    return this.save({ ...changes, attempts: { ...this.store.getState().attempts, [kind]: attempts } });
  }

  private async save(changes: Partial<ChildModeState>): Promise<void> {
    const state = { ...this.store.getState(), ...changes };
    await this.scope.storage.set([[STATE_KEY, JSON.stringify(state)]]);
    this.store.setState(state);
  }
}
