import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { ParentAvatar } from '../../../components/ParentAvatar';
import type { HolidayRule } from '../../../domain/custody/types';
import { usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { useProposalText } from '../../../hooks/useProposalText';

/** A holiday's next three years. */
export function HolidayOccurrences({ rule, title }: { rule: HolidayRule; title?: string }): ReactElement {
  const people = usePeople();
  const formatter = useFormatter();
  return (
    <Column gap="sm">
      {title ? <AppText variant="rowTitle">{title}</AppText> : null}
      {useProposalText()
        .listOccurrences(rule)
        .map((occurrence) => (
          <Row key={occurrence.from}>
            <ParentAvatar parent={people.getParent(occurrence.parentId)} size="medium" />
            <Column gap="none" isFlexible>
              <AppText variant="label">
                {formatter.formatDateRange(occurrence)} with{' '}
                {people.getParent(occurrence.parentId).objectLabel}
              </AppText>
              <AppText variant="detail" color="textSecondary">
                {occurrence.stayText}
              </AppText>
            </Column>
          </Row>
        ))}
    </Column>
  );
}
