import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { TextField } from '../../components/form/TextField';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ParentAvatar } from '../../components/ParentAvatar';
import { ScreenFrame, useContentStyle } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import type { Message } from '../../domain/messages/thread';
import { usePeople } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import type { ScreenProps } from '../../navigation/types';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { spacing } from '../../theme';
import { OlderPageStatus } from './OlderPageStatus';
import { useMessageSearch } from './useMessageSearch';

const MAX_SEARCH_LENGTH = 200;

function SearchResult({ message }: { message: Message }): ReactElement {
  const navigation = useParentNavigation();
  const author = usePeople().getParent(message.authorId);
  const sentText = useFormatter().formatInstant(message.sentAt);
  const heading = [author.label, sentText, message.editedAt && 'edited'].filter(Boolean).join(' · ');
  return (
    <Touchable
      label={`${heading}: ${message.body}`}
      onPress={() => navigation.navigate('MessageDay', { messageId: message.id, sentAt: message.sentAt })}
    >
      <Card>
        <Row gap="sm">
          <ParentAvatar parent={author} size="small" />
          <Row isFlexible>
            <AppText variant="detailStrong" color="textSecondary">
              {heading}
            </AppText>
          </Row>
          {message.attachment && <Icon name="attach" size={18} />}
          <Icon name="chevron-forward" size={18} />
        </Row>
        <AppText>{message.body}</AppText>
      </Card>
    </Touchable>
  );
}

export function MessageSearchScreen({ navigation }: ScreenProps<'MessageSearch'>): ReactElement {
  const [text, setText] = useState('');
  const { results, status, retry, loadMore } = useMessageSearch(text.trim());
  const emptyText = text.trim()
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
        renderItem={({ item }) => <SearchResult message={item} />}
        contentContainerStyle={useContentStyle()}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={() => void loadMore.run()}
        ListEmptyComponent={
          status === 'searching' ? <SkeletonRows /> : <EmptyState icon="search-outline" text={emptyText} />
        }
        ListFooterComponent={<OlderPageStatus loadPage={loadMore} />}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: { padding: spacing.lg, paddingBottom: spacing.xs, gap: spacing.md },
});
