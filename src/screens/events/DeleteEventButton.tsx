import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { FamilyEvent } from '../../domain/events/eventTimes';
import { formatCount } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useFamilyScope } from '../../hooks/useFamily';
import { deleteEvent } from '../../store/eventMutations';
import { useFollowingEvents } from './useFollowingEvents';

export function DeleteEventButton({
  event,
  onDeleted,
}: {
  event: FamilyEvent;
  onDeleted(): void;
}): ReactElement {
  const { engine } = useFamilyScope();
  const following = useFollowingEvents(event);
  const [isConfirming, setIsConfirming] = useState(false);
  const remove = useAction(async (alsoDeleted: FamilyEvent[]) => {
    await deleteEvent(engine, event, alsoDeleted);
    onDeleted();
  });

  return (
    <>
      <Button title="Delete event" variant="dangerText" onPress={() => setIsConfirming(true)} />
      <BottomSheet isVisible={isConfirming} title="Delete this event?" onClose={() => setIsConfirming(false)}>
        <AppText color="textSecondary">
          “{event.title}” disappears for the whole family, with its reminders.
          {following.length > 0 && ` It repeats ${formatCount(following.length, 'more time')}.`}
        </AppText>
        <Notice text={remove.errorText} />
        <Button
          title="Delete this event"
          variant="danger"
          isDisabled={remove.isBusy}
          onPress={() => remove.run([])}
        />
        {following.length > 0 && (
          <Button
            title="Delete this and following"
            variant="danger"
            isDisabled={remove.isBusy}
            onPress={() => remove.run(following)}
          />
        )}
        <Button title="Cancel" variant="secondary" onPress={() => setIsConfirming(false)} />
      </BottomSheet>
    </>
  );
}
