import { useCallback, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { useRequest } from '../../hooks/useRequest';
import { useSessionController } from '../../hooks/useSession';
import type { SignInLink } from './useSignInLink';

export function SignInLinkScreen({ link: { token, dismiss } }: { link: SignInLink }): ReactElement {
  const session = useSessionController();
  const signIn = useCallback(async () => {
    const body = { token, deviceName: session.services.deviceName };
    await session.signIn(await session.store.getState().api.call('signInWithLink', { body }));
  }, [session, token]);
  const { errorText, reload } = useRequest(signIn);

  return (
    <Screen header={<ScreenHeader title={errorText ? "Couldn't sign you in" : 'Signing you in…'} />}>
      {errorText ? (
        <>
          <ErrorState text={errorText} onRetry={reload} />
          <Button title="Back to sign-in" variant="text" onPress={dismiss} />
        </>
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}
