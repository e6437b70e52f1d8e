import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { getErrorText } from '../domain/wording/errorText';
import { useFamilyScope, useSyncState } from '../hooks/useFamily';
import { selectHasFamily } from '../store/selectors';
import type { Mutation } from '../sync/mutation';
import { createThemedStyles, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Notice } from './Notice';

const DISCARD_AFTER_ERROR_COUNT = 3;

/** It stays above every screen, so with large text it scrolls and leaves half of the window free. */
function NoticeArea({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height / 2;
  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={{ maxHeight }}
      contentContainerStyle={styles.notice}
    >
      {children}
    </ScrollView>
  );
}

function RefusalNotice({ refusal }: { refusal: Mutation }): ReactElement {
  const styles = useStyles();
  const { mutations } = useFamilyScope().engine;
  return (
    <NoticeArea>
      <Notice text={`${refusal.description} couldn’t be saved. ${getErrorText(refusal.refusalCode ?? '')}`}>
        {refusal.typedText ? (
          <ScrollView nestedScrollEnabled style={styles.typedText}>
            <AppText variant="subhead" selectable>
              {refusal.typedText}
            </AppText>
          </ScrollView>
        ) : null}
        <Button
          title="Dismiss"
          variant="card"
          isCompact
          onPress={() => void mutations.dismissRefusal(refusal.id)}
        />
      </Notice>
    </NoticeArea>
  );
}

function StuckNotice({ mutation }: { mutation: Mutation }): ReactElement {
  const { mutations } = useFamilyScope().engine;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <NoticeArea>
      <Notice
        tone="warning"
        text={`${mutation.description} isn’t getting through, and later changes are waiting behind it. We’ll keep trying.`}
      >
        <Button title="Discard it" variant="card" isCompact onPress={() => setIsConfirming(true)} />
      </Notice>
      <ConfirmSheet
        isVisible={isConfirming}
        title="Discard this change?"
        message="It won’t be saved, and your other changes can then sync."
        confirmTitle="Discard"
        onConfirm={() => mutations.discard(mutation.id)}
        onClose={() => setIsConfirming(false)}
      />
    </NoticeArea>
  );
}

/** The offline banner, the oldest refused edit, and an edit that the server keeps failing on. */
export function SyncNotices(): ReactElement {
  const styles = useStyles();
  const isOnline = useSyncState((state) => state.isOnline);
  const hasCache = useSyncState(selectHasFamily);
  const refusal = useSyncState((state) => state.refusals[0]);
  const stuckMutation = useSyncState((state) =>
    state.queue.find(
      ({ revision, serverErrorCount = 0 }) =>
        revision === undefined && serverErrorCount >= DISCARD_AFTER_ERROR_COUNT,
    ),
  );
  return (
    <>
      {!isOnline && hasCache && (
        <Row aria-live="polite" gap="sm" style={styles.banner}>
          <Icon name="cloud-offline-outline" size={14} color="warning" />
          <AppText variant="captionStrong" color="warning">
            Offline. Showing what’s saved on this phone.
          </AppText>
        </Row>
      )}
      {refusal ? (
        <RefusalNotice refusal={refusal} />
      ) : (
        stuckMutation && <StuckNotice mutation={stuckMutation} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.tones.warning.surface,
  },
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  typedText: { maxHeight: 96 },
}));
