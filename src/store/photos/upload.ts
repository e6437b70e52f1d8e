import type { ApiClient } from '../../api/client';
import type { Photo } from '../../domain/photos/album';
import type { PhotoService } from '../../services/photos/PhotoService';

const UPLOAD_TIMEOUT_MS = 60_000;

/** Stored as it is, so a change to this shape must still read the entries of earlier versions. */
export interface StoredUpload {
  /** The photo's id, and also the idempotency key: however often it is sent, it is stored once. */
  id: string;
  kind: Photo['kind'];
  caption: string;
  takenAt?: string;
  sequenceNumber: number;
}

export interface Upload extends StoredUpload {
  uri: string;
  status: 'waiting' | 'sending' | 'failed';
  /** 0 to 1. */
  sentFraction: number;
  /** Set when the failure was the server's refusal, not the connection. */
  refusalCode?: string;
}

export const getFileName = (uploadId: string): string => `${uploadId}.jpg`;

export async function sendUpload(
  api: ApiClient,
  service: PhotoService,
  { id, kind, caption, takenAt }: StoredUpload,
  { signal, onProgress }: { signal: AbortSignal; onProgress(sentFraction: number): void },
): Promise<void> {
  const body = new FormData();
  for (const [name, value] of Object.entries({ id, kind, caption, takenAt }))
    if (value) body.append(name, value);
  await service.appendFile(body, 'file', getFileName(id));
  await api.call('uploadPhoto', {
    body,
    idempotencyKey: id,
    transfer: {
      timeout: UPLOAD_TIMEOUT_MS,
      signal,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    },
  });
}
