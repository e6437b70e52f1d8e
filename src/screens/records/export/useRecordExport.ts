import { useState } from 'react';
import type { RequestBody } from '../../../api/types';
import { useAction, type Action } from '../../../hooks/useAction';
import { useFamilyScope } from '../../../hooks/useFamily';

export const EXPORT_TIMEOUT_MS = 120_000;

export type ExportRequest = NonNullable<RequestBody<'createExport'>>;

export interface ExportedRecord {
  request: ExportRequest;
  /** Valid UTF-8 without a byte order mark, so writing it to a file gives the bytes that the server hashed. */
  html: string;
}

interface RecordExport extends Action<[ExportRequest]> {
  record: ExportedRecord | undefined;
  /** The downloaded part of the file. It is 0 while the server renders, and throughout on Android, which reports none for text. */
  fraction: number;
  reset(): void;
}

export function useRecordExport(): RecordExport {
  const { api } = useFamilyScope();
  const [record, setRecord] = useState<ExportedRecord>();
  const [fraction, setFraction] = useState(0);

  const action = useAction(async (request: ExportRequest) => {
    setFraction(0);
    const html = await api.call('createExport', {
      body: request,
      transfer: {
        timeout: EXPORT_TIMEOUT_MS,
        responseType: 'text',
        onDownloadProgress: ({ progress = 0 }) => setFraction(progress),
      },
    });
    setRecord({ request, html });
  });

  return { ...action, record, fraction, reset: () => setRecord(undefined) };
}
