import { sql } from 'drizzle-orm';
import { prepareOnce } from '../db/transaction.js';
import { ALL_PARENTS, type Audience } from './audience.js';
import type { FamilyWrite } from './familyWrite.js';
import type { BaseRow, RecordType } from './recordType.js';
import { changes, type activity } from './tables.js';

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

/** Both lists travel as JSON, so one statement serves any number of rows. */
const getSaveStatement = prepareOnce((db) => {
  const savedActivity = db.$with('saved_activity', {}).as(sql`
    insert into activity (family_id, actor_id, record_type, record_id, action, previous, current, audience, created_at)
    select * from jsonb_to_recordset(${sql.placeholder('activityRows')}) as rows (
      "familyId" uuid, "actorId" uuid, "recordType" text, "recordId" uuid, action text,
      previous jsonb, current jsonb, audience text[], "createdAt" timestamptz)`);
  const changeRows = sql`
    select * from jsonb_to_recordset(${sql.placeholder('changeRows')}) as rows (
      "familyId" uuid, revision bigint, "recordType" text, "recordId" uuid, audience text[])`;
  return db.with(savedActivity).insert(changes).select(changeRows).prepare('save_changes');
});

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
  if (write.changes.length === 0) return;
  await getSaveStatement(write.db).execute({
    changeRows: JSON.stringify(getChangeRows(write)),
    activityRows: JSON.stringify(getActivityRows(write)),
  });
}
