import type { ReactElement } from 'react';
import { useChildModeState } from '../hooks/useChildMode';
import { FamilyContext, useFamilyScope, useSyncState } from '../hooks/useFamily';
import { useSession } from '../hooks/useSession';
import { NewPasswordScreen } from '../screens/auth/NewPasswordScreen';
import { SignInLinkScreen } from '../screens/auth/SignInLinkScreen';
import { useSignInLink } from '../screens/auth/useSignInLink';
import { FirstSyncScreen } from '../screens/home/FirstSyncScreen';
import { SetupScreen } from '../screens/onboarding/SetupScreen';
import { selectHasFamily } from '../store/selectors';
import { AuthNavigator } from './AuthNavigator';
import { ChildNavigator } from './ChildNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';
import { ParentNavigator } from './ParentNavigator';

function FamilyNavigator(): ReactElement {
  const hasFamily = useSyncState(selectHasFamily);
  const isSettingUp = useSession((state) => state.isSettingUp);
  const lockedChildId = useChildModeState((state) => state.childId);
  const childId = useFamilyScope().identity.childId ?? lockedChildId;
  if (childId) return <ChildNavigator childId={childId} />;
  if (!hasFamily) return <FirstSyncScreen />;
  return isSettingUp ? <SetupScreen /> : <ParentNavigator />;
}

export function RootNavigator(): ReactElement {
  const identity = useSession((state) => state.credentials?.identity);
  const family = useSession((state) => state.family);
  const signInLink = useSignInLink();

  if (!identity) return signInLink ? <SignInLinkScreen link={signInLink} /> : <AuthNavigator />;
  if (identity.needsPassword) return <NewPasswordScreen />;
  if (!family) return <OnboardingNavigator />;
  return (
    <FamilyContext key={identity.familyId} value={family}>
      <FamilyNavigator />
    </FamilyContext>
  );
}
