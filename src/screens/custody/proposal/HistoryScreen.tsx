import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenFrame, useContentStyle } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { listProposals } from '../../../domain/custody/proposals';
import { usePeople, useSchedule } from '../../../hooks/useFamily';
import type { ScreenProps } from '../../../navigation/types';
import { NoChildrenState } from '../../family/NoChildrenState';
import { ProposalCard } from './ProposalCard';

export function HistoryScreen({ navigation }: ScreenProps<'ScheduleHistory'>): ReactElement {
  const hasChildren = usePeople().children.length > 0;
  return (
    <ScreenFrame>
      <ScreenHeader
        title="Schedule history"
        subtitle="Every proposal and its answer"
        onBack={navigation.goBack}
      />
      <FlatList
        data={listProposals(useSchedule())}
        renderItem={({ item }) => <ProposalCard proposal={item} />}
        initialNumToRender={5}
        maxToRenderPerBatch={3}
        windowSize={3}
        contentContainerStyle={useContentStyle()}
        ListEmptyComponent={
          hasChildren ? (
            <EmptyState
              icon="time-outline"
              text="No proposals yet — set the first pattern"
              action={{ title: 'Choose a pattern', onPress: () => navigation.navigate('SetPattern') }}
            />
          ) : (
            <NoChildrenState />
          )
        }
      />
    </ScreenFrame>
  );
}
