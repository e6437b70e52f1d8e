import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import type { ProposalContent } from '../../../domain/custody/proposals';
import { useProposalText } from '../../../hooks/useProposalText';

/** A proposal's terms, with a paragraph for each of its records. */
export function TermsList({
  proposal,
  isEmphasized,
}: {
  proposal: ProposalContent;
  isEmphasized?: boolean;
}): ReactElement {
  const proposalText = useProposalText();
  return (
    <Column gap="sm">
      {proposalText.listTerms(proposal).map(({ heading, lines }, index) => (
        <Column key={index} gap="none">
          {heading ? <AppText variant={isEmphasized ? 'label' : 'detailStrong'}>{heading}</AppText> : null}
          {lines.map((line) => (
            <AppText
              key={line}
              variant={isEmphasized && !heading ? 'label' : 'detail'}
              color={isEmphasized ? 'text' : 'textSecondary'}
            >
              {line}
            </AppText>
          ))}
        </Column>
      ))}
    </Column>
  );
}
