import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSessionController } from '../../hooks/useSession';
import type { OnboardingParamList } from '../../navigation/types';
import { SessionNotice } from '../auth/SessionNotice';

export function FamilySetupScreen({
  navigation,
}: NativeStackScreenProps<OnboardingParamList, 'FamilySetup'>): ReactElement {
  const session = useSessionController();
  return (
    <Screen
      header={<ScreenHeader title="Set up your family" subtitle="It takes about two minutes" hasGlow />}
    >
      <SessionNotice />
      <EmptyState icon="heart" text="One of you creates the family, and the other joins with a code." />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="home" tone="info" />}
          title="Create a family"
          detail="Add your children and their schedule"
          onPress={() => navigation.navigate('CreateFamily')}
        />
        <ListRow
          leading={<IconTile icon="key" tone="warning" />}
          title="Join with an invite code"
          detail="Your co-parent sent you 6 characters"
          onPress={() => navigation.navigate('JoinFamily')}
        />
      </RowGroup>
      <Button title="Sign out" variant="text" onPress={() => void session.signOut()} />
      <Button
        title="Delete my data"
        variant="dangerText"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
