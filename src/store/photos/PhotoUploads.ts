import { createStore } from 'zustand/vanilla';
import { ApiError, getErrorCode } from '../../api/ApiError';
import { sortBy } from '../../domain/collections';
import { coalesceCalls } from '../../sync/scheduling';
import type { FamilyModule, FamilyScope } from '../FamilySession';
import { getFileName, sendUpload, type StoredUpload, type Upload } from './upload';

/** A new version must migrate the stored entries, which are the only copy. */
const FORMAT_VERSION = 1;
const KEY_PREFIX = 'upload:';

/** The photos and receipts that the server does not have yet. They are sent one at a time and block no edit. */
export class PhotoUploads implements FamilyModule {
  readonly store = createStore<{ uploads: Upload[] }>(() => ({ uploads: [] }));
  private readonly cancellation = new AbortController();
  private readonly sendAll = coalesceCalls(() => this.sendWaitingUploads());
  private readonly unsubscribe: () => void;
  private nextSequenceNumber = 0;

  constructor(private readonly scope: FamilyScope) {
    this.unsubscribe = scope.engine.store.subscribe((state, previous) => {
      const hasServerAnswered = state.isOnline && (state.cursor !== previous.cursor || !previous.isOnline);
      if (hasServerAnswered) this.reviewFailedUploads();
    });
  }

  private get uploads(): Upload[] {
    return this.store.getState().uploads;
  }

  /** Whatever an earlier run left unsent counts as failed. */
  async start(): Promise<void> {
    const entries = await this.scope.storage.getAll(KEY_PREFIX);
    const storedUploads = entries.map(([, text]): StoredUpload => JSON.parse(text));
    for (const stored of sortBy(storedUploads, ({ sequenceNumber }) => sequenceNumber)) {
      this.nextSequenceNumber = stored.sequenceNumber + 1;
      await this.show(stored, 'failed');
    }
  }

  /** Resolves once the file at `uri` and its entry are persisted. It is sent in the background. */
  async add(uri: string, fields: Omit<StoredUpload, 'sequenceNumber'>): Promise<void> {
    if (this.uploads.some(({ id }) => id === fields.id)) return;
    const stored = { ...fields, sequenceNumber: this.nextSequenceNumber++ };
    await this.scope.services.photos.saveFile(getFileName(stored.id), uri);
    await this.scope.storage.set([
      [KEY_PREFIX + stored.id, JSON.stringify({ ...stored, formatVersion: FORMAT_VERSION })],
    ]);
    await this.show(stored, 'waiting');
    void this.sendAll();
  }

  retry(id: string): void {
    this.update(id, { status: 'waiting', sentFraction: 0, refusalCode: undefined });
    void this.sendAll();
  }

  async remove(id: string): Promise<void> {
    this.store.setState({ uploads: this.uploads.filter((upload) => upload.id !== id) });
    await this.scope.storage.remove([KEY_PREFIX + id]);
    await this.scope.services.photos.removeFile(getFileName(id));
  }

  countUnsent(): number {
    return this.uploads.length;
  }

  stop(): void {
    this.unsubscribe();
    this.cancellation.abort();
  }

  async wipe(): Promise<void> {
    const { photos } = this.scope.services;
    await Promise.all([
      ...this.uploads.map(({ id }) => photos.removeFile(getFileName(id))),
      photos.clearCaches(),
    ]);
  }

  private async show(stored: StoredUpload, status: Upload['status']): Promise<void> {
    const uri = await this.scope.services.photos.getFileUri(getFileName(stored.id));
    this.store.setState({ uploads: [...this.uploads, { ...stored, uri, status, sentFraction: 0 }] });
  }

  private update(id: string, fields: Partial<Upload>): void {
    this.store.setState({
      uploads: this.uploads.map((upload) => (upload.id === id ? { ...upload, ...fields } : upload)),
    });
  }

  /** Drops an upload whose response was lost, and resends a receipt, which has to follow its expense unprompted. */
  private reviewFailedUploads(): void {
    const { confirmed } = this.scope.engine.store.getState();
    for (const { id, kind, refusalCode } of this.uploads.filter(({ status }) => status === 'failed')) {
      if (confirmed.photos?.[id]) void this.remove(id);
      else if (kind === 'receipt' && !refusalCode) this.retry(id);
    }
  }

  private async sendWaitingUploads(): Promise<void> {
    while (!this.cancellation.signal.aborted) {
      const upload = this.uploads.find(({ status }) => status === 'waiting');
      if (!upload) return;
      await this.send(upload);
    }
  }

  private async send(upload: Upload): Promise<void> {
    const { api, services, engine } = this.scope;
    const { signal } = this.cancellation;
    this.update(upload.id, { status: 'sending' });
    try {
      const onProgress = (sentFraction: number): void => this.update(upload.id, { sentFraction });
      await sendUpload(api, services.photos, upload, { signal, onProgress });
    } catch (error) {
      // not_found answers a repeat of an upload that was stored and has since been deleted.
      if (getErrorCode(error) !== 'not_found') {
        const refusalCode = error instanceof ApiError && error.isRefusal ? error.code : undefined;
        return this.update(upload.id, { status: 'failed', refusalCode });
      }
    }
    await engine.pull();
    // After stop the entry can no longer be removed, so its file has to stay as well.
    if (!signal.aborted) await this.remove(upload.id);
  }
}
