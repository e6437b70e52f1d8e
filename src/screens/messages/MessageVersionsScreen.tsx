import { useCallback, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/Skeleton';
import type { Message } from '../../domain/messages/thread';
import { useFamilyScope } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useRequest } from '../../hooks/useRequest';
import type { ScreenProps } from '../../navigation/types';

export function MessageVersionsScreen({ navigation, route }: ScreenProps<'MessageVersions'>): ReactElement {
  const { api } = useFamilyScope();
  const formatter = useFormatter();
  const { messageId } = route.params;

  const loadVersions = useCallback(async () => {
    const versions: Message[] = [];
    let cursor: number | undefined;
    do {
      const page = await api.call('listActivity', {
        query: { recordId: messageId, recordTypes: 'messages', cursor },
      });
      for (const { previous, current } of page.records) {
        if (versions.length === 0) versions.push(current as Message);
        versions.push(previous as Message);
      }
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return versions;
  }, [api, messageId]);
  const { data: versions, errorText, reload } = useRequest(loadVersions);

  return (
    <Screen
      header={
        <ScreenHeader title="Earlier versions" subtitle="You can both see these" onBack={navigation.goBack} />
      }
    >
      {errorText && <ErrorState text={errorText} onRetry={reload} />}
      {!versions && !errorText && <SkeletonRows rowCount={2} />}
      {versions?.map(({ body, sentAt, editedAt }, index) => (
        <Card key={index}>
          <AppText variant="detailStrong" color="textSecondary">
            {index === 0 ? 'Current' : editedAt ? 'Edited' : 'Original'} ·{' '}
            {formatter.formatInstant(editedAt ?? sentAt)}
          </AppText>
          <AppText selectable>{body}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
