import { date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';
import { recordColumns } from '../../sync/recordColumns.js';
import {
  PATTERN_TYPES,
  PROPOSAL_STATUSES,
  type Anchor,
  type MonthlyWeekends,
  type WeekdayHandoverTimes,
} from './valueSchemas.js';

const proposalColumns = {
  ...recordColumns,
  /** Records that share a `groupId` are one proposal, decided whole. It is the first record's id. */
  groupId: uuid().notNull(),
  childIds: uuid().array().notNull(),
  note: text().notNull(),
  replyBy: date(),
  handoverLocation: text().notNull(),
  status: text({ enum: PROPOSAL_STATUSES }).notNull(),
  proposedBy: uuid().notNull(),
  decidedBy: uuid(),
  decidedAt: instant(),
};

export const patterns = pgTable(
  'patterns',
  {
    ...proposalColumns,
    type: text({ enum: PATTERN_TYPES }).notNull(),
    startDate: date().notNull(),
    sequence: uuid().array().notNull(),
    monthlyWeekends: jsonb().$type<MonthlyWeekends>(),
    handoverTime: text().notNull(),
    weekdayHandoverTimes: jsonb().$type<WeekdayHandoverTimes>().notNull(),
    effectiveFrom: date(),
    firstPatternChildIds: uuid().array().notNull().default([]),
  },
  (table) => [index().on(table.familyId)],
);

export const overrides = pgTable(
  'overrides',
  {
    ...proposalColumns,
    name: text().notNull(),
    from: date().notNull(),
    to: date().notNull(),
    parentId: uuid().notNull(),
    startTime: text(),
    endTime: text(),
  },
  (table) => [index().on(table.familyId)],
);

export const holidayRules = pgTable(
  'holiday_rules',
  {
    ...proposalColumns,
    name: text().notNull(),
    anchor: jsonb().$type<Anchor>().notNull(),
    offsetDays: integer().notNull(),
    nightCount: integer().notNull(),
    evenYearParentId: uuid().notNull(),
    oddYearParentId: uuid().notNull(),
    startTime: text(),
    endTime: text(),
    startDate: date().notNull(),
    effectiveFrom: date(),
    endsRuleId: uuid(),
  },
  (table) => [index().on(table.familyId)],
);

export type PatternRow = typeof patterns.$inferSelect;
export type OverrideRow = typeof overrides.$inferSelect;
export type HolidayRuleRow = typeof holidayRules.$inferSelect;
