import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { findPattern } from '../../domain/custody/resolveNight';
import type { Pattern } from '../../domain/custody/types';
import { toWallTime } from '../../domain/familyTime';
import { useOpenProposals } from '../../hooks/useCustody';
import { useFamily, usePeople, useRecords, useSchedule } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { UnnamedCoParentNotice } from './UnnamedCoParentNotice';

const FAR_FUTURE = '2199-12-31';

function NewPatternNotice(): ReactElement | null {
  const navigation = useParentNavigation();
  const { parentIds } = useFamily();
  const { childIds } = usePeople();
  const schedule = useSchedule();
  const hasProposedPattern = useOpenProposals().some(({ kind }) => kind === 'patterns');
  const namesFormerParent = (pattern?: Pattern): boolean =>
    pattern !== undefined &&
    [...pattern.sequence, pattern.monthlyWeekends?.parentId].some((id) => id && !parentIds.includes(id));
  if (
    hasProposedPattern ||
    !childIds.some((childId) => namesFormerParent(findPattern(schedule, childId, FAR_FUTURE)))
  )
    return null;
  return (
    <Notice
      tone="warning"
      text="The pattern still gives nights to a parent who has left. Agree a new one together."
    >
      <Button
        title="Set a new pattern"
        variant="card"
        isCompact
        onPress={() => navigation.navigate('SetPattern')}
      />
    </Notice>
  );
}

/** The purge also erases the name that the children read. */
function DepartureNotice(): ReactElement {
  const { coParent, isCoParentUnnamed } = usePeople();
  if (isCoParentUnnamed) return <UnnamedCoParentNotice />;
  return (
    <Notice tone="info" text={`${coParent.displayName} has left the family. Your records are still here.`} />
  );
}

/** What the remaining parent needs to know after the other has left or asked for deletion. */
export function FormerParentNotices(): ReactElement {
  const navigation = useParentNavigation();
  const { coParent } = usePeople();
  const formatter = useFormatter();
  const leavers = useRecords('parents').flatMap(({ id, displayName, purgeAt }) =>
    purgeAt ? [{ id, displayName, purgeAt }] : [],
  );
  return (
    <>
      {leavers.map(({ id, displayName, purgeAt }) => (
        <Notice
          key={id}
          tone="warning"
          text={`${displayName} has asked for their data to be deleted. Their messages, photos and receipts will be removed on ${formatter.formatDate(toWallTime(purgeAt, formatter.zone).date)}.`}
        >
          <Button
            title="Save a copy first"
            variant="card"
            isCompact
            onPress={() => navigation.navigate('RecordExport')}
          />
        </Notice>
      ))}
      {coParent.status === 'left' && !coParent.purgeAt && <DepartureNotice />}
      <NewPatternNotice />
    </>
  );
}
