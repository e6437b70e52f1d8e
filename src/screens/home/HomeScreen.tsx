import type { ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { usePeople } from '../../hooks/useFamily';
import { NoScheduleCard } from '../custody/NoScheduleCard';
import { OpenProposals } from '../custody/proposal/OpenProposals';
import { DeletedChildren } from '../family/DeletedChildren';
import { InviteRow } from '../family/InviteRow';
import { HomeHeader } from './HomeHeader';

export function HomeScreen(): ReactElement {
  const { hasCoParent } = usePeople();
  return (
    <Screen header={<HomeHeader />} isHeaderScrolling>
      <DeletedChildren isByCoParentOnly />
      <NoScheduleCard />
      <OpenProposals />
      {!hasCoParent && (
        <RowGroup>
          <InviteRow />
        </RowGroup>
      )}
    </Screen>
  );
}
