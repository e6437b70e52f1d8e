import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import type { ProposalContent } from '../../../domain/custody/proposals';
import { useProposalText } from '../../../hooks/useProposalText';
import { ProposalEffects } from './ProposalEffects';

/** Spells out a form's result in the words that the other parent will read. */
export function DraftPreview({ draft }: { draft: ProposalContent }): ReactElement {
  return (
    <Card aria-live="polite">
      <Column gap="xs">
        {useProposalText()
          .listTerms(draft)
          .map((term, index) => (
            <AppText key={index} variant="label">
              {term}
            </AppText>
          ))}
      </Column>
      <ProposalEffects proposal={draft} />
    </Card>
  );
}
