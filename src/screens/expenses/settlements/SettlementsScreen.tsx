import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { ScreenFrame, useContentStyle } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { sortBy } from '../../../domain/collections';
import { useRecords } from '../../../hooks/useFamily';
import type { ScreenProps } from '../../../navigation/types';
import { SettlementCard } from './SettlementCard';

/** Reached only once a settlement exists, and settlements are never deleted, so it has no empty state. */
export function SettlementsScreen({ navigation }: ScreenProps<'Settlements'>): ReactElement {
  return (
    <ScreenFrame>
      <ScreenHeader
        title="Settlement history"
        subtitle="Who paid, when and how much"
        onBack={navigation.goBack}
      />
      <FlatList
        data={sortBy(useRecords('settlements'), ({ createdAt }) => createdAt, 'desc')}
        renderItem={({ item }) => <SettlementCard settlement={item} />}
        initialNumToRender={5}
        windowSize={5}
        contentContainerStyle={useContentStyle()}
      />
    </ScreenFrame>
  );
}
