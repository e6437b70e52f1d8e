import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import type { ProposalContent } from '../../../domain/custody/proposals';
import { ProposalEffects } from './ProposalEffects';
import { TermsList } from './TermsList';

/** Spells out a form's result in the words that the other parent will read. */
export function DraftPreview({ draft }: { draft: ProposalContent }): ReactElement {
  return (
    <Card aria-live="polite">
      <TermsList proposal={draft} isEmphasized />
      <ProposalEffects proposal={draft} />
    </Card>
  );
}
