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
import { fetchRecordHistory } from '../records/activity/fetchRecordHistory';

export function MessageVersionsScreen({ navigation, route }: ScreenProps<'MessageVersions'>): ReactElement {
  const { api } = useFamilyScope();
  const formatter = useFormatter();
  const { messageId } = route.params;

  const loadVersions = useCallback(async () => {
    const edits = await fetchRecordHistory(api, 'messages', messageId);
    return [edits[0]?.current, ...edits.map(({ previous }) => previous)].filter(Boolean) as Message[];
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
