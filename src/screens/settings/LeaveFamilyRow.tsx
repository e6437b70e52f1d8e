import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useFamily, useFamilySession, usePeople } from '../../hooks/useFamily';
import { useSessionController } from '../../hooks/useSession';
import { describeUnsentChanges } from './SignOutButton';

export function LeaveFamilyRow(): ReactElement {
  const session = useSessionController();
  const familySession = useFamilySession();
  const { name } = useFamily();
  const { hasCoParent, coParent } = usePeople();
  const [isConfirming, setIsConfirming] = useState(false);
  const consequence = hasCoParent
    ? `You lose access at once, and so do the children’s devices that you paired. The records stay with ${coParent.displayName}, and only they can invite you back.`
    : 'You are the only parent, so the family is erased with its children, schedule, expenses and photos. This can’t be undone.';

  return (
    <>
      <ListRow
        leading={<IconTile icon="exit" tone="danger" />}
        title="Leave family"
        detail="Keep your account"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={`Leave ${name}?`}
        message={`${isConfirming ? describeUnsentChanges(familySession.countUnsent()) : ''}${consequence}`}
        confirmTitle={hasCoParent ? 'Leave family' : 'Leave and erase family'}
        onConfirm={async () =>
          session.setIdentity(await familySession.scope.api.call('leaveFamily'), {
            noticeCode: 'left_family',
          })
        }
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
