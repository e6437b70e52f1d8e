import { useRef, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type FlatList } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { ParentAvatar } from '../../components/ParentAvatar';
import { Screen, ScreenFrame } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useFamilySession, usePeople, useRecords } from '../../hooks/useFamily';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { spacing, useIsLargeText } from '../../theme';
import { Composer } from './Composer';
import { MessageList, type ThreadItem } from './MessageList';

export function MessagesScreen(): ReactElement {
  const navigation = useParentNavigation();
  const { coParent, hasCoParent } = usePeople();
  const hasMessages = useRecords('messages').length > 0;
  const hasOutgoing = useStore(
    useFamilySession().modules.messageOutbox.store,
    (state) => state.outgoing.length > 0,
  );
  const bottomInset = useBottomInset();
  const isLargeText = useIsLargeText();
  const listRef = useRef<FlatList<ThreadItem>>(null);
  const inviteAction = { title: 'Invite co-parent', onPress: () => navigation.navigate('Invite') };

  if (!hasCoParent && !hasMessages && !hasOutgoing) {
    return (
      <Screen header={<ScreenHeader title="Messages" />}>
        <EmptyState
          icon="chatbubbles-outline"
          text="Once your co-parent joins, you can message each other here."
          action={inviteAction}
        />
      </Screen>
    );
  }

  return (
    <ScreenFrame>
      <ScreenHeader
        title={coParent.displayName}
        subtitle={isLargeText ? undefined : 'Messages can’t be deleted'}
        leading={<ParentAvatar parent={coParent} />}
        actions={
          <IconButton
            icon="search"
            label="Search messages"
            onPress={() => navigation.navigate('MessageSearch')}
          />
        }
      />
      {/* The keyboard covers the tab bar, so the room left for that bar counts towards its height. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.thread}>
        <MessageList ref={listRef} />
        <View style={{ marginBottom: bottomInset }}>
          {hasCoParent ? (
            <Composer onSent={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })} />
          ) : (
            <View style={styles.notice}>
              <Notice tone="info" text="Your co-parent has left, so new messages can’t be sent.">
                <Button {...inviteAction} variant="card" isCompact />
              </Notice>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ thread: { flex: 1 }, notice: { padding: spacing.lg } });
