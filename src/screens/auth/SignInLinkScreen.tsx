import { useCallback, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { getErrorText } from '../../domain/wording/errorText';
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
  const isLinkInvalid = errorText === getErrorText('link_not_valid');
  const backAction = { title: 'Back to sign-in', onPress: dismiss };

  return (
    <Screen header={<ScreenHeader title={errorText ? 'Couldn’t sign you in' : 'Signing you in…'} />}>
      {!errorText && <SkeletonRows />}
      {isLinkInvalid && <EmptyState icon="mail-outline" text={errorText} action={backAction} />}
      {errorText && !isLinkInvalid && (
        <>
          <ErrorState text={errorText} onRetry={reload} />
          <Button {...backAction} variant="text" />
        </>
      )}
    </Screen>
  );
}
