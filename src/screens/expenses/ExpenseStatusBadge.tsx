import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import type { ExpenseStatus } from '../../domain/expenses/types';
import { capitalize } from '../../domain/text';
import type { ToneName } from '../../theme';

const tones: Record<ExpenseStatus, ToneName> = {
  pending: 'warning',
  accepted: 'success',
  disputed: 'danger',
  settled: 'info',
  withdrawn: 'neutral',
};

export function ExpenseStatusBadge({ status }: { status: ExpenseStatus }): ReactElement {
  return <Badge text={capitalize(status)} tone={tones[status]} />;
}
