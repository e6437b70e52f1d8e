import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { formatCount } from '../../domain/text';
import { useFamilySession } from '../../hooks/useFamily';
import { useSessionController } from '../../hooks/useSession';

/** A sentence with a trailing space, or nothing when everything has been sent. */
export function describeUnsentChanges(unsentCount: number): string {
  return unsentCount > 0
    ? `${formatCount(unsentCount, 'change hasn’t', 'changes haven’t')} been sent yet and will be lost. `
    : '';
}

export function SignOutButton({ isEverywhere }: { isEverywhere?: boolean }): ReactElement {
  const session = useSessionController();
  const family = useFamilySession();
  // Null while the confirmation is closed.
  const [unsentCount, setUnsentCount] = useState<number | null>(null);
  const title = isEverywhere ? 'Sign out everywhere' : 'Sign out';

  async function signOut(): Promise<void> {
    if (isEverywhere) await family.scope.api.call('endAllSessions');
    await session.signOut();
  }

  return (
    <>
      <Button
        title={title}
        variant="card"
        icon="log-out-outline"
        onPress={() => setUnsentCount(family.countUnsent())}
      />
      <ConfirmSheet
        isVisible={unsentCount !== null}
        title={`${title}?`}
        message={`${describeUnsentChanges(unsentCount ?? 0)}${isEverywhere ? 'Every device will ask for your password. ' : ''}Your family’s records are removed from this phone, and come back when you sign in again.`}
        confirmTitle={unsentCount ? 'Sign out anyway' : title}
        onConfirm={signOut}
        onClose={() => setUnsentCount(null)}
      />
    </>
  );
}
