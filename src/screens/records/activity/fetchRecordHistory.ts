import type { ApiClient } from '../../../api/client';
import type { RecordTypeName } from '../../../api/types';
import type { ActivityEntry } from '../../../domain/activity/describeActivity';

/** Every activity entry of one record, latest first. */
export async function fetchRecordHistory(
  api: ApiClient,
  type: RecordTypeName,
  recordId: string,
): Promise<ActivityEntry[]> {
  const entries: ActivityEntry[] = [];
  let cursor: number | undefined;
  do {
    const page = await api.call('listActivity', { query: { recordId, recordTypes: type, cursor } });
    entries.push(...page.records);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return entries;
}
