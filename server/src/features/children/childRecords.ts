// What the records that belong to one child have in common: packing items, routines and moods.
import { subDays } from 'date-fns';
import { gte, type SQL } from 'drizzle-orm';
import { uuid, type PgColumn } from 'drizzle-orm/pg-core';
import { createFieldError } from '../../http/errors.js';
import { ALL_PARENTS, type Audience } from '../../sync/audience.js';
import type { FamilyWrite } from '../../sync/familyWrite.js';
import { recordColumns } from '../../sync/recordColumns.js';
import { getFamilyDate } from '../../time/familyTime.js';
import { children } from './tables.js';

export const childRecordColumns = {
  ...recordColumns,
  childId: uuid()
    .notNull()
    .references(() => children.id, { onDelete: 'cascade' }),
};

/** The parents and that child, and never a sibling. */
export function getChildRecordAudience({ childId }: { childId: string }): Audience {
  return [ALL_PARENTS, childId];
}

/** A snapshot filter for the rows dated from `dayCount` days ago (UTC) onwards. */
export function createRecentDateFilter(dateColumn: PgColumn, dayCount: number): (now: Date) => SQL {
  return (now) => gte(dateColumn, getFamilyDate(subDays(now, dayCount), 'UTC'));
}

export function assertDateNotInFuture({ now, family }: FamilyWrite, date: string): void {
  const today = getFamilyDate(now, family.timezone);
  if (date > today) throw createFieldError('date', 'date_in_future', `must be ${today} or earlier`);
}
