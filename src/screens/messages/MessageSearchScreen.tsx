import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { OlderRecordsFooter } from '../../components/OlderRecordsFooter';
import { ScreenFrame, useContentStyle } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { SearchResult } from './SearchResult';
import { useMessageSearch } from './useMessageSearch';

const MAX_SEARCH_LENGTH = 200;

export function MessageSearchScreen({ navigation }: ScreenProps<'MessageSearch'>): ReactElement {
  const [text, setText] = useState('');
  const search = text.trim();
  const { results, status, retry, older } = useMessageSearch(search);
  const emptyText = search
    ? 'No messages match. Try another word.'
    : 'Search everything that you have written to each other.';

  return (
    <ScreenFrame>
      <ScreenHeader title="Search messages" onBack={navigation.goBack} />
      <View style={styles.controls}>
        <TextField
          label="Words to find"
          icon="search-outline"
          value={text}
          onChangeText={setText}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
        />
        {status === 'partial' && (
          <Notice tone="warning" text="Can’t connect, so only recent messages were searched.">
            <Button title="Try again" variant="card" isCompact onPress={retry} />
          </Notice>
        )}
      </View>
      <FlatList
        data={results}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SearchResult message={item} search={search} />}
        contentContainerStyle={useContentStyle()}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={() => older.status === 'idle' && older.loadMore()}
        ListEmptyComponent={
          status === 'searching' ? <SkeletonRows /> : <EmptyState icon="search-outline" text={emptyText} />
        }
        ListFooterComponent={<OlderRecordsFooter older={older} noun="matches" />}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: { padding: spacing.lg, paddingBottom: spacing.xs, gap: spacing.md },
});
