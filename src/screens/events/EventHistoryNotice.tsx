import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { RequestState } from '../../hooks/useRequest';

export function EventHistoryNotice({ history }: { history: RequestState<boolean> }): ReactElement {
  return (
    <Notice
      tone="warning"
      text={history.errorText && `Older events couldn’t be loaded. ${history.errorText}`}
    >
      <Button title="Try again" variant="card" isCompact onPress={history.reload} />
    </Notice>
  );
}
