import type { AreaRoutes } from '../../navigation/types';

export type ExpenseParams = Record<never, undefined>;

export const expenseRoutes: AreaRoutes = {};
