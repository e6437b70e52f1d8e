import { useState } from 'react';
import { getErrorCode } from '../../../api/ApiError';
import type { Balance } from '../../../domain/expenses/balances';
import { useAction, type Action } from '../../../hooks/useAction';
import { useFamilyScope } from '../../../hooks/useFamily';
import { selectBalances } from '../../../store/expenseSelectors';

/**
 * Holds the balances that the parent is reviewing. They do not follow the store, so nothing joins them unseen:
 * when the server reports a change, they are replaced and the parent confirms again.
 */
export function useSettlement(onSettled: () => void): { balances: Balance[]; settle: Action<[]> } {
  const { api, engine, services } = useFamilyScope();
  const createReview = (): { balances: Balance[]; idempotencyKey: string } => ({
    balances: selectBalances(engine.store.getState()),
    idempotencyKey: services.createId(),
  });
  const [{ balances, idempotencyKey }, setReview] = useState(createReview);

  const settle = useAction(async () => {
    const expenseIds = balances.flatMap(({ expenses }) => expenses.map(({ id }) => id));
    try {
      await api.call('settleExpenses', { body: { expenseIds }, idempotencyKey });
    } catch (error) {
      if (getErrorCode(error) === 'balance_changed') {
        await engine.pull();
        setReview(createReview());
      }
      throw error;
    }
    await engine.pull();
    onSettled();
  });

  return { balances, settle };
}
