import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useFamilyScope, usePeople, useRecords } from '../../hooks/useFamily';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { dismissEventConflict } from '../../store/eventMutations';

/** This parent's edits that a later one replaced: of the event `eventId`, or else of any event. */
export function EventConflicts({ eventId }: { eventId?: string }): ReactElement {
  const navigation = useParentNavigation();
  const { engine } = useFamilyScope();
  const { coParent } = usePeople();
  const conflicts = useRecords('eventConflicts').filter(
    (conflict) => !eventId || conflict.eventId === eventId,
  );

  return (
    <>
      {conflicts.map((conflict) => (
        <Notice
          key={conflict.id}
          tone="warning"
          text={`${coParent.displayName} changed “${conflict.lostText}” after you did, so their version was kept.`}
        >
          <Row gap="sm" isWrapping>
            {!eventId && (
              <Button
                title="See the event"
                variant="card"
                isCompact
                isFlexible
                onPress={() => navigation.navigate('Event', { eventId: conflict.eventId })}
              />
            )}
            <Button
              title="Dismiss"
              variant="card"
              isCompact
              isFlexible
              onPress={() => void dismissEventConflict(engine, conflict)}
            />
          </Row>
        </Notice>
      ))}
    </>
  );
}
