import { boolean, date, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { childRecordColumns } from '../children/childRecords.js';

export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening'] as const;

export const routineCards = pgTable(
  'routine_cards',
  {
    ...childRecordColumns,
    title: text().notNull(),
    emoji: text().notNull(),
    timeOfDay: text({ enum: TIMES_OF_DAY }).notNull(),
    days: integer().array().notNull(),
    steps: jsonb().$type<{ id: string; text: string }[]>().notNull(),
  },
  (table) => [index().on(table.familyId), index().on(table.childId)],
);

/** Keyed by the step's id, not its index, so reordering the steps moves no tick. */
export const routineCompletions = pgTable(
  'routine_completions',
  {
    ...childRecordColumns,
    cardId: uuid()
      .notNull()
      .references(() => routineCards.id, { onDelete: 'cascade' }),
    stepId: uuid().notNull(),
    date: date().notNull(),
    done: boolean().notNull(),
  },
  (table) => [
    index().on(table.familyId, table.date),
    index().on(table.childId),
    unique('routine_completions_step_date').on(table.cardId, table.stepId, table.date),
  ],
);

export type RoutineCardRow = typeof routineCards.$inferSelect;
