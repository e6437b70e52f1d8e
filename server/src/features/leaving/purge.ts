import { addDays } from 'date-fns';
import { and, eq, lte } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { Job } from '../../jobs/job.js';
import { runFamilyWrite, type FamilyWrite } from '../../sync/familyWrite.js';
import { deleteRecords, updateRecord } from '../../sync/records.js';
import { activity, idempotencyKeys } from '../../sync/tables.js';
import { accounts } from '../accounts/tables.js';
import { deleteActivity } from '../activity/deleteActivity.js';
import { childType, RESTORE_PERIOD_DAYS } from '../children/recordType.js';
import { children } from '../children/tables.js';
import type { Feature } from '../feature.js';
import { parentType } from '../parents/recordType.js';
import { parents, type ParentRow } from '../parents/tables.js';
import { deletionRequests } from './tables.js';

const FORMER_PARENT_NAME = 'Former co-parent';

/** Removes everything personal about the parent. The row stays, because the schedule and expenses refer to it. */
export async function anonymizeParent(
  write: FamilyWrite,
  features: Feature[],
  parent: ParentRow,
  fields: Partial<ParentRow> & { displayName: string },
): Promise<void> {
  for (const feature of features) await feature.purgeParent?.(write, parent.id);
  await write.db
    .delete(idempotencyKeys)
    .where(and(eq(idempotencyKeys.familyId, write.family.id), eq(idempotencyKeys.actorId, parent.id)));
  const defaultSettings = {
    timezone: write.family.timezone,
    pushEnabled: true,
    emailEnabled: true,
    mutedTopics: [],
  };
  await updateRecord(write, parentType, parent, {
    ...defaultSettings,
    accountId: null,
    purgeAt: null,
    nameForChildren: fields.displayName,
    ...fields,
  });
}

async function purgeAccounts(context: AppContext, features: Feature[]): Promise<void> {
  const { db, clock } = context;
  const now = clock.now().toISOString();
  const requests = await db
    .select()
    .from(deletionRequests)
    .where(and(eq(deletionRequests.status, 'received'), lte(deletionRequests.purgeAt, now)));

  // Each step can be repeated, so a job that fails halfway finishes on its retry.
  for (const { id, accountId } of requests) {
    if (accountId) {
      for (const parent of await db.select().from(parents).where(eq(parents.accountId, accountId))) {
        await runFamilyWrite(context, { familyId: parent.familyId, actorId: null }, (write) =>
          anonymizeParent(write, features, parent, { displayName: FORMER_PARENT_NAME }),
        );
      }
      await db.delete(accounts).where(eq(accounts.id, accountId));
    }
    await db
      .update(deletionRequests)
      .set({ status: 'done', updatedAt: now })
      .where(eq(deletionRequests.id, id));
  }
}

async function purgeChildren(context: AppContext, features: Feature[]): Promise<void> {
  const isDue = lte(children.archivedAt, addDays(context.clock.now(), -RESTORE_PERIOD_DAYS).toISOString());
  for (const { id, familyId } of await context.db.select().from(children).where(isDue)) {
    await runFamilyWrite(context, { familyId, actorId: null }, async (write) => {
      for (const feature of features) await feature.purgeChild?.(write, id);
      await deleteRecords(write, childType, eq(children.id, id), 'purged');
      await deleteActivity(write, eq(activity.recordId, id));
    });
  }
}

/** It finds what is due by itself, so no purge depends on a queued job having survived. */
export function definePurgeJob(features: Feature[]): Job<unknown> {
  return {
    name: 'purge_deleted_data',
    cron: '7 * * * *',
    async run(context) {
      await purgeAccounts(context, features);
      await purgeChildren(context, features);
    },
  };
}
