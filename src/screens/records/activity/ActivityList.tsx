import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { EmptyState, ErrorState } from '../../../components/EmptyState';
import { Column } from '../../../components/Layout';
import { OlderRecordsFooter } from '../../../components/OlderRecordsFooter';
import { useContentStyle } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { SkeletonRows } from '../../../components/Skeleton';
import { groupActivity, type ActivityEntry } from '../../../domain/activity/describeActivity';
import { toWallTime } from '../../../domain/familyTime';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { ActivityCard } from './ActivityCard';
import { useActivity } from './useActivity';

interface ActivityListProps {
  /** Comma-separated. */
  recordTypes: string;
  emptyAction?: { title: string; onPress(): void };
}

export function ActivityList({ recordTypes, emptyAction }: ActivityListProps): ReactElement {
  const formatter = useFormatter();
  const activity = useActivity(recordTypes);
  const groups = groupActivity(activity.entries ?? []);
  const getDate = (entry?: ActivityEntry): string | undefined =>
    entry && toWallTime(entry.createdAt, formatter.zone).date;

  function renderGroup([entry, ...repeats]: (typeof groups)[number], index: number): ReactElement {
    const date = getDate(entry);
    return (
      <Column>
        {date && date !== getDate(groups[index - 1]?.[0]) ? (
          <SectionHeader title={formatter.formatRelativeDate(date)} />
        ) : null}
        <ActivityCard entry={entry} repeatCount={repeats.length} />
      </Column>
    );
  }

  function renderEmpty(): ReactElement {
    if (activity.entries)
      return (
        <EmptyState
          icon="time-outline"
          text="No changes here yet. Each one will be listed as it happens."
          action={emptyAction}
        />
      );
    if (activity.status === 'failed')
      return <ErrorState text="The activity needs a connection." onRetry={activity.loadMore} />;
    return <SkeletonRows />;
  }

  return (
    <FlatList
      data={groups}
      keyExtractor={([{ id }]) => String(id)}
      renderItem={({ item, index }) => renderGroup(item, index)}
      ListEmptyComponent={renderEmpty()}
      ListFooterComponent={activity.entries ? <OlderRecordsFooter older={activity} noun="changes" /> : null}
      onEndReached={() => activity.status === 'idle' && activity.loadMore()}
      windowSize={5}
      role="group"
      aria-label="Changes"
      tabIndex={0}
      contentContainerStyle={useContentStyle()}
    />
  );
}
