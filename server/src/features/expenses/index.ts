import { and, eq, isNotNull } from 'drizzle-orm';
import { updateRecords } from '../../sync/records.js';
import type { Feature } from '../feature.js';
import { expenseRoutes } from './expenseRoutes.js';
import { expenseType, REDACTED_ACTION, settlementType } from './recordTypes.js';
import { settlementRoutes } from './settlementRoutes.js';
import { spendingRoute } from './spendingRoute.js';
import { expenses } from './tables.js';

export const expensesFeature: Feature = {
  recordTypes: [expenseType, settlementType],
  routes: [...expenseRoutes, ...settlementRoutes, spendingRoute],
  purgeParent: (write, parentId) =>
    updateRecords(
      write,
      expenseType,
      and(eq(expenses.payerId, parentId), isNotNull(expenses.receiptPhotoId)),
      { receiptPhotoId: null },
      REDACTED_ACTION,
    ),
  purgeChild: (write, childId) =>
    updateRecords(write, expenseType, eq(expenses.childId, childId), { childId: null }, REDACTED_ACTION),
};
