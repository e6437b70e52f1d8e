import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';
import { sessions } from '../accounts/tables.js';
import { childRecordColumns } from '../children/childRecords.js';

const { familyId, childId } = childRecordColumns;

export const pairingCodes = pgTable(
  'pairing_codes',
  {
    codeHash: text().primaryKey(),
    familyId,
    childId,
    createdBy: uuid().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.familyId), index().on(table.childId)],
);

/** One row for each child session that has not been revoked. */
export const childDevices = pgTable(
  'child_devices',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    familyId,
    childId,
    pairedBy: uuid().notNull(),
  },
  (table) => [index().on(table.familyId), index().on(table.childId)],
);
