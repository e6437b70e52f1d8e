import { listBalances, type Balance } from '../domain/expenses/balances';
import type { SyncState } from '../sync/syncState';
import { selectConfirmedRecords } from './selectors';

export function selectBalances(state: SyncState): Balance[] {
  return listBalances(selectConfirmedRecords(state, 'expenses'));
}
