import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePeople } from '../../hooks/useFamily';
import type { ScreenProps } from '../../navigation/types';
import { InviteCard } from './InviteCard';

export function InviteScreen({ navigation }: ScreenProps<'Invite'>): ReactElement {
  const { hasCoParent } = usePeople();
  return (
    <Screen header={<ScreenHeader title="Invite co-parent" onBack={navigation.goBack} />}>
      <InviteCard />
      {!hasCoParent && (
        <Button
          title="I was sent a code instead"
          variant="text"
          onPress={() => navigation.navigate('JoinFamily')}
        />
      )}
    </Screen>
  );
}
