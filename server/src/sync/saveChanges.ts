import { ALL_PARENTS, type Audience } from './audience.js';
import type { FamilyWrite } from './familyWrite.js';
import type { BaseRow, RecordType } from './recordType.js';
import { activity, changes } from './tables.js';

export interface Change {
  type: RecordType;
  recordId: string;
  /** `created`, `updated`, `deleted`, or the past tense of a command, such as `accepted`. */
  action: string;
  previous: BaseRow | null;
  current: BaseRow | null;
  /** Everyone who could read the record before or after the change. */
  audience: Audience;
}

// PostgreSQL accepts 65,535 parameters per statement.
const INSERT_BATCH_SIZE = 2000;

function splitIntoBatches<TRow>(rows: TRow[]): TRow[][] {
  const batchCount = Math.ceil(rows.length / INSERT_BATCH_SIZE);
  return Array.from({ length: batchCount }, (_, index) =>
    rows.slice(index * INSERT_BATCH_SIZE, (index + 1) * INSERT_BATCH_SIZE),
  );
}

function getChangeRows({ family, changes: changeList }: FamilyWrite): (typeof changes.$inferInsert)[] {
  const rowsByRecord = new Map<string, typeof changes.$inferInsert>();
  for (const { type, recordId, audience } of changeList) {
    const key = `${type.name}:${recordId}`;
    rowsByRecord.set(key, {
      familyId: family.id,
      revision: family.revision,
      recordType: type.name,
      recordId,
      audience: [...new Set([...(rowsByRecord.get(key)?.audience ?? []), ...audience])],
    });
  }
  return [...rowsByRecord.values()];
}

function getActivityRows(write: FamilyWrite): (typeof activity.$inferInsert)[] {
  return write.changes
    .filter(({ type, action }) => type.isActivity?.(action))
    .map(({ type, recordId, action, previous, current, audience }) => ({
      familyId: write.family.id,
      actorId: write.actorId,
      recordType: type.name,
      recordId,
      action,
      previous: previous && type.schema.parse(previous),
      current: current && type.schema.parse(current),
      // Named parents only: children and a parent who joins later read no history.
      audience: audience.includes(ALL_PARENTS) ? write.family.parentIds : audience,
      createdAt: write.now,
    }));
}

export async function saveChanges(write: FamilyWrite): Promise<void> {
  for (const rows of splitIntoBatches(getChangeRows(write))) await write.db.insert(changes).values(rows);
  for (const rows of splitIntoBatches(getActivityRows(write))) await write.db.insert(activity).values(rows);
}
