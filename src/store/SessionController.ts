import { createStore } from 'zustand/vanilla';
import type { ApiError } from '../api/ApiError';
import { createApiClient, type ApiClient } from '../api/client';
import type { Identity } from '../api/types';
import type { PlatformServices } from '../services/PlatformServices';
import { Mutex } from '../sync/scheduling';
import { clearCredentials, loadCredentials, saveCredentials, type Credentials } from './credentialStorage';
import { FamilySession } from './FamilySession';

export interface SessionState {
  isRestored: boolean;
  credentials: Credentials | null;
  /** Bound to `credentials`, or anonymous without them. */
  api: ApiClient;
  family: FamilySession | null;
  /** True from creating a family until its set-up steps are finished. */
  isSettingUp: boolean;
  /** The error code that explains why the user was signed out or removed from the family. */
  noticeCode: string | null;
}

/** Who is signed in on this device, and the family that is open for them. */
export class SessionController {
  readonly store;
  private readonly transitions = new Mutex();
  private isInForeground = false;

  constructor(readonly services: PlatformServices) {
    this.store = createStore<SessionState>(() => ({
      isRestored: false,
      credentials: null,
      api: this.createApi(null),
      family: null,
      isSettingUp: false,
      noticeCode: null,
    }));
  }

  /** Opens the stored session from the cache, without waiting for the network. A second call does nothing. */
  restore(): Promise<void> {
    return this.transitions.run(async () => {
      if (this.store.getState().isRestored) return;
      await this.activate(await loadCredentials(this.services), { isRestored: true });
      if (this.isInForeground) this.refreshIdentity();
    });
  }

  signIn(credentials: Credentials): Promise<void> {
    return this.transitions.run(async () => {
      this.store.getState().family?.stop();
      await saveCredentials(this.services, credentials);
      await this.activate(credentials, { noticeCode: null });
    });
  }

  /** Applies an identity from the server. If its family differs, the previous one is wiped from the device. */
  setIdentity(
    identity: Identity,
    changes: Partial<Pick<SessionState, 'isSettingUp' | 'noticeCode'>> = {},
  ): Promise<void> {
    return this.transitions.run(async () => {
      const { credentials: previous, family } = this.store.getState();
      if (previous?.identity.accountId !== identity.accountId) return;
      const credentials = { token: previous.token, identity };
      const isSameFamily = identity.familyId === previous.identity.familyId;
      if (!isSameFamily) await family?.wipe();
      await saveCredentials(this.services, credentials);
      if (isSameFamily) this.store.setState({ credentials, ...changes });
      else await this.activate(credentials, { noticeCode: null, ...changes });
    });
  }

  finishSetup(): void {
    this.store.setState({ isSettingUp: false });
  }

  /** Wipes the device even when the server cannot be reached. */
  async signOut(noticeCode: string | null = null): Promise<void> {
    const { credentials } = this.store.getState();
    await this.transitions.run(() => this.endSession({ shouldWipe: true, noticeCode }));
    const api = createApiClient({ baseUrl: this.services.apiUrl, token: credentials?.token });
    await api.call('signOut').catch(() => undefined);
  }

  setForeground(isInForeground: boolean): void {
    this.isInForeground = isInForeground;
    this.store.getState().family?.setForeground(isInForeground);
    if (isInForeground) this.refreshIdentity();
  }

  /** The account may have joined a family, or confirmed its address, on another device. */
  private refreshIdentity(): void {
    const { credentials, api } = this.store.getState();
    if (!credentials) return;
    api.call('getIdentity').then(
      (identity) => {
        const hasLostFamily =
          credentials.identity.familyId !== null && identity.familyId !== credentials.identity.familyId;
        if (this.store.getState().credentials === credentials)
          void this.setIdentity(identity, hasLostFamily ? { noticeCode: 'access_revoked' } : {});
      },
      () => undefined,
    );
  }

  private createApi(credentials: Credentials | null): ApiClient {
    const api: ApiClient = createApiClient({
      baseUrl: this.services.apiUrl,
      token: credentials?.token,
      familyId: credentials?.identity.familyId,
      onError: (error) => void this.handleApiError(api, error),
    });
    return api;
  }

  private handleApiError(api: ApiClient, { code }: ApiError): Promise<void> {
    return this.transitions.run(async () => {
      const { api: currentApi, credentials, family } = this.store.getState();
      if (api !== currentApi || !credentials) return;
      // After a 401 the queue is kept for the same account's next sign-in.
      if (code === 'unauthenticated') return this.endSession({ shouldWipe: false, noticeCode: code });
      if (code !== 'access_revoked') return;
      if (!family || !credentials.identity.accountId)
        return this.endSession({ shouldWipe: true, noticeCode: code });

      await family.wipe();
      const credentialsWithoutFamily = {
        ...credentials,
        identity: { ...credentials.identity, familyId: null, parentId: null },
      };
      await saveCredentials(this.services, credentialsWithoutFamily);
      await this.activate(credentialsWithoutFamily, { noticeCode: code });
      this.refreshIdentity();
    });
  }

  private async endSession({
    shouldWipe,
    noticeCode,
  }: {
    shouldWipe: boolean;
    noticeCode: string | null;
  }): Promise<void> {
    const { family } = this.store.getState();
    if (shouldWipe) await family?.wipe();
    else await family?.suspend();
    await clearCredentials(this.services);
    await this.activate(null, { noticeCode });
  }

  private async activate(credentials: Credentials | null, changes: Partial<SessionState>): Promise<void> {
    const api = this.createApi(credentials);
    const familyId = credentials?.identity.familyId;
    const family = familyId
      ? await FamilySession.open(this.services, api, { ...credentials.identity, familyId })
      : null;
    this.store.setState({ credentials, api, family, isSettingUp: false, ...changes });
    family?.setForeground(this.isInForeground);
  }
}
