import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { formatCount } from '../../domain/text';
import { useFamilySession } from '../../hooks/useFamily';
import { useSessionController } from '../../hooks/useSession';

export function SignOutButton(): ReactElement {
  const session = useSessionController();
  const family = useFamilySession();
  // Null while the confirmation is closed.
  const [unsentCount, setUnsentCount] = useState<number | null>(null);
  const warning = unsentCount
    ? `${formatCount(unsentCount, "change hasn't", "changes haven't")} been sent yet and will be lost. `
    : '';
  return (
    <>
      <Button
        title="Sign out"
        variant="card"
        icon="log-out-outline"
        onPress={() => setUnsentCount(family.countUnsent())}
      />
      <ConfirmSheet
        isVisible={unsentCount !== null}
        title="Sign out?"
        message={`${warning}Your family's records are removed from this phone, and come back when you sign in again.`}
        confirmTitle={unsentCount ? 'Sign out anyway' : 'Sign out'}
        onConfirm={() => session.signOut()}
        onClose={() => setUnsentCount(null)}
      />
    </>
  );
}
