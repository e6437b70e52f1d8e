import type { ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import type { ProposalStatus } from '../../../domain/custody/proposals';
import { capitalize } from '../../../domain/text';

const tones = {
  proposed: 'warning',
  accepted: 'success',
  declined: 'neutral',
  withdrawn: 'neutral',
  expired: 'neutral',
} as const;

export function StatusBadge({ status }: { status: ProposalStatus }): ReactElement {
  return <Badge text={capitalize(status)} tone={tones[status]} />;
}
