import type { ReactElement } from 'react';
import type { OlderRecords } from '../hooks/useOlderRecords';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Layout';

/** The end of a list that `useOlderRecords` extends. `noun` is in plural: "photos". */
export function OlderRecordsFooter({
  older,
  noun,
}: {
  older: OlderRecords;
  noun: string;
}): ReactElement | null {
  if (older.status === 'complete') return null;
  const hasFailed = older.status === 'failed';
  return (
    <Column gap="none">
      {hasFailed && (
        <AppText variant="detail" color="textSecondary" isCentered>
          {`Any older ${noun} need a connection.`}
        </AppText>
      )}
      <Button
        title={hasFailed ? 'Try again' : `Show older ${noun}`}
        variant="text"
        isBusy={older.status === 'loading'}
        onPress={older.loadMore}
      />
    </Column>
  );
}
