import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { RequestState } from '../../hooks/useRequest';

/** Explains why a file for past dates can't be made while their events could not be loaded. */
export function OlderEventsNotice({ history }: { history: RequestState<boolean> }): ReactElement | null {
  if (history.data || !history.errorText) return null;
  return (
    <Notice tone="info" text="Events from that long ago need a connection.">
      <Button title="Try again" variant="card" isCompact onPress={history.reload} />
    </Notice>
  );
}
