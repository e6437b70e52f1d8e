import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { SkeletonRows } from '../../components/Skeleton';
import { describeInstant } from '../../domain/wording/instantText';
import { useAction } from '../../hooks/useAction';
import { useFamily, useFamilyScope, usePeople } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useRequest } from '../../hooks/useRequest';
import { createThemedStyles, radii, spacing } from '../../theme';

function InviteCode(): ReactElement {
  const styles = useStyles();
  const { api, services } = useFamilyScope();
  const family = useFamily();
  const formatter = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const loadInvite = useCallback(
    async () => (await api.call('listInvites')).records[0] ?? api.call('createInvite'),
    [api],
  );
  const { data: invite, errorText, reload } = useRequest(loadInvite);
  const share = useAction((code: string) =>
    services.shareText(
      `Join ${family.name} on Twinporch. Create an account, choose “Join with an invite code” and enter ${code}.`,
    ),
  );

  if (errorText) return <ErrorState text={errorText} onRetry={reload} />;
  if (!invite) return <SkeletonRows rowCount={2} />;
  return (
    <Card>
      <AppText color="textSecondary" isCentered>
        Your co-parent creates their own account, then enters this code.
      </AppText>
      <View
        accessible
        role="img"
        aria-label={`Invite code ${[...invite.code].join(' ')}`}
        style={styles.code}
      >
        {[...invite.code].map((character, index) => (
          <View key={index} style={styles.character}>
            <AppText variant="title" color="primary" maxFontSizeMultiplier={1.3}>
              {character}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="detail" color="textSecondary" isCentered>
        It works once, for 48 hours.{'\n'}Expires at {describeInstant(invite.expiresAt, formatter)}.
      </AppText>
      <Notice text={share.errorText} />
      <Button title="Share code" icon="share-outline" onPress={() => share.run(invite.code)} />
      <Button title="Get a new code" variant="text" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Get a new code?"
        message={`${invite.code} will stop working.`}
        confirmTitle="Replace code"
        isDestructive={false}
        onConfirm={() => api.call('createInvite').then(reload)}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

export function InviteCard(): ReactElement {
  const { hasCoParent, coParent } = usePeople();
  return hasCoParent ? (
    <EmptyState icon="checkmark" text={`${coParent.displayName} has joined. You now share one calendar.`} />
  ) : (
    <InviteCode />
  );
}

const useStyles = createThemedStyles((colors) => ({
  code: { flexDirection: 'row', gap: spacing.sm },
  character: {
    flex: 1,
    height: 60,
    borderRadius: radii.control,
    backgroundColor: colors.selected,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
